import {codeAt, viewOf} from '../bytes/bytes';

/** Bell to carriage return, end of file and escape all occur in logs. */
const USUAL_CONTROLS = 0x0c003f80;
const MAX_SHARE_OF_ODD_CONTROLS = 0.005;

/** Only silence or a flat picture repeats a non-ASCII byte this often. */
const MAX_REPEATS = 512;

/** More of a code page than this with no space or line end is raw samples. */
const MAX_BYTES_WITHOUT_SPACE = 4096;

/** Pictures whose header is text, and whose pixels can pass for letters. */
const RAW_PICTURE = /^(YUV4MPEG2 |P[4-7]\s+(#.*\s+)*\d+\s+\d)/;

const isOddControl = (unit: number) =>
  unit < 0x20 && ((USUAL_CONTROLS >> unit) & 1) === 0;

const isByteText = (head: Uint8Array) => {
  let oddControls = 0;
  let repeats = 0;
  let hasSpace = false;
  let mayBeUtf8 = true;
  for (let at = 0; at < head.length && repeats <= MAX_REPEATS; at++) {
    const byte = head[at];
    if (byte <= 0x20) {
      hasSpace = true;
      oddControls += isOddControl(byte) ? 1 : 0;
    } else if (byte >= 0x80) {
      mayBeUtf8 &&= byte < 0xc0 || !(head[at - 1] >= 0xc0);
      repeats = byte === head[at - 1] ? repeats + 1 : 0;
    }
  }
  return (
    repeats <= MAX_REPEATS &&
    oddControls <= head.length * MAX_SHARE_OF_ODD_CONTROLS &&
    (hasSpace || mayBeUtf8 || head.length <= MAX_BYTES_WITHOUT_SPACE) &&
    !RAW_PICTURE.test(codeAt(head, 0, 128))
  );
};

const isUtf16 = (head: Uint8Array, littleEndian: boolean) => {
  const view = viewOf(head);
  const count = head.length >> 1;
  let ascii = 0;
  let wantsLowSurrogate = false;
  for (let index = 0; index < count; index++) {
    const unit = view.getUint16(index * 2, littleEndian);
    const isLowSurrogate = (unit & 0xfc00) === 0xdc00;
    if (
      isOddControl(unit) ||
      unit >= 0xfffe ||
      isLowSurrogate !== wantsLowSurrogate
    ) {
      return false;
    }
    wantsLowSurrogate = (unit & 0xfc00) === 0xd800;
    ascii += unit < 0x80 ? 1 : 0;
  }
  return (
    count > 0 &&
    (view.getUint16(0, littleEndian) === 0xfeff ||
      ascii >= Math.max(4, count / 10))
  );
};

/** How a file's start holds text, or nothing when it is binary. */
export const textLayoutOf = (head: Uint8Array) => {
  if (isUtf16(head, true)) {
    return 'utf-16le';
  }
  if (isUtf16(head, false)) {
    return 'utf-16be';
  }
  return head.length > 0 && !head.includes(0) && isByteText(head)
    ? 'bytes'
    : undefined;
};
