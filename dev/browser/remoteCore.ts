import {createCore} from '../../modules/media-probe/createCore';
import {serverGone, type Server} from './server';
import {serverUrl} from './setup';

const bufferOf = async (bytesOrTicket: Uint8Array | string) => {
  if (typeof bytesOrTicket !== 'string') {
    return bytesOrTicket.buffer as ArrayBuffer;
  }
  const response = await fetch(serverUrl('/buffer', {ticket: bytesOrTicket}));
  if (!response.ok) {
    throw serverGone();
  }
  return response.arrayBuffer();
};

/** The real core, which runs in the dev server. */
export const createRemoteCore = (server: Server) =>
  createCore(
    {
      call: async (id, operation, params, bytes) => {
        const {json, buffers} = await server.call(
          'runJob',
          id,
          operation,
          params,
          bytes ?? null,
        );
        return {json, buffers: await Promise.all(buffers.map(bufferOf))};
      },
      // Without a server, the job itself has failed already.
      cancel: id => server.call('cancelJob', id).catch(() => {}),
      onProgress: listener => server.on('jobProgress', listener),
    },
    uri => server.call('openDescriptor', uri),
  );
