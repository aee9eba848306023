import {buildSync, type BuildOptions} from 'esbuild';
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {Script} from 'node:vm';
import {buildAddon} from './buildAddon';
import {BUILD_FOLDER, ROOT_FOLDER} from './folders';

const bundle = (entry: string, name: string, options?: BuildOptions) => {
  const outfile = join(BUILD_FOLDER, name);
  buildSync({
    entryPoints: [join(ROOT_FOLDER, entry)],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    logLevel: 'warning',
    ...options,
  });
  return outfile;
};

/** The command is one function, which desktop/launch.ts loads and calls. */
const buildCommand = () => {
  const filename = bundle('desktop/main.ts', 'command.js', {
    banner: {js: '(function (require, __dirname) {'},
    footer: {js: '})'},
    minifyWhitespace: true,
    lineLimit: 200,
  });
  // esbuild escapes all but regular expressions, and ASCII loads fastest.
  const source = readFileSync(filename, 'utf8').replace(
    /[\x80-\uffff]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  writeFileSync(filename, source);
  const script = new Script(source, {filename});
  writeFileSync(`${filename}.cache`, script.createCachedData());
  bundle('desktop/launch.ts', 'nitpick.js');
};

try {
  buildAddon();
  buildCommand();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
