import type {ByteSource} from '../bytes/ByteSource';
import {stopIfCancelled, type JobOptions} from '../job';

/** A text is shown, counted and searched in parts of about this size. */
export const PART_BYTES = 64 * 1024;

/** How far past its size a part may run to reach the end of a line. */
const SLACK_BYTES = 8 * 1024;
const PARTS_A_READ = 32;

export const partCountOf = (sizeBytes: number) =>
  Math.max(1, Math.ceil((sizeBytes - SLACK_BYTES) / PART_BYTES));

/** Bytes as code units, with the values that the line ends have among them. */
export const codeUnitsOf = (bytes: Uint8Array, encoding: string) => {
  const shift = encoding === 'utf-16be' ? 8 : 0;
  const units = encoding.startsWith('utf-16')
    ? new Uint16Array(new Uint8Array(bytes).buffer, 0, bytes.length >> 1)
    : bytes;
  return {units, shift, lf: 0x0a << shift, cr: 0x0d << shift};
};

const startsCharacter = (unit: number, encoding: string, shift: number) => {
  if (encoding.startsWith('utf-16')) {
    return ((unit << shift) & 0xfc00) !== 0xdc00;
  }
  // No East Asian code page has a second byte below 0x30.
  return encoding === 'utf-8' ? (unit & 0xc0) !== 0x80 : unit < 0x30;
};

/** How many of these bytes belong to the part before them. */
const overhangOf = (slack: Uint8Array, encoding: string) => {
  const {units, shift, lf, cr} = codeUnitsOf(slack, encoding);
  const lineEnd =
    units.indexOf(lf) + 1 || units.subarray(0, -1).indexOf(cr) + 1;
  const cut =
    lineEnd || units.findIndex(unit => startsCharacter(unit, encoding, shift));
  return Math.max(0, cut) * units.BYTES_PER_ELEMENT;
};

/** Parts meet exactly, and each can be found without reading those before it. */
export const readParts = async (
  source: ByteSource,
  encoding: string,
  first: number,
  wanted: number,
) => {
  const total = partCountOf(source.sizeBytes);
  const count = Math.min(wanted, total - first);
  const bytes = await source.read(
    first * PART_BYTES,
    count * PART_BYTES + SLACK_BYTES,
  );
  const starts = Array.from({length: count + 1}, (_, index) => {
    const at = index * PART_BYTES;
    if (first + index === total) {
      return bytes.length;
    }
    return first + index === 0
      ? 0
      : at + overhangOf(bytes.subarray(at, at + SLACK_BYTES), encoding);
  });
  return starts.slice(1).map((end, at) => bytes.subarray(starts[at], end));
};

/** Walks the whole text in little memory, until `visit` answers `stop`. */
export const forEachPart = async (
  source: ByteSource,
  encoding: string,
  visit: (part: Uint8Array) => 'stop' | void,
  options: JobOptions = {},
) => {
  const total = partCountOf(source.sizeBytes);
  for (let first = 0; first < total; first += PARTS_A_READ) {
    stopIfCancelled(options);
    for (const part of await readParts(source, encoding, first, PARTS_A_READ)) {
      if (visit(part) === 'stop') {
        return;
      }
    }
    options.onProgress?.(Math.min(1, (first + PARTS_A_READ) / total));
  }
};
