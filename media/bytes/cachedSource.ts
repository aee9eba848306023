import type {ByteSource} from './ByteSource';

/** Reads ahead, so that a walk over small records makes few native calls. */
export const cachedSource = (
  source: ByteSource,
  /** The source's first bytes, where the caller already has them. */
  head: Uint8Array = new Uint8Array(),
  readAheadBytes = 64 * 1024,
): ByteSource => {
  let latest = {start: 0, bytes: head};
  return {
    sizeBytes: source.sizeBytes,
    read: async (offset, length) => {
      const end = Math.max(offset, Math.min(offset + length, source.sizeBytes));
      let block = end <= head.length ? {start: 0, bytes: head} : latest;
      if (offset < block.start || end > block.start + block.bytes.length) {
        const wanted = Math.max(length, readAheadBytes);
        block = {start: offset, bytes: await source.read(offset, wanted)};
        latest = block;
      }
      return block.bytes.subarray(offset - block.start, end - block.start);
    },
  };
};
