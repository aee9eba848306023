import {codeAt, viewOf} from '../bytes/bytes';
import {HEAD_BYTES} from '../inspect/KindReader';

/** Bell to carriage return, end of file and escape all occur in logs. */
const USUAL_CONTROLS = 0x0c003f80;
const MAX_SHARE_OF_ODD_CONTROLS = 0.005;

/** A stray control this early is a binary header, whatever follows it. */
const CLEAN_START = 48;

/** Only silence or a flat picture repeats a non-ASCII byte this often. */
const MAX_REPEATS = 512;

/** More of a code page than this with no space or line end is raw samples. */
const MAX_BYTES_WITHOUT_SPACE = 4096;

/** Pictures whose header is text, and whose pixels can pass for letters. */
const RAW_PICTURE = /^(YUV4MPEG2 |P[4-7]\s+(#.*\s+)*\d+\s+\d)/;

const isOddControl = (unit: number) =>
  unit < 0x20 && ((USUAL_CONTROLS >> unit) & 1) === 0;

/** Some programs pad a short text with zeros, up to a block's size. */
const withoutPadding = (head: Uint8Array) => {
  let end = head.length;
  while (head.length < HEAD_BYTES && end > CLEAN_START && head[end - 1] === 0) {
    end--;
  }
  return head.subarray(0, end);
};

const isByteText = (bytes: Uint8Array) => {
  let spareControls = Math.ceil(bytes.length * MAX_SHARE_OF_ODD_CONTROLS);
  let repeats = 0;
  let lastSpaceAt = 0;
  let mayBeUtf8 = true;
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at];
    if (byte <= 0x20) {
      lastSpaceAt = at;
      if (isOddControl(byte) && (at < CLEAN_START || spareControls-- === 0)) {
        return false;
      }
    } else if (byte >= 0x80) {
      mayBeUtf8 &&= byte < 0xc0 || !(bytes[at - 1] >= 0xc0);
      repeats = byte === bytes[at - 1] ? repeats + 1 : 0;
      const isUnbroken = at - lastSpaceAt > MAX_BYTES_WITHOUT_SPACE;
      if (repeats > MAX_REPEATS || (isUnbroken && !mayBeUtf8)) {
        return false;
      }
    }
  }
  return bytes.length > 0 && !RAW_PICTURE.test(codeAt(bytes, 0, 128));
};

const isUtf16 = (head: Uint8Array, littleEndian: boolean) => {
  const view = viewOf(head);
  const count = head.length >> 1;
  let ascii = 0;
  let hasSpace = false;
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
    hasSpace ||= unit <= 0x20;
  }
  return (
    count > 0 &&
    (view.getUint16(0, littleEndian) === 0xfeff ||
      ascii >= Math.max(4, count / (hasSpace ? 10 : 2)))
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
  return isByteText(withoutPadding(head)) ? 'bytes' : undefined;
};
