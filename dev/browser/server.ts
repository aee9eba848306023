import {CoreFailure} from '../../media/core/CoreFailure';
import type {ServerCalls, ServerEvents, ServerMessage} from '../protocol';
import {createListeners} from '../../helpers/listeners';
import {errorOfWire, packMessage, unpackMessage} from '../wire';
import {openSocket} from './setup';

export const serverGone = () =>
  new CoreFailure('internal', 'the dev server has stopped');

/** The page's line to the dev server. Calls arrive in the order they are made. */
export const connectToServer = async () => {
  const socket = openSocket('/session');
  socket.binaryType = 'arraybuffer';
  const events = createListeners<[keyof ServerEvents, unknown[]]>();
  const waiting = new Map<
    number,
    {resolve(result: never): void; reject(error: Error): void}
  >();
  let lastId = 0;

  socket.onmessage = ({data}) => {
    const message = unpackMessage<ServerMessage>(new Uint8Array(data));
    if ('event' in message) {
      events.emit(message.event, message.args);
      return;
    }
    const caller = waiting.get(message.id);
    waiting.delete(message.id);
    if (message.error) {
      caller?.reject(errorOfWire(message.error));
    } else {
      caller?.resolve(message.result as never);
    }
  };
  socket.onclose = () => waiting.forEach(({reject}) => reject(serverGone()));
  await new Promise(resolve => (socket.onopen = resolve));

  return {
    call: <Name extends keyof ServerCalls>(
      name: Name,
      ...args: Parameters<ServerCalls[Name]>
    ) =>
      new Promise<Awaited<ReturnType<ServerCalls[Name]>>>((resolve, reject) => {
        if (socket.readyState !== WebSocket.OPEN) {
          throw serverGone();
        }
        waiting.set(++lastId, {resolve, reject});
        socket.send(packMessage({id: lastId, name, args}));
      }),
    on: <Name extends keyof ServerEvents>(
      name: Name,
      listener: (...args: ServerEvents[Name]) => void,
    ) =>
      events.add((event, args) => {
        if (event === name) {
          listener(...(args as ServerEvents[Name]));
        }
      }),
  };
};

export type Server = Awaited<ReturnType<typeof connectToServer>>;
