import {viewOf} from '../bytes/bytes';
import {ignoringDamage} from '../bytes/damage';
import {type StreamStart} from './BitstreamFacts';

const startCodeUnits = (bytes: Uint8Array) => {
  const starts: number[] = [];
  for (let at = bytes.indexOf(1); at >= 0; at = bytes.indexOf(1, at + 1)) {
    if (bytes[at - 1] === 0 && bytes[at - 2] === 0) {
      starts.push(at + 1);
    }
  }
  return starts.map((start, i) =>
    bytes.subarray(start, (starts[i + 1] ?? Infinity) - 3),
  );
};

/** Adds up to `count` units that each follow their length, and gives their end. */
const addSizedUnits = (
  units: Uint8Array[],
  bytes: Uint8Array,
  {start = 0, lengthBytes = 2, count = Infinity},
) => {
  let at = start;
  for (let i = 0; i < count && at + lengthBytes < bytes.length; i++) {
    let length = 0;
    for (const end = at + lengthBytes; at < end; at++) {
      length = 256 * length + bytes[at];
    }
    if (length === 0) {
      break;
    }
    units.push(bytes.subarray(at, (at += length)));
  }
  return at;
};

/** Each adds a record's parameter sets, and gives the size of a unit's length. */
const RECORDS = {
  avcC: (units: Uint8Array[], record: Uint8Array) => {
    const end = addSizedUnits(units, record, {start: 6, count: record[5] & 31});
    addSizedUnits(units, record, {start: end + 1, count: record[end]});
    return (record[4] & 3) + 1;
  },
  hvcC: (units: Uint8Array[], record: Uint8Array) => {
    for (let i = 0, at = 23; i < record[22] && at + 3 < record.length; i++) {
      const count = viewOf(record).getUint16(at + 1);
      at = addSizedUnits(units, record, {start: at + 3, count});
    }
    return (record[21] & 3) + 1;
  },
};

/** Visits the H.264 or HEVC units of the set-up, then those of the packet. */
export const forEachNalUnit = (
  {setup, packet}: StreamStart,
  record: keyof typeof RECORDS,
  visit: (unit: Uint8Array) => void,
) => {
  let units: Uint8Array[] = [];
  if (setup[0] || setup[1]) {
    const lengthBytes = RECORDS[record](units, setup);
    addSizedUnits(units, packet, {lengthBytes});
  } else {
    units = [setup, packet].flatMap(startCodeUnits);
  }
  units.forEach(unit => ignoringDamage(() => visit(unit)));
};

/** Removes the bytes that keep a unit from holding a start code. */
export const payloadOf = (unit: Uint8Array, headerBytes: number) => {
  const payload = unit.slice(headerBytes);
  let length = 0;
  let from = headerBytes;
  for (let at = unit.indexOf(3); at >= 0; at = unit.indexOf(3, at + 1)) {
    if (at >= from + 2 && unit[at - 1] === 0 && unit[at - 2] === 0) {
      payload.set(unit.subarray(from, at), length);
      length += at - from;
      from = at + 1;
    }
  }
  payload.set(unit.subarray(from), length);
  return payload.subarray(0, length + unit.length - from);
};
