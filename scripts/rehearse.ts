import {readFileSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {Script} from 'node:vm';

// V8's cache holds only the functions that have run, so the build runs the
// command once. Arguments: the bundle, then the command's own.
const [filename] = process.argv.splice(2, 1);
const script = new Script(readFileSync(filename, 'latin1'), {filename});
process.on('exit', () =>
  writeFileSync(`${filename}.cache`, script.createCachedData()),
);
script.runInThisContext()(require, dirname(filename));
