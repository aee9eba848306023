import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {dependencies} from '../../package.json';
import {ROOT_FOLDER} from '../../scripts/folders';
import {LIBRARIES} from './libraries';
import {licenseTextsOf} from './licenseTexts';
import {privacyHeadings, privacyTexts} from './messages';
import packages from './packages.json';

test('PRIVACY-POLICY.md says what the About screen says', () => {
  const published = readFileSync(
    join(ROOT_FOLDER, 'PRIVACY-POLICY.md'),
    'utf8',
  );
  const texts = Object.values(privacyTexts);
  const shown = Object.values(privacyHeadings).map(
    (heading, index) => `## ${heading()} ${texts[index]()}`,
  );
  expect(published.replace(/\s+/g, ' ')).toContain(shown.join(' '));
});

test('`npm run licenses` has been run since the last dependency was added', () => {
  const listed = packages.filter(({license}) => license).map(({name}) => name);
  const missing = Object.entries(dependencies).filter(
    ([name, version]) => !version.startsWith('file:') && !listed.includes(name),
  );
  expect(missing).toEqual([]);
});

test('every library has the full text of its licence', () => {
  const missing = LIBRARIES.flatMap(({license}) =>
    licenseTextsOf(license),
  ).filter(({paragraphs}) => paragraphs.length === 0);
  expect(missing).toEqual([]);
});
