import assert from 'node:assert/strict';
import {SourceMap, type SourceMapping} from 'node:module';
import {relative} from 'node:path';
import {test} from 'node:test';
import {absentFeaturesOf} from './absentFeatures';
import {read} from './files';
import {HERMES_VERSION} from './hermes';
import {UNREACHED} from './unreached';

const [, , bundlePath] = process.argv;
const bundle = read(bundlePath);
const payload = JSON.parse(read(`${bundlePath}.map`));
const sourceMap = new SourceMap(payload);

const packageOf = (name: string) =>
  JSON.parse(read(`node_modules/${name}/package.json`));

let nextLine = 0;
const modules = bundle.split(/^(?=__d\()/m).map(code => {
  const firstLine = nextLine;
  nextLine += code.split('\n').length - 1;
  // Lines that Babel or Metro added have no source.
  let source: string | undefined;
  for (let line = nextLine - 1; line >= firstLine && !source; line--) {
    source = (sourceMap.findEntry(line, Infinity) as SourceMapping)
      .originalSource;
  }
  return {code, path: relative('.', source ?? bundlePath)};
});

test('nothing for development or the desktop is in the bundle', () => {
  const paths: string[] = payload.sources.map((path: string) =>
    relative('.', path),
  );
  assert.ok(paths.includes('phone/natives.ts'));
  const barred =
    /^(bench|desktop|dev|scripts|test|node_modules\/(react-dom|react-native-web))\//;
  assert.deepEqual(
    paths.filter(path => barred.test(path)),
    [],
  );
});

test("the lists of Hermes's features are those of the version in use", () => {
  const {dependencies} = packageOf('react-native');
  assert.equal(dependencies['hermes-compiler'], HERMES_VERSION);
});

// React Native 0.85.3's own compiler loses values across an `await`.
test("Hermes's compiler has the fix for generators", () => {
  const [line, , patch] = packageOf('hermes-compiler').version.split('.');
  assert.equal(line, HERMES_VERSION.split('.')[0]);
  assert.ok(Number(patch) >= 11, 'See "overrides" in docs/phone-builds.md');
});

test('nothing in the bundle needs what Hermes lacks', () => {
  const needs = modules.flatMap(({path, code}) => {
    const library = /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(path)?.[1];
    // Only a library may test for a feature: our code is to act alike everywhere.
    const isExcused = (name: string, isTested: boolean) =>
      library && (isTested || UNREACHED[library]?.includes(name));
    return [...absentFeaturesOf(code)]
      .filter(feature => !isExcused(...feature))
      .map(([name]) => `${name} in ${path}`);
  });
  assert.equal(needs.length, 0, needs.join('\n'));
});
