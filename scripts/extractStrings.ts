import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {createIntl} from 'react-intl';
import {Phrase, type PhraseMaker} from '../media/phrase';
import {ROOT_FOLDER} from './folders';

const APP_FOLDERS = [
  'components',
  'helpers',
  'media',
  'modules',
  'phone',
  'services',
  'store',
  'views',
];
const ENGLISH_FILE = join(ROOT_FOLDER, 'i18n/en.json');

const messageFiles = APP_FOLDERS.flatMap(folder =>
  readdirSync(join(ROOT_FOLDER, folder), {recursive: true, encoding: 'utf8'})
    .filter(name => /messages\.ts$/i.test(name))
    .map(name => join(ROOT_FOLDER, folder, name)),
);

const phrasesIn = (file: string) =>
  Object.values<Record<string, PhraseMaker>>(require(file))
    .flatMap(makers => Object.values(makers))
    .map(make => make())
    .filter(phrase => phrase instanceof Phrase);

const {formatters} = createIntl({locale: 'en'});
const templates = new Map<string, string>();
for (const {id, template} of messageFiles.flatMap(phrasesIn)) {
  if (templates.has(id)) {
    throw new Error(`Two phrases are called ${id}`);
  }
  // Throws on a template that isn't valid ICU.
  formatters.getMessageFormat(template, 'en');
  templates.set(id, template);
}

const ids = [...templates.keys()].sort();
const json = `${JSON.stringify(Object.fromEntries(templates), ids, 2)}\n`;
if (!process.argv.includes('--check')) {
  writeFileSync(ENGLISH_FILE, json);
} else if (readFileSync(ENGLISH_FILE, 'utf8') !== json) {
  console.error('i18n/en.json is out of date. Run `npm run strings`.');
  process.exitCode = 1;
}
