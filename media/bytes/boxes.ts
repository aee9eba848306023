import type {ByteSource} from './ByteSource';
import {codeAt, viewOf} from './bytes';

const MAX_HEADER_BYTES = 16;

/** A box of the ISO base media format: MP4, MOV, HEIF and AVIF. */
export interface Box {
  type: string;
  start: number;
  /** Where the contents start. A full box has its version and flags there. */
  body: number;
  /** As declared, so in a cut-off file it lies past the last byte. */
  end: number;
}

const boxOf = (header: Uint8Array, start: number, limit: number) => {
  if (header.length < 8) {
    return undefined;
  }
  const view = viewOf(header);
  const shortSize = view.getUint32(0);
  const headerBytes = shortSize === 1 ? 16 : 8;
  if (header.length < headerBytes) {
    return undefined;
  }
  const size =
    shortSize === 1
      ? view.getUint32(8) * 2 ** 32 + view.getUint32(12)
      : shortSize || limit - start;
  const type = codeAt(header, 4);
  return size < headerBytes
    ? undefined
    : {type, start, body: start + headerBytes, end: start + size};
};

/** The whole boxes that follow each other from `start`, up to any damage. */
export const boxesIn = (bytes: Uint8Array, start = 0, end = bytes.length) => {
  const boxes: Box[] = [];
  const limit = Math.min(end, bytes.length);
  for (let at = start; ;) {
    const box = boxOf(bytes.subarray(at, limit), at, limit);
    if (!box || box.end > limit) {
      return boxes;
    }
    boxes.push(box);
    at = box.end;
  }
};

/**
 * Walks the boxes of a file or `within` a box, reading only their headers. It
 * stops after one that `isLast` accepts or that is cut off, or at `maxBoxes`.
 */
export const readBoxes = async (
  source: ByteSource,
  {
    within = {body: 0, end: source.sizeBytes},
    isLast = (_: Box): boolean => false,
    maxBoxes = 1000,
  } = {},
) => {
  const boxes: Box[] = [];
  for (let at = within.body; at < within.end && boxes.length < maxBoxes;) {
    const header = await source.read(at, MAX_HEADER_BYTES);
    const box = boxOf(header, at, within.end);
    if (!box) {
      break;
    }
    boxes.push(box);
    at = isLast(box) ? Infinity : box.end;
  }
  return boxes;
};
