import {viewOf} from '../media/bytes/bytes';
import {CoreFailure} from '../media/core/CoreFailure';
import {TransferError} from '../services/Transport';
import type {WireError} from './protocol';

const LENGTH_BYTES = 4;

/** A message is the length of its JSON, the JSON, then its byte arrays raw. */
export const partsOfMessage = (message: object) => {
  const arrays: Uint8Array[] = [];
  const json = new TextEncoder().encode(
    JSON.stringify(message, (_, value) => {
      if (!(value instanceof Uint8Array)) {
        return value;
      }
      arrays.push(value);
      return {$bytes: value.length};
    }),
  );
  const length = new Uint8Array(LENGTH_BYTES);
  viewOf(length).setUint32(0, json.length);
  return [length, json, ...arrays];
};

const parse = (json: Uint8Array, nextArray: (length: number) => unknown) =>
  JSON.parse(new TextDecoder().decode(json), (_, value) =>
    typeof value?.$bytes === 'number' ? nextArray(value.$bytes) : value,
  );

export const unpackMessage = <Message>(packed: Uint8Array): Message => {
  let offset = LENGTH_BYTES;
  const take = (length: number) => packed.subarray(offset, (offset += length));
  return parse(take(viewOf(packed).getUint32(0)), take);
};

const readBytes = async (reader: ReadableStreamBYOBReader, length: number) => {
  let buffer = new ArrayBuffer(length);
  for (let filled = 0; filled < length;) {
    const {done, value} = await reader.read(new Uint8Array(buffer, filled));
    if (done) {
      throw new Error('The stream has ended');
    }
    filled += value.length;
    buffer = value.buffer;
  }
  return new Uint8Array(buffer);
};

/** Each byte array is read straight into a buffer of its own. */
export const readMessage = async <Message>(
  reader: ReadableStreamBYOBReader,
): Promise<Message> => {
  const jsonLength = viewOf(await readBytes(reader, LENGTH_BYTES)).getUint32(0);
  const json = await readBytes(reader, jsonLength);
  const lengths: number[] = [];
  parse(json, length => lengths.push(length));
  const arrays: Uint8Array[] = [];
  for (const length of lengths) {
    arrays.push(await readBytes(reader, length));
  }
  return parse(json, () => arrays.shift());
};

export const errorOfWire = (error: WireError) =>
  'problem' in error
    ? new TransferError(error.problem)
    : new CoreFailure(error.code, error.detail);
