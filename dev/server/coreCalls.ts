import {closeSync} from 'node:fs';
import {loadBinding, type AddonBinding} from '../../desktop/addon';
import {openDescriptor} from '../../desktop/openDescriptor';
import {CoreFailure} from '../../media/core/CoreFailure';
import {uriOfPath} from '../../media/fileUri';
import {BUILD_FOLDER} from '../../scripts/folders';
import type {Emit, ServerCalls} from '../protocol';
import type {Sandbox} from './sandbox';

/** One page's binding to the core, kept to that page's sandbox. */
export const createCoreCalls = (sandbox: Sandbox, emit: Emit) => {
  const unusedDescriptors = new Set<number>();
  let binding: AddonBinding | undefined;

  const startBinding = () => {
    binding = loadBinding(BUILD_FOLDER);
    binding.onProgress((...args) => emit('jobProgress', ...args));
    return binding;
  };

  // Written anew, so that the core can't read the JSON in some other way.
  const checked = (json: string) => {
    const params: {descriptor?: number; path?: string} = JSON.parse(json);
    const {descriptor, path} = params;
    if (descriptor !== undefined && !unusedDescriptors.delete(descriptor)) {
      throw new CoreFailure('denied');
    }
    return JSON.stringify({
      ...params,
      path: path === undefined ? undefined : sandbox.pathToWrite(path),
    });
  };

  const calls: Pick<ServerCalls, 'openDescriptor' | 'runJob' | 'cancelJob'> = {
    openDescriptor: async uri => {
      const path = sandbox.pathToRead(uri);
      const descriptor = await openDescriptor(uriOfPath(path));
      unusedDescriptors.add(descriptor);
      return descriptor;
    },
    runJob: async (jobId, operation, json, bytes) => {
      const reply = await (binding ?? startBinding()).call(
        jobId,
        operation,
        checked(json),
        bytes ?? undefined,
      );
      return {
        json: reply.json,
        buffers: reply.buffers.map(buffer => new Uint8Array(buffer)),
      };
    },
    cancelJob: async jobId => binding?.cancel(jobId),
  };

  const dispose = () => {
    binding?.dispose();
    unusedDescriptors.forEach(descriptor => closeSync(descriptor));
  };
  return {calls, dispose};
};
