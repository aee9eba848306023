import {once} from 'node:events';
import {mkdirSync, realpathSync} from 'node:fs';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {WebSocketServer} from 'ws';
import {CoreFailure} from '../../media/core/CoreFailure';
import {version} from '../../package.json';
import {SAMPLES} from '../samples/catalog';
import {SAMPLES_FOLDER} from '../samples/samplePath';
import {startBundler} from './bundler';
import {createToken, isFromOwnPage} from './guard';
import {routesOf} from './routes';
import {sandboxOf} from './sandbox';
import {serveSession} from './session';
import {wireErrorOf} from './wireError';

interface Options {
  port: number;
  /** For handed and made files. Outside the project, where Metro can't serve. */
  dataFolder: string;
  /** Folders whose files can be opened in place. */
  folders: string[];
  reloadsOnEdit: boolean;
  probeProblem?: string;
}

const STATUSES: Record<string, number | undefined> = {
  denied: 403,
  missing: 404,
};

const ensureFolder = (folder: string) => {
  mkdirSync(folder, {recursive: true, mode: 0o700});
  return realpathSync(folder);
};

const checkedUrlOf = (request: IncomingMessage) => {
  if (!isFromOwnPage(request)) {
    throw new CoreFailure('denied');
  }
  return new URL(request.url ?? '/', 'http://localhost');
};

/** Listens on loopback, and gives its address. */
export const startDevServer = async (options: Options) => {
  const dataFolder = ensureFolder(options.dataFolder);
  const folders = options.folders.map(folder => realpathSync(folder));
  const offered = [ensureFolder(SAMPLES_FOLDER), ...folders];
  const token = createToken();
  const replyLines = new Map<string | null, ServerResponse>();
  const setup = {
    token: token.text,
    appVersion: version,
    samples: SAMPLES.map(({name, label}) => ({name, label})),
    hasFolders: folders.length > 0,
    probeProblem: options.probeProblem,
  };
  const routes = routesOf(setup, replyLines);
  const sessions = new WebSocketServer({noServer: true, maxPayload: 2 ** 30});
  const bundler = await startBundler(options.reloadsOnEdit);

  const admitted = (query: URLSearchParams) => {
    const deviceId = query.get('device') ?? '';
    if (!token.matches(query.get('token')) || !/^[\w-]{1,40}$/.test(deviceId)) {
      throw new CoreFailure('denied');
    }
    return sandboxOf(dataFolder, deviceId, offered);
  };

  // An upload takes as long as its file needs.
  const server = createServer({requestTimeout: 0});
  server.on('request', async (request, response) => {
    try {
      const {pathname, searchParams: query} = checkedUrlOf(request);
      const route = routes[`${request.method} ${pathname}`];
      response.setHeader('X-Content-Type-Options', 'nosniff');
      if (route) {
        await route({request, response, query, admit: () => admitted(query)});
      } else {
        bundler.answer(request, response, () => response.writeHead(404).end());
      }
    } catch (thrown) {
      const error = wireErrorOf(thrown as Error);
      response.statusCode = ('code' in error && STATUSES[error.code]) || 500;
      response.end(JSON.stringify({error}));
    }
  });
  server.on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    try {
      const {pathname, searchParams} = checkedUrlOf(request);
      const sandbox = admitted(searchParams);
      const replies = replyLines.get(searchParams.get('line'));
      if (pathname === '/calls' && replies) {
        sessions.handleUpgrade(request, socket, head, session =>
          serveSession(session, replies, sandbox, folders),
        );
      } else {
        bundler.upgrade(request, socket, head);
      }
    } catch {
      socket.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
    }
  });

  await once(server.listen(options.port, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
};
