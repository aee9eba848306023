import {createListeners} from '../../helpers/listeners';
import {joinBytes} from '../../media/bytes/bytes';
import {CoreFailure} from '../../media/core/CoreFailure';
import type {ServerCalls, ServerEvents, ServerMessage} from '../protocol';
import {errorOfWire, partsOfMessage, readMessage} from '../wire';
import {openSocket, serverUrl} from './setup';

const serverGone = () =>
  new CoreFailure('internal', 'the dev server has stopped');

/**
 * The page's line to the dev server, which keeps order both ways. Calls go up a
 * socket. Replies come down one endless response, from which Chromium takes a
 * picture at a third of the cost of a request or a socket's frame.
 */
export const connectToServer = async () => {
  const line = {line: crypto.randomUUID()};
  const replies = await fetch(serverUrl('/replies', line));
  const socket = openSocket('/calls', line);
  await new Promise(resolve => (socket.onopen = resolve));

  const events = createListeners<[keyof ServerEvents, unknown[]]>();
  const waiting = new Map<
    number,
    {resolve(result: never): void; reject(error: Error): void}
  >();
  let lastId = 0;

  const receive = (message: ServerMessage) => {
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
  const reader = replies.body!.getReader({mode: 'byob'});
  const listen = () => {
    readMessage<ServerMessage>(reader).then(
      message => {
        listen();
        receive(message);
      },
      () => socket.close(),
    );
  };
  listen();
  socket.onclose = () => waiting.forEach(({reject}) => reject(serverGone()));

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
        socket.send(joinBytes(partsOfMessage({id: lastId, name, args})));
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
