import type {AxeResults} from 'axe-core';
import {readFileSync} from 'node:fs';
import type {Page} from 'playwright-core';
import {lasting} from './eventually';

const OPTIONS = {
  // A web surface runs no script, so axe can't enter it.
  iframes: false,
  preload: false,
  resultTypes: ['violations'],
  // Voice control goes by the words that are seen.
  rules: {'label-content-name-mismatch': {enabled: true}},
};

/** Throws with all that axe finds on the page as it stands. */
export const checkAccessibility = async (page: Page) => {
  if (await page.evaluate('!window.axe')) {
    await page.evaluate(
      readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8'),
    );
  }
  const violations = await lasting(() =>
    page.evaluate<AxeResults['violations']>(
      `axe.run(${JSON.stringify(OPTIONS)}).then(found => found.violations)`,
    ),
  );
  const lines = violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary}) => `${id}: ${html}\n${failureSummary}`),
  );
  if (lines.length > 0) {
    throw new Error(`axe found:\n\n${lines.join('\n\n')}`);
  }
};
