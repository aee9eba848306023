import {codeAt, indexOfCode} from '../bytes/bytes';

const POINTER_WITHIN = 2048;
const SPACE = 0x20;

/** The offsets of earlier indexes, in the dictionary that follows `from`. */
const pointersAfter = (bytes: Uint8Array, from: number) => {
  const [dictionary] = codeAt(bytes, from, POINTER_WITHIN).split(
    /stream|startxref/,
  );
  return Array.from(dictionary.matchAll(/\/(?:Prev|XRefStm)\s+(\d+)/g), found =>
    Number(found[1]),
  );
};

/** The digits after the last `startxref`. */
const lastPointerIn = (bytes: Uint8Array) => {
  const tail = bytes.subarray(-POINTER_WITHIN);
  const [all = '', digits = ''] =
    /^[^]*startxref\s+(\d+)/.exec(codeAt(tail, 0, tail.length)) ?? [];
  return tail.subarray(all.length - digits.length, all.length);
};

/** With no index to follow, the library searches the file for its objects. */
export const dropIndexes = (bytes: Uint8Array) => {
  lastPointerIn(bytes).fill(SPACE);
};

/**
 * Some writers, Firefox among them, point at the space before an index, and the
 * library then skips that index. This moves each one's first word up to its offset.
 */
export const alignIndexes = (bytes: Uint8Array) => {
  const offsets = new Set([Number(codeAt(lastPointerIn(bytes), 0, 20))]);
  let spareBytes = bytes.length;
  for (const offset of offsets) {
    const start = codeAt(bytes, offset, POINTER_WITHIN);
    const [, space, word] = /^(\s*)(xref|\d+)\s/.exec(start) ?? [];
    const dictionary =
      word === 'xref' ? indexOfCode(bytes, 'trailer', offset) : offset;
    // Tables that overlap would have the same bytes searched again and again.
    spareBytes -= dictionary - offset;
    if (!word || dictionary < 0 || spareBytes < 0) {
      return;
    }
    const end = offset + space.length + word.length;
    bytes.copyWithin(offset, offset + space.length, end);
    bytes.fill(SPACE, offset + word.length, end);
    pointersAfter(bytes, dictionary).forEach(earlier => offsets.add(earlier));
  }
};
