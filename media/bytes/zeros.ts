import type {ByteSource} from './ByteSource';

/** More than a packet of compressed sound. */
const ZERO_RUN_BYTES = 8192;

export const isBlank = async (
  source: ByteSource,
  offset: number,
  length: number,
) =>
  offset >= 0 && (await source.read(offset, length)).every(byte => byte === 0);

export const isBlankBefore = (source: ByteSource, end: number) =>
  isBlank(source, end - ZERO_RUN_BYTES, ZERO_RUN_BYTES);

/** Finds by halving where a long run of zeros to the end starts; else the size. */
export const startOfZeroTail = async (source: ByteSource) => {
  if (!(await isBlankBefore(source, source.sizeBytes))) {
    return source.sizeBytes;
  }
  let [low, high] = [0, source.sizeBytes - ZERO_RUN_BYTES];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    [low, high] = (await isBlank(source, middle, ZERO_RUN_BYTES))
      ? [low, middle]
      : [middle + 1, high];
  }
  return low;
};
