import {joinBytes, viewOf} from '../media/bytes/bytes';
import {CoreFailure} from '../media/core/CoreFailure';
import {TransferError} from '../services/Transport';
import type {WireError} from './protocol';

const LENGTH_BYTES = 4;

/** A message is the length of its JSON, the JSON, then its byte arrays raw. */
export const packMessage = (message: object) => {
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
  const packed = joinBytes([new Uint8Array(LENGTH_BYTES), json, ...arrays]);
  viewOf(packed).setUint32(0, json.length);
  return packed;
};

/** Each byte array comes back with a buffer of its own. */
export const unpackMessage = <Message>(packed: Uint8Array): Message => {
  let offset = LENGTH_BYTES;
  const take = (length: number) => packed.subarray(offset, (offset += length));
  return JSON.parse(
    new TextDecoder().decode(take(viewOf(packed).getUint32(0))),
    (_, value) =>
      typeof value?.$bytes === 'number'
        ? new Uint8Array(take(value.$bytes))
        : value,
  );
};

export const errorOfWire = (error: WireError) =>
  'problem' in error
    ? new TransferError(error.problem)
    : new CoreFailure(error.code, error.detail);
