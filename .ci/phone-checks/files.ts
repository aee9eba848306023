import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

export const read = (path: string) => readFileSync(path, 'utf8');

/** The project's own files that match any of git's patterns. */
export const tracked = (...patterns: string[]) =>
  execFileSync('git', ['ls-files', '-co', '--exclude-standard', ...patterns])
    .toString()
    .split('\n')
    .filter(Boolean);

/** The first group of each match. */
export const captures = (text: string, pattern: RegExp) =>
  Array.from(text.matchAll(pattern), match => match[1]);

const PLIST_AS_JSON =
  'import json, plistlib, sys; print(json.dumps(plistlib.load(open(sys.argv[1], "rb"))))';

export const readPlist = (path: string) =>
  JSON.parse(execFileSync('python3', ['-c', PLIST_AS_JSON, path]).toString());
