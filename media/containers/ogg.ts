import {codeAt} from '../bytes/bytes';
import {startOfZeroTail} from '../bytes/zeros';
import {sumOf} from '../numbers';
import type {ContainerReader} from './ContainerFacts';

const MAX_PAGE_BYTES = 65307;
const [FIRST_PAGE, LAST_PAGE] = [2, 4];

const pageAt = (bytes: Uint8Array, at: number) => {
  const body = at + 27 + bytes[at + 26];
  const end = body + sumOf(bytes.subarray(at + 27, body));
  return {flags: bytes[at + 5], serial: codeAt(bytes, at + 14), end};
};

/** The first page of every stream comes before any other page. */
const firstSerials = (head: Uint8Array) => {
  const serials = [];
  let page = pageAt(head, 0);
  for (; page.flags & FIRST_PAGE; page = pageAt(head, page.end)) {
    serials.push(page.serial);
  }
  return serials;
};

/** A whole file ends with a whole page that is marked as the last. */
export const readOgg: ContainerReader = async (source, head) => {
  const start = Math.max(0, (await startOfZeroTail(source)) - MAX_PAGE_BYTES);
  const tail = await source.read(start, 2 * MAX_PAGE_BYTES);
  let at = tail.length;
  do {
    at = tail.lastIndexOf('O'.charCodeAt(0), at - 1);
  } while (at > 0 && codeAt(tail, at, 5) !== 'OggS\0');
  if (at < 0) {
    return {};
  }
  const {flags, serial, end} = pageAt(tail, at);
  const isChained =
    codeAt(head, 0) === 'OggS' &&
    codeAt(tail, at) === 'OggS' &&
    serial.length === 4 &&
    !firstSerials(head).includes(serial);
  return {
    cutOff: !(end <= tail.length && flags & LAST_PAGE),
    hasFalseLengths: isChained,
    isChained,
  };
};
