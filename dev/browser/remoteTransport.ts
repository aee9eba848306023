import {
  TransferError,
  type TransferListener,
  type Transport,
} from '../../services/Transport';
import type {Server} from './server';

/** Real downloads, which the dev server makes. */
export const createRemoteTransport = (
  server: Server,
  isOffline: () => boolean,
): Transport => {
  const listeners = new Map<number, TransferListener>();
  let lastId = 0;
  server.on('transferResponse', (id, status, headers) =>
    listeners.get(id)?.onResponse(status, headers),
  );
  server.on('transferProgress', (id, bytes) =>
    listeners.get(id)?.onProgress(bytes),
  );
  return {
    start: (request, listener) => {
      const id = ++lastId;
      listeners.set(id, listener);
      const finished = isOffline()
        ? Promise.reject(new TransferError('offline'))
        : server.call('transfer', id, request);
      return {
        finished: finished.finally(() => listeners.delete(id)),
        stop: () => server.call('stopTransfer', id).catch(() => {}),
      };
    },
    move: (from, to) => server.call('move', from, to),
  };
};
