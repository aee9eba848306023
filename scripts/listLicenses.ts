import {buildGraph, loadConfig} from 'metro';
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {dependencies} from '../package.json';
import {ROOT_FOLDER} from './folders';

const PACKAGE_FOLDER = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;
const COPYRIGHT_LINE = /^\s*(Copyright (?:\(c\)|©|\d{4}).*)$/m;

const bundledFolders = async () => {
  const graph = await buildGraph(await loadConfig({cwd: ROOT_FOLDER}), {
    entries: [join(ROOT_FOLDER, 'index.js')],
    platform: 'ios',
  });
  return [...graph.dependencies.keys()].flatMap(
    path => PACKAGE_FOLDER.exec(path)?.[0] ?? [],
  );
};

const termsOf = (folder: string) => {
  const read = (file: string) => readFileSync(join(folder, file), 'utf8');
  const {name, version, ...terms} = JSON.parse(read('package.json'));
  const license = terms.license ?? terms.licenses[0].type;
  const credits = readdirSync(folder)
    .filter(file => /^licen[cs]e(?!s)/i.test(file))
    .flatMap(file => COPYRIGHT_LINE.exec(read(file))?.[1].trim() ?? []);
  return {name, version, license, credit: credits.join('; ') || undefined};
};

/** Lists for the About screen each package that is bundled or linked natively. */
const main = async () => {
  const folders = new Set([
    ...Object.entries(dependencies)
      .filter(([, version]) => !version.startsWith('file:'))
      .map(([name]) => join(ROOT_FOLDER, 'node_modules', name)),
    ...(await bundledFolders()),
  ]);
  const lines = new Set(
    [...folders].map(folder => JSON.stringify(termsOf(folder))),
  );
  const packages = [...lines].sort().map(line => JSON.parse(line));
  writeFileSync(
    join(ROOT_FOLDER, 'views/about/packages.json'),
    `${JSON.stringify(packages, null, 2)}\n`,
  );
};

main();
