import type {FilePart, OpenFile} from '../../core/Core';
import {CoreFailure} from '../../core/CoreFailure';
import {damaged} from '../../image/failures';
import {packLayers, untiledLayer} from '../../image/layers';
import {
  chunksOfFrame,
  codedChunksOf,
  fileOfFrame,
  type WebpFrame,
} from '../../image/webp/frames';
import {littleEndian, type RiffChunk} from '../../image/webp/riff';
import type {Cleaning} from '../Cleaner';

/** Encoders end with fewer bytes than this that make no difference. */
const SLACK_BYTES = 6;
/** To an arithmetic decoder, this lies between any ending and its inverse. */
const NEUTRAL_ENDING = Uint8Array.of(0x80, 0, 0, 0);

const VP8_HEADER_BYTES = 10;

/** A chunk's first `length` bytes, and what follows them in place of the rest. */
interface Variant extends RiffChunk {
  ending: Uint8Array;
}

/** Lossy data goes on to fill whole blocks, so all of those are decoded. */
const layerOf = (frame: WebpFrame, variant: Variant) => {
  const {type, offset, length, ending} = variant;
  if (type !== 'VP8 ') {
    const data = fileOfFrame(frame, chunk =>
      chunk.type === type ? [variant, ending] : [chunk],
    );
    return untiledLayer('webp', frame, data, 'rgba');
  }
  const [width, height] = [frame.width, frame.height].map(side =>
    Math.min((side + 15) & ~15, 0x3fff),
  );
  const data = fileOfFrame({...frame, alpha: undefined}, () => [
    {offset, length: VP8_HEADER_BYTES - 4},
    littleEndian(2, width, height),
    {
      offset: offset + VP8_HEADER_BYTES,
      length: Math.max(length - VP8_HEADER_BYTES, 0),
    },
    ending,
  ]);
  return untiledLayer('webp', {width, height}, data, 'rgba');
};

/** Gives nothing for a frame that can't be decoded. */
const digestOf = async (file: OpenFile, frame: WebpFrame, variant: Variant) => {
  const {layers, bytes} = packLayers([layerOf(frame, variant)]);
  try {
    return (await file.run('digestImage', {layer: layers[0]}, {bytes})).result;
  } catch (error) {
    if (error instanceof CoreFailure && error.code === 'invalid') {
      return undefined;
    }
    throw error;
  }
};

/** The largest count below `limit` that passes, given that `least` does. */
const largestPassing = async (
  least: number,
  limit: number,
  passes: (count: number) => Promise<boolean>,
) => {
  let [low, high] = [least, limit];
  while (high - low > 1) {
    const count = Math.min(4 * low, Math.floor((low + high) / 2));
    [low, high] = (await passes(count)) ? [count, high] : [low, count];
  }
  return low;
};

/** Coded data has no end mark, but bytes that can be inverted unseen are not part of it. */
const usedContents = async (
  {file, findings}: Cleaning,
  frame: WebpFrame,
  chunk: RiffChunk,
): Promise<FilePart[]> => {
  const end = chunk.offset + chunk.length;
  const cutBy = (count: number, ending: Uint8Array) => ({
    ...chunk,
    length: chunk.length - count,
    ending,
  });
  const digest = await digestOf(file, frame, cutBy(0, new Uint8Array()));
  if (digest === undefined || end > file.sizeBytes) {
    throw damaged('WebP');
  }
  const looksSame = async (count: number, ending: Uint8Array) =>
    (await digestOf(file, frame, cutBy(count, ending))) === digest;
  // In a flat area, bytes that are used can be inverted unseen too, but not left out.
  const isUnused = async (count: number) => {
    const inverse = (await file.read(end - count, count)).map(byte => ~byte);
    return (
      (await looksSame(count, inverse)) && looksSame(count, NEUTRAL_ENDING)
    );
  };
  if (chunk.length <= SLACK_BYTES || !(await isUnused(SLACK_BYTES))) {
    return [chunk];
  }
  const count = await largestPassing(SLACK_BYTES, chunk.length, isUnused);
  findings.drop('unused', count);
  return [cutBy(count, NEUTRAL_ENDING), NEUTRAL_ENDING];
};

/** A frame's chunks, without whatever follows the coded data within them. */
export const storedChunks = async (cleaning: Cleaning, frame: WebpFrame) => {
  const contents = new Map<RiffChunk, FilePart[]>();
  for (const chunk of codedChunksOf(frame)) {
    contents.set(chunk, await usedContents(cleaning, frame, chunk));
  }
  return chunksOfFrame(frame, chunk => contents.get(chunk)!);
};
