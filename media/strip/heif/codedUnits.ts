import {joinBytes} from '../../bytes/bytes';
import {
  sourceOfBytes,
  type ByteRange,
  type ByteSource,
} from '../../bytes/ByteSource';
import {bigEndian, Cursor} from '../../bytes/Cursor';
import {damaged, refuseTooManyParts} from '../../image/failures';
import {bodyOf, type BoxContents} from '../../image/heif/boxTree';
import type {Findings} from '../Findings';

/** Tells from a unit's first bytes how long it is, and whether showing it needs it. */
type UnitReader = (start: Uint8Array) => {length: number; isNeeded: boolean};

const START_BYTES = 64;

/** Mastering display, light levels, preferred transfer and alpha, with their sizes. */
const DISPLAY_MESSAGES: Record<number, number | undefined> = {
  137: 24,
  144: 4,
  147: 1,
  165: 8,
};

/** Slices, parameter sets, and an SEI unit that is just one message for display. */
const isNeededNal = (nal: Uint8Array, length = nal.length) => {
  const type = nal[0] >> 1;
  if (type !== 39) {
    return (
      type <= 9 || (type >= 16 && type <= 21) || (type >= 32 && type <= 34)
    );
  }
  const [, , message, size] = nal;
  const escapes = nal
    .subarray(0, length)
    .filter((byte, i) => byte === 3 && nal[i - 1] === 0 && nal[i - 2] === 0);
  return (
    size <= (DISPLAY_MESSAGES[message] ?? -1) &&
    length === 5 + size + escapes.length
  );
};

const nalReader =
  (lengthBytes: number): UnitReader =>
  start => {
    const cursor = new Cursor(start);
    const length = cursor.uint(lengthBytes);
    return {
      length: lengthBytes + length,
      isNeeded: length > 0 && isNeededNal(cursor.bytes(), length),
    };
  };

/** Headers, frames and tiles, and metadata only for light levels or the display. */
const readObu: UnitReader = start => {
  const cursor = new Cursor(start);
  const [header] = cursor.bytes(start[0] & 4 ? 2 : 1);
  // A unit that states no size would take in all that follows it.
  if ((header & 0x83) !== 2) {
    throw damaged('AVIF');
  }
  let size = 0;
  for (let weight = 1, byte = 0x80; byte & 0x80; weight *= 128) {
    byte = cursor.uint(1);
    size += (byte & 0x7f) * weight;
  }
  const length = start.length - cursor.remaining + size;
  const type = (header >> 3) & 15;
  const isForDisplay =
    type === 5 && size > 0 && size <= [0, 6, 26][cursor.uint(1)];
  return {
    length,
    isNeeded:
      [1, 3, 4, 6].includes(type) || (type === 2 && size === 0) || isForDisplay,
  };
};

export const unitReaderFor = (properties: BoxContents[]) => {
  const hvcC = bodyOf(properties, 'hvcC');
  return hvcC ? nalReader((hvcC[21] & 3) + 1) : readObu;
};

/** Leaves out the notes and padding that encoders put among a picture's units. */
export const neededUnits = async (
  source: ByteSource,
  {offset: start, length: total}: ByteRange,
  readUnit: UnitReader,
  findings: Findings,
) => {
  const ranges: ByteRange[] = [];
  const end = start + total;
  for (
    let offset = start, count = 0;
    offset < end;
    refuseTooManyParts('HEIF', ++count)
  ) {
    const bytes = await source.read(
      offset,
      Math.min(START_BYTES, end - offset),
    );
    const {length, isNeeded} = readUnit(bytes);
    const last = ranges.at(-1);
    if (offset + length > Math.min(end, source.sizeBytes)) {
      throw damaged('HEIF');
    } else if (!isNeeded) {
      findings.drop('encoderNotes', length);
    } else if (last && last.offset + last.length === offset) {
      last.length += length;
    } else {
      ranges.push({offset, length});
    }
    offset += length;
  }
  return ranges;
};

export const neededUnitsIn = async (
  bytes: Uint8Array,
  readUnit: UnitReader,
  findings: Findings,
) => {
  const whole = {offset: 0, length: bytes.length};
  const ranges = await neededUnits(
    sourceOfBytes(bytes),
    whole,
    readUnit,
    findings,
  );
  return ranges.map(({offset, length}) =>
    bytes.subarray(offset, offset + length),
  );
};

export const cleanAv1Setup = async (av1C: Uint8Array, findings: Findings) =>
  joinBytes([
    av1C.subarray(0, 4),
    ...(await neededUnitsIn(av1C.subarray(4), readObu, findings)),
  ]);

export const cleanHevcSetup = (hvcC: Uint8Array, findings: Findings) => {
  const cursor = new Cursor(hvcC);
  const fixed = cursor.bytes(22);
  const arrays = cursor
    .list(cursor.uint(1), () => ({
      kind: cursor.bytes(1),
      units: cursor
        .list(cursor.uint(2), () => cursor.bytes(cursor.uint(2)))
        .filter(unit => unit.length > 0 && isNeededNal(unit)),
    }))
    .filter(({units}) => units.length > 0);
  const clean = joinBytes([
    fixed,
    Uint8Array.of(arrays.length),
    ...arrays.flatMap(({kind, units}) => [
      kind,
      bigEndian(2, units.length),
      ...units.flatMap(unit => [bigEndian(2, unit.length), unit]),
    ]),
  ]);
  findings.drop('encoderNotes', hvcC.length - clean.length);
  return clean;
};
