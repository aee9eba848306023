import {viewOf} from '../../bytes/bytes';
import type {ByteSource} from '../../bytes/ByteSource';
import type {FilePart} from '../../core/Core';
import type {Rectangle, Size} from '../../model/picture';
import {damaged} from '../failures';
import {
  chunkOf,
  littleEndian,
  readRiffChunks,
  riffChunk,
  webpFile,
  type RiffChunk,
} from './riff';

export const FLAG = {animation: 0x02, alpha: 0x10, profile: 0x20} as const;

/** A still picture, or one frame of an animation. */
export interface WebpFrame extends Rectangle {
  picture: RiffChunk;
  alpha?: RiffChunk;
  hasAlpha: boolean;
  /** An animation frame's duration, blending and disposal. */
  timing?: Uint8Array;
}

export const uint24At = (bytes: Uint8Array, at: number) =>
  bytes[at] | (bytes[at + 1] << 8) | (bytes[at + 2] << 16);

export const readStill = async (
  source: ByteSource,
  chunks: RiffChunk[],
): Promise<WebpFrame> => {
  const picture = chunkOf(chunks, 'VP8 ', 'VP8L');
  const header = picture && viewOf(await source.read(picture.offset, 10));
  if (!header || header.byteLength < (picture.type === 'VP8L' ? 5 : 10)) {
    throw damaged('WebP');
  }
  if (picture.type === 'VP8L') {
    const bits = header.getUint32(1, true);
    const [width, height] = [bits, bits >> 14].map(side => (side & 0x3fff) + 1);
    return {x: 0, y: 0, width, height, picture, hasAlpha: !!((bits >> 28) & 1)};
  }
  const [width, height] = [6, 8].map(at => header.getUint16(at, true) & 0x3fff);
  const alpha = chunkOf(chunks.slice(0, chunks.indexOf(picture)), 'ALPH');
  return {x: 0, y: 0, width, height, picture, alpha, hasAlpha: !!alpha};
};

export const readAnimationFrame = async (
  source: ByteSource,
  {offset, length}: RiffChunk,
): Promise<WebpFrame> => {
  const header = await source.read(offset, 16);
  const chunks = await readRiffChunks(source, offset + 16, offset + length);
  return {
    ...(await readStill(source, chunks)),
    x: 2 * uint24At(header, 0),
    y: 2 * uint24At(header, 3),
    timing: Uint8Array.of(...header.subarray(12, 15), header[15] & 3),
  };
};

export const extendedHeader = (flags: number, {width, height}: Size) =>
  riffChunk(
    'VP8X',
    littleEndian(4, flags),
    littleEndian(3, width - 1, height - 1),
  );

type ChunkContents = (chunk: RiffChunk) => FilePart[];

export const codedChunksOf = ({alpha, picture}: WebpFrame) =>
  alpha ? [alpha, picture] : [picture];

export const chunksOfFrame = (
  frame: WebpFrame,
  contentsOf: ChunkContents = chunk => [chunk],
) =>
  codedChunksOf(frame).flatMap(chunk =>
    riffChunk(chunk.type, ...contentsOf(chunk)),
  );

/** A frame as a file of its own, since FFmpeg 5.1 reads no animation. */
export const fileOfFrame = (frame: WebpFrame, contentsOf?: ChunkContents) =>
  webpFile([
    ...(frame.alpha ? extendedHeader(FLAG.alpha, frame) : []),
    ...chunksOfFrame(frame, contentsOf),
  ]);
