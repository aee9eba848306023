import type {ByteSource} from '../bytes/ByteSource';
import {codeAt, viewOf} from '../bytes/bytes';
import {ratioOf} from '../ratio';
import type {ContainerFacts, ContainerReader} from './ContainerFacts';

const PACK = '\x06\x0e\x2b\x34\x02\x05\x01\x01\x0d\x01\x02\x01\x01';
const HEADER_PARTITION = `${PACK}\x02`;
const FOOTER_PARTITION = `${PACK}\x04`;
const RANDOM_INDEX = `${PACK}\x11`;
const PICTURE_DESCRIPTORS = ['\x28', '\x29', '\x51'].map(
  kind => `\x0d\x01\x01\x01\x01\x01${kind}`,
);
const [ASPECT_RATIO, ACTIVE_FORMAT] = [0x320e, 0x3218];
const HEADER_BYTES = 128 * 1024;
const TAIL_BYTES = 32 * 1024;
const ATOM = 0x10;
const SMALLEST_PARTITION_BYTES = 105;

/** The value of the key-length-value item at `start`, and where the next item is. */
const itemAt = (bytes: Uint8Array, start: number) => {
  const first = bytes[start + 16];
  const body = start + 17 + (first & 0x80 ? first & 0x7f : 0);
  const length =
    first & 0x80
      ? bytes
          .subarray(start + 17, body)
          .reduce((sum, byte) => 256 * sum + byte, 0)
      : first;
  return {value: bytes.subarray(body, body + length), next: body + length};
};

/** What the first picture descriptor says, by its properties' fixed local tags. */
const pictureFactsOf = (header: Uint8Array) => {
  let start = 0;
  while (
    start < header.length &&
    !PICTURE_DESCRIPTORS.includes(codeAt(header, start + 8, 7))
  ) {
    start = itemAt(header, start).next;
  }
  const view = viewOf(itemAt(header, start).value);
  const facts: ContainerFacts = {};
  for (let at = 0; at + 4 < view.byteLength; at += 4 + view.getUint16(at + 2)) {
    if (view.getUint16(at) === ASPECT_RATIO) {
      facts.displayAspect = ratioOf(
        view.getInt32(at + 4),
        view.getInt32(at + 8),
      );
    } else if (view.getUint16(at) === ACTIVE_FORMAT) {
      facts.tags = [['afd', String((view.getUint8(at + 4) >> 3) & 15)]];
    }
  }
  return facts;
};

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
  const pack = itemAt(head, 0).value;
  const footer = Number(viewOf(pack).getBigUint64(24));
  const [items, packages] = pack.subarray(76, 78);
  const letter = items <= 3 && 'abc'[packages - 1];
  const pattern = letter ? `OP${items}${letter}` : undefined;
  return {
    containerProfile: items === ATOM ? 'OP-Atom' : pattern,
    ...pictureFactsOf(await source.read(0, HEADER_BYTES)),
    ...(footer > 0
      ? {promisedBytes: footer + SMALLEST_PARTITION_BYTES, endMark: footer}
      : {cutOff: !(await isFinished(source))}),
  };
};
