import {httpTransport} from '../../desktop/httpTransport';
import {pathOfUri, uriOfPath} from '../../media/fileUri';
import type {Transfer} from '../../services/Transport';
import type {Emit, ServerCalls} from '../protocol';
import type {Sandbox} from './sandbox';

const PROGRESS_INTERVAL_MS = 50;

/** Downloads for one page, which the browser would let reach few servers. */
export const createTransferCalls = (sandbox: Sandbox, emit: Emit) => {
  const running = new Map<number, Transfer>();
  const writable = (uri: string) =>
    uriOfPath(sandbox.pathToWrite(pathOfUri(uri)));

  const calls: Pick<ServerCalls, 'transfer' | 'stopTransfer' | 'move'> = {
    transfer: async (id, request) => {
      let receivedBytes = 0;
      const transfer = httpTransport.start(
        {...request, toUri: writable(request.toUri)},
        {
          onResponse: (...args) => emit('transferResponse', id, ...args),
          onProgress: bytes => (receivedBytes = bytes),
        },
      );
      const reporter = setInterval(
        () => emit('transferProgress', id, receivedBytes),
        PROGRESS_INTERVAL_MS,
      );
      running.set(id, transfer);
      return transfer.finished.finally(() => {
        clearInterval(reporter);
        running.delete(id);
      });
    },
    stopTransfer: async id => running.get(id)?.stop(),
    move: async (from, to) => httpTransport.move(writable(from), writable(to)),
  };
  return {calls, dispose: () => running.forEach(({stop}) => stop())};
};
