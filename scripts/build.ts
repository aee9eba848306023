import {buildSync, type BuildOptions} from 'esbuild';
import {spawnSync} from 'node:child_process';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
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

/** Without the ffmpeg command the folder stays empty, and less is rehearsed. */
const rehearsalFolder = () => {
  const cwd = join(BUILD_FOLDER, 'rehearsal');
  if (!existsSync(cwd)) {
    mkdirSync(cwd);
    const recipe =
      '-f lavfi -i testsrc2=s=64x64:d=0.2 -f lavfi -i sine=d=0.2 a.mp4 a.mkv a.wav -frames:v 1 a.jpg';
    spawnSync('ffmpeg', recipe.split(' '), {cwd});
  }
  return cwd;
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
  const rehearse = bundle('scripts/rehearse.ts', 'rehearse.js');
  spawnSync(process.execPath, [
    rehearse,
    filename,
    'inspect',
    rehearsalFolder(),
  ]);
  bundle('desktop/launch.ts', 'nitpick.js');
};

try {
  buildAddon();
  buildCommand();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
