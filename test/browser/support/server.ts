import {fork, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {get} from 'node:http';
import {join} from 'node:path';
import {json} from 'node:stream/consumers';
import {bundlePath} from '../../../dev/server/page';
import {ROOT_FOLDER} from '../../../scripts/folders';

let child: ChildProcess | undefined;
let starting: Promise<string> | undefined;

const start = () =>
  new Promise<string>((resolve, reject) => {
    const server = fork(join(__dirname, 'serverProcess.ts'), {
      cwd: ROOT_FOLDER,
      execArgv: ['--import', 'tsx'],
      // Under Jest's value, Babel would compile the app for Jest.
      env: {...process.env, NODE_ENV: 'development'},
    });
    child = server;
    server.once('exit', () => reject(new Error('The dev server has ended')));
    server.once('message', address => {
      server.unref();
      server.channel?.unref();
      resolve(String(address));
    });
  });

/** The server that `NITPICK_URL` names, or else one that ends with this process. */
export const serverAddress = async () =>
  process.env.NITPICK_URL || (starting ??= start());

export const stopOwnServer = () => child?.connected && child.disconnect();

/** For reading its memory and descriptors. A reused server has none. */
export const ownServerPid = () => child?.pid;

/** However long Metro takes. Throws with its reason if it can't bundle. */
export const awaitBundle = async (address: string, production = false) => {
  const request = get(address + bundlePath(production));
  const [response] = await once(request, 'response');
  if (response.statusCode !== 200) {
    const {message} = (await json(response)) as Error;
    throw new Error(`The app can't be bundled: ${message}`);
  }
  response.destroy();
};
