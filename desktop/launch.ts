import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {Script} from 'node:vm';

// With V8's cache, the libraries that a run doesn't use are never parsed.
// Another version of Node rejects the cache, and compiles as usual.
const filename = join(__dirname, 'command.js');
new Script(readFileSync(filename, 'latin1'), {
  filename,
  cachedData: readFileSync(`${filename}.cache`),
}).runInThisContext()(require, __dirname);
