import {createWriteStream} from 'node:fs';
import {rename} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import {pathOfUri} from '../media/fileUri';
import {
  TransferError,
  type TransferListener,
  type TransferProblem,
  type TransferRequest,
  type Transport,
} from '../services/Transport';

const PROBLEMS: [RegExp, TransferProblem][] = [
  [/^(ENETUNREACH|ENETDOWN|EAI_AGAIN)$/, 'offline'],
  [/^ENOTFOUND$/, 'unknownHost'],
  [/^(ENOSPC|EDQUOT)$/, 'diskFull'],
  [/CERT|^ERR_(SSL|TLS)|^UNABLE_TO_VERIFY/, 'untrusted'],
  [/^redirect count exceeded$/, 'redirectLoop'],
];

const problemOf = (error: Error) => {
  const {code, message} = (error.cause ?? error) as NodeJS.ErrnoException;
  const known = PROBLEMS.find(([pattern]) => pattern.test(code ?? message));
  return known?.[1] ?? 'network';
};

const fetchToFile = async (
  {url, headers, toUri}: TransferRequest,
  listener: TransferListener,
  signal: AbortSignal,
) => {
  const response = await fetch(url, {headers, signal});
  const {status, body} = response;
  listener.onResponse(status, Object.fromEntries(response.headers));
  const file = createWriteStream(pathOfUri(toUri));
  await pipeline(async function* () {
    let receivedBytes = 0;
    const reader = body?.getReader();
    for (let chunk; (chunk = (await reader?.read())?.value);) {
      listener.onProgress((receivedBytes += chunk.length));
      yield chunk;
    }
  }, file);
  return {status, writtenBytes: file.bytesWritten};
};

export const httpTransport: Transport = {
  start: (request, listener) => {
    const controller = new AbortController();
    const stop = () => controller.abort();
    const finished = fetchToFile(request, listener, controller.signal).catch(
      error => {
        stop();
        throw new TransferError(problemOf(error));
      },
    );
    return {finished, stop};
  },
  move: (fromUri, toUri) => rename(pathOfUri(fromUri), pathOfUri(toUri)),
};
