import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
} from 'node:http';
import type {AddressInfo} from 'node:net';

/** A real web server on loopback, with one handler a path. */
export const startFileServer = async (
  handlers: Record<string, RequestListener>,
) => {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    const handler = handlers[request.url!.split('?')[0]];
    return handler
      ? handler(request, response)
      : response.writeHead(404).end('Not found');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
};

export type FileServer = Awaited<ReturnType<typeof startFileServer>>;

/** The ways in which a download goes wrong. */
export const FAULTS: Record<string, RequestListener> = {
  '/loop': (_, response) => response.writeHead(302, {Location: '/loop'}).end(),
  '/silent': () => {},
  '/stall': (_, response) =>
    response
      .writeHead(200, {'Content-Length': 4_000_000})
      .write(Buffer.alloc(1_000_000)),
  '/cut': (_, response) =>
    response
      .writeHead(200, {'Content-Length': 1000})
      .write('half', () => response.socket?.end()),
  '/cut-chunks': (_, response) =>
    response.write('half', () => response.socket?.end()),
  '/huge': (_, response) =>
    response.writeHead(200, {'Content-Length': 2_000_000_001}).write('x'),
  '/endless': (_, response) => {
    const pour = () => response.write(Buffer.alloc(1 << 20));
    response.on('drain', pour);
    pour();
  },
  '/page': (_, response) =>
    response
      .writeHead(200, {'Content-Type': 'text/html; charset=utf-8'})
      .end('<h1>Sign in</h1>'),
};
