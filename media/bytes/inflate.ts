export const MAX_DEFLATE_GROWTH = 1032;
/** So that a step can't go far past a limit. */
const STEP_BYTES = 1024;

/** Unpacks zlib data until it ends, is damaged or has grown past `maxBytes`. */
export const inflateUpTo = async (
  packed: Uint8Array,
  maxBytes: number,
  take?: (piece: Uint8Array) => void,
) => {
  const {Unzlib} = await import('fflate');
  let length = 0;
  const stream = new Unzlib(piece => {
    take?.(piece);
    length += piece.length;
  });
  try {
    for (let at = 0; at < packed.length && length <= maxBytes;) {
      stream.push(packed.subarray(at, (at += STEP_BYTES)), at >= packed.length);
    }
  } catch {
    return {length, isWhole: false};
  }
  return {length, isWhole: length <= maxBytes};
};
