import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {WebSocket} from 'ws';
import {partsOfMessage, readMessage} from '../../../dev/wire';

/** Speaks to a dev server as its page does, but free to break the rules. */
export const rawPageOf = async (
  address: string,
  device: string = randomUUID(),
) => {
  const html = await (await fetch(address)).text();
  const token = /"token":"(\w+)"/.exec(html)![1];
  const url = (route: string, query = {}) =>
    `${address}${route}?${new URLSearchParams({token, device, ...query})}`;
  return {
    url,
    upload: async (name: string, body: string): Promise<string> => {
      const response = await fetch(url('/upload', {name}), {
        method: 'POST',
        body,
      });
      return (await response.json()).result;
    },
    /** Its calls are made one at a time. */
    connect: async () => {
      const line = {line: randomUUID()};
      const replies = await fetch(url('/replies', line));
      const reader = replies.body!.getReader({mode: 'byob'});
      const socket = new WebSocket(url('/calls', line));
      await once(socket, 'open');
      const call = async (name: string, ...args: unknown[]) => {
        socket.send(Buffer.concat(partsOfMessage({id: 1, name, args})));
        return readMessage<any>(reader);
      };
      const run = (operation: string, params: object) =>
        call('runJob', 1, operation, JSON.stringify(params), null);
      return {socket, call, run};
    },
  };
};
