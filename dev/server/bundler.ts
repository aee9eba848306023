import {createConnectMiddleware, loadConfig, mergeConfig} from 'metro';
import {createServer, type IncomingMessage} from 'node:http';
import {join} from 'node:path';
import type {Duplex} from 'node:stream';
import {ROOT_FOLDER} from '../../scripts/folders';

/** Metro as a guest of our server, so that nothing reaches it unchecked. */
export const startBundler = async (watch: boolean) => {
  const config = mergeConfig(
    await loadConfig({
      cwd: ROOT_FOLDER,
      config: join(ROOT_FOLDER, 'dev/metro.config.js'),
    }),
    {
      reporter: {
        update: event => {
          if (event.type === 'bundling_error') {
            console.error(event.error.message);
          }
        },
      },
    },
  );
  const metro = await createConnectMiddleware(config, {watch});
  // Metro claims every socket of the server that it is given.
  const sockets = createServer();
  metro.attachHmrServer(sockets);
  return {
    answer: metro.metroServer.processRequest,
    upgrade: (request: IncomingMessage, socket: Duplex, head: Buffer) =>
      sockets.emit('upgrade', request, socket, head),
  };
};
