import type {IncomingMessage, ServerResponse} from 'node:http';
import send from 'send';
import type {PageSetup} from '../protocol';
import {pageOf, STYLE_SHEET} from './page';
import {receiveUpload} from './receiveUpload';
import type {Sandbox} from './sandbox';

interface Exchange {
  request: IncomingMessage;
  response: ServerResponse;
  query: URLSearchParams;
  /** Throws unless the request carries the run's token. */
  admit(): Sandbox;
}

/** Answers Range requests too, which the browser's player seeks with. */
const sendFile = ({request, response}: Exchange, path: string) =>
  send(request, encodeURI(path), {dotfiles: 'allow'}).pipe(response);

export const routesOf = (
  setup: PageSetup,
  replyLines: Map<string | null, ServerResponse>,
): Record<string, ((exchange: Exchange) => unknown) | undefined> => ({
  'GET /': ({response, query}) =>
    response
      .writeHead(200, {
        'Content-Type': 'text/html',
        'Cache-Control': 'no-store',
        // The first keeps a web surface from following a link.
        'Content-Security-Policy': "frame-src 'none'; frame-ancestors 'none'",
      })
      .end(pageOf(setup, query.has('production'))),

  'GET /page.css': exchange => sendFile(exchange, STYLE_SHEET),

  'GET /file': exchange => {
    const path = exchange.admit().pathToRead(exchange.query.get('uri') ?? '');
    // A person's HTML or SVG file must not run as one of our pages.
    exchange.response.setHeader('Content-Security-Policy', 'sandbox');
    sendFile(exchange, path);
  },

  'GET /replies': ({response, query, admit}) => {
    admit();
    replyLines.set(query.get('line'), response);
    response.on('close', () => replyLines.delete(query.get('line')));
    response.setHeader('Content-Type', 'application/octet-stream');
    response.setHeader('Cache-Control', 'no-store').flushHeaders();
  },

  'POST /upload': async ({request, response, query, admit}) => {
    const file = {
      name: query.get('name') ?? '',
      modified: new Date(Number(query.get('modifiedMs'))),
    };
    const result = await receiveUpload(request, file, admit());
    response.end(JSON.stringify({result}));
  },
});
