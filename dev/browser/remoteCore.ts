import {createCore} from '../../modules/media-probe/createCore';
import type {Server} from './server';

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
        return {json, buffers: buffers.map(({buffer}) => buffer)};
      },
      // Without a server, the job itself has failed already.
      cancel: id => server.call('cancelJob', id).catch(() => {}),
      onProgress: listener => server.on('jobProgress', listener),
    },
    uri => server.call('openDescriptor', uri),
  );
