import type {ByteSource} from '../bytes/ByteSource';
import {codeAt, viewOf} from '../bytes/bytes';
import type {ContainerReader} from './ContainerFacts';

const PACK = '\x06\x0e\x2b\x34\x02\x05\x01\x01\x0d\x01\x02\x01\x01';
const HEADER_PARTITION = `${PACK}\x02`;
const FOOTER_PARTITION = `${PACK}\x04`;
const RANDOM_INDEX = `${PACK}\x11`;
const TAIL_BYTES = 32 * 1024;
const ATOM = 0x10;
const SMALLEST_PARTITION_BYTES = 105;

/** A header written ahead of its media names no footer, so the end must tell. */
const isFinished = async ({read, sizeBytes}: ByteSource) => {
  const tail = await read(Math.max(0, sizeBytes - TAIL_BYTES), TAIL_BYTES);
  const indexBytes = viewOf(tail).getUint32(tail.length - 4);
  const key = await read(Math.max(0, sizeBytes - indexBytes), 16);
  return (
    codeAt(key, 0, 16).startsWith(RANDOM_INDEX) ||
    codeAt(tail, 0, TAIL_BYTES).includes(FOOTER_PARTITION)
  );
};

/** The header partition pack of SMPTE ST 377-1. */
export const readMxf: ContainerReader = async (source, head) => {
  if (codeAt(head, 0, HEADER_PARTITION.length) !== HEADER_PARTITION) {
    return {};
  }
  const pack = head.subarray(17 + (head[16] & 0x80 ? head[16] & 0x7f : 0));
  const footer = Number(viewOf(pack).getBigUint64(24));
  const [items, packages] = pack.subarray(76, 78);
  const letter = items <= 3 && 'abc'[packages - 1];
  const pattern = letter ? `OP${items}${letter}` : undefined;
  const containerProfile = items === ATOM ? 'OP-Atom' : pattern;
  if (footer > 0) {
    return {containerProfile, promisedBytes: footer + SMALLEST_PARTITION_BYTES};
  }
  return {containerProfile, cutOff: !(await isFinished(source))};
};
