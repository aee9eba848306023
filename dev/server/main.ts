import {statSync} from 'node:fs';
import {homedir} from 'node:os';
import {join, resolve} from 'node:path';
import {buildAddon} from '../../scripts/buildAddon';
import {prepareSamples} from '../samples/samplePath';
import {startDevServer} from './startDevServer';

const DEFAULT_PORT = 8390;

const {PORT, INIT_CWD = '.', XDG_CACHE_HOME} = process.env;
const port = Number(PORT || DEFAULT_PORT);

const folderOf = (argument: string) => {
  const folder = resolve(INIT_CWD, argument);
  if (!statSync(folder, {throwIfNoEntry: false})?.isDirectory()) {
    throw new Error(`${folder} is not a folder.`);
  }
  return folder;
};

const problemOfBuildingProbe = () => {
  try {
    buildAddon();
    return undefined;
  } catch (error) {
    const {message} = error as Error;
    console.error(`${message}\nStarting on the canned probe.`);
    return message;
  }
};

const main = async () => {
  const folders = process.argv.slice(2).map(folderOf);
  const probeProblem = problemOfBuildingProbe();
  const address = await startDevServer({
    port,
    dataFolder: join(
      XDG_CACHE_HOME || join(homedir(), '.cache'),
      'nitpick-dev',
    ),
    folders,
    reloadsOnEdit: true,
    probeProblem,
  });
  console.log(`Nitpick is at ${address}`);
  if (!probeProblem) {
    prepareSamples();
  }
};

main().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is in use. Name another: PORT=${port + 1} npm run dev`
      : error.message,
  );
  process.exit(1);
});
