import type {Writable} from 'node:stream';
import type {WebSocket} from 'ws';
import {filesUnder} from '../../desktop/filesUnder';
import {uriOfPath} from '../../media/fileUri';
import type {CallMessage, Emit, ServerCalls, ServerMessage} from '../protocol';
import {samplePath} from '../samples/samplePath';
import {partsOfMessage, unpackMessage} from '../wire';
import {appFilesOf, removeOwnFile} from './appFiles';
import {createCoreCalls} from './coreCalls';
import type {Sandbox} from './sandbox';
import {createTransferCalls} from './transferCalls';
import {wireErrorOf} from './wireError';

/** Answers one page's calls, and frees all that it held when the page goes. */
export const serveSession = (
  socket: WebSocket,
  replies: Writable,
  sandbox: Sandbox,
  folders: string[],
) => {
  const send = (message: ServerMessage) =>
    partsOfMessage(message).forEach(part => replies.write(part));
  const emit: Emit = (event, ...args) => send({event, args});
  const core = createCoreCalls(sandbox, emit);
  const transfers = createTransferCalls(sandbox, emit);
  const calls: ServerCalls = {
    ...core.calls,
    ...transfers.calls,
    ...appFilesOf(sandbox),
    forget: uri => removeOwnFile(uri, [sandbox.folders.handed]),
    sampleUri: async name => uriOfPath(await samplePath(name)),
    offeredFiles: async () =>
      Array.from(filesUnder(folders), ({path, relativePath}) => ({
        label: relativePath,
        uri: uriOfPath(path),
      })),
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
    replies.destroy();
    core.dispose();
    transfers.dispose();
  });
};
