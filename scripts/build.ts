import {buildSync} from 'esbuild';
import {join} from 'node:path';
import {buildAddon} from './buildAddon';
import {BUILD_FOLDER, ROOT_FOLDER} from './folders';

try {
  buildAddon();
  buildSync({
    entryPoints: [join(ROOT_FOLDER, 'desktop/main.ts')],
    outfile: join(BUILD_FOLDER, 'nitpick.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    // A library is then read only when a file needs it.
    packages: 'external',
    logLevel: 'warning',
  });
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
