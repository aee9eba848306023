import {codeAt} from '../bytes/bytes';
import {Cursor} from '../bytes/Cursor';
import type {ContainerReader} from './ContainerFacts';

const SAMPLE_RATES = [44100, 48000, 37800, 32000];
const START = 'MPCKSH';
const CHECKSUM_AND_VERSION_BYTES = 5;

/** Seven bits a byte, for as long as the eighth is set. */
const takeNumber = (cursor: Cursor) => {
  let [number, byte] = [0, 0];
  do {
    byte = cursor.uint(1);
    number = 128 * number + (byte & 127);
  } while (byte & 128);
  return number;
};

/** FFmpeg rounds the length of version 8 down to whole packets, of seconds each. */
export const readMusepack: ContainerReader = (_, head) => {
  if (codeAt(head, 0, START.length) !== START) {
    return {};
  }
  const cursor = new Cursor(head.subarray(START.length));
  takeNumber(cursor);
  cursor.bytes(CHECKSUM_AND_VERSION_BYTES);
  const [samples, silence] = [takeNumber(cursor), takeNumber(cursor)];
  const rate = SAMPLE_RATES[cursor.uint(1) >> 5];
  return {durationMs: rate && (1000 * Math.max(0, samples - silence)) / rate};
};
