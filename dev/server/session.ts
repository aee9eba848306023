import type {WebSocket} from 'ws';
import {uriOfPath} from '../../media/fileUri';
import type {CallMessage, Emit, ServerCalls, ServerMessage} from '../protocol';
import {samplePath} from '../samples/samplePath';
import {packMessage, unpackMessage} from '../wire';
import {appFilesOf, removeOwnFile} from './appFiles';
import {createCoreCalls, type Tickets} from './coreCalls';
import {offeredFiles} from './offeredFiles';
import type {Sandbox} from './sandbox';
import {createTransferCalls} from './transferCalls';
import {wireErrorOf} from './wireError';

/** Answers one page's calls, and frees all that it held when the page goes. */
export const serveSession = (
  socket: WebSocket,
  sandbox: Sandbox,
  tickets: Tickets,
  folders: string[],
) => {
  const send = (message: ServerMessage) => socket.send(packMessage(message));
  const emit: Emit = (event, ...args) => send({event, args});
  const core = createCoreCalls(sandbox, tickets, emit);
  const transfers = createTransferCalls(sandbox, emit);
  const calls: ServerCalls = {
    ...core.calls,
    ...transfers.calls,
    ...appFilesOf(sandbox),
    forget: uri => removeOwnFile(uri, [sandbox.folders.handed]),
    sampleUri: async name => uriOfPath(await samplePath(name)),
    offeredFiles: () => offeredFiles(folders),
  };

  const answer = async (packed: Buffer) => {
    const {id, name, args} = unpackMessage<CallMessage>(packed);
    const call = calls[name] as (...given: unknown[]) => Promise<unknown>;
    await call(...args).then(
      result => send({id, result}),
      error => send({id, error: wireErrorOf(error)}),
    );
  };
  const hangUp = () => socket.terminate();
  socket.on('message', (packed: Buffer) => answer(packed).catch(hangUp));
  socket.on('error', hangUp);
  socket.on('close', () => {
    core.dispose();
    transfers.dispose();
  });
};
