import {randomUUID} from 'node:crypto';
import {closeSync} from 'node:fs';
import {loadBinding, type AddonBinding} from '../../desktop/addon';
import {openDescriptor} from '../../desktop/openDescriptor';
import {CoreFailure} from '../../media/core/CoreFailure';
import {uriOfPath} from '../../media/fileUri';
import {BUILD_FOLDER} from '../../scripts/folders';
import type {Emit, ServerCalls} from '../protocol';
import type {Sandbox} from './sandbox';

/**
 * Larger buffers are fetched over HTTP. Chromium takes them faster that way,
 * and an attached debugger doesn't copy each one as it does a socket's frames.
 */
const MAX_SOCKET_BYTES = 48 * 1024;

/** Hands a waiting buffer over, once, for its ticket. */
export type Tickets = Map<string, () => Uint8Array>;

/** One page's binding to the core, kept to that page's sandbox. */
export const createCoreCalls = (
  sandbox: Sandbox,
  tickets: Tickets,
  emit: Emit,
) => {
  const unusedDescriptors = new Set<number>();
  const unusedTickets = new Set<string>();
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

  const bytesOrTicket = (buffer: ArrayBuffer) => {
    const bytes = new Uint8Array(buffer);
    if (bytes.length <= MAX_SOCKET_BYTES || !binding) {
      return bytes;
    }
    const ticket = randomUUID();
    unusedTickets.add(ticket);
    tickets.set(ticket, () => {
      unusedTickets.delete(ticket);
      tickets.delete(ticket);
      return bytes;
    });
    return ticket;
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
      return {json: reply.json, buffers: reply.buffers.map(bytesOrTicket)};
    },
    cancelJob: async jobId => binding?.cancel(jobId),
  };

  const dispose = () => {
    binding?.dispose();
    binding = undefined;
    unusedDescriptors.forEach(descriptor => closeSync(descriptor));
    unusedTickets.forEach(ticket => tickets.delete(ticket));
  };
  return {calls, dispose};
};
