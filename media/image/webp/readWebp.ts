import {viewOf} from '../../bytes/bytes';
import type {OpenFile} from '../../core/Core';
import {hasVideoAfter} from '../embeddedVideo';
import {MAX_BLOCK_BYTES, type ImageStructure} from '../ImageStructure';
import {
  fileOfFrame,
  FLAG,
  readAnimationFrame,
  readStill,
  uint24At,
} from './frames';
import {chunkOf, readRiffChunks} from './riff';

export const readWebpLayout = async (file: OpenFile) => {
  const end = 8 + viewOf(await file.read(0, 8)).getUint32(4, true);
  const chunks = await readRiffChunks(file, 12, end);
  const header = chunks[0]?.type === 'VP8X' && (await file.read(20, 10));
  const frameChunks =
    header && header[0] & FLAG.animation
      ? chunks.filter(({type}) => type === 'ANMF')
      : [];
  if (!header || frameChunks.length === 0) {
    const first = await readStill(file, chunks);
    return {end, chunks, frameChunks, first, canvas: first};
  }
  const canvas = {
    width: uint24At(header, 4) + 1,
    height: uint24At(header, 7) + 1,
    hasAlpha: !!(header[0] & FLAG.alpha),
  };
  const first = await readAnimationFrame(file, frameChunks[0]);
  return {end, chunks, frameChunks, first, canvas};
};

export const readWebp = async (file: OpenFile): Promise<ImageStructure> => {
  const {end, chunks, frameChunks, first, canvas} = await readWebpLayout(file);
  const {width, height, hasAlpha} = canvas;
  const contentsOf = (type: string) => {
    const chunk = chunkOf(chunks, type);
    return (
      chunk && file.read(chunk.offset, Math.min(chunk.length, MAX_BLOCK_BYTES))
    );
  };
  const isLossless = first.picture.type === 'VP8L';
  const xmp = await contentsOf('XMP ');
  const {x, y} = first;
  const tile = {x, y, width: first.width, height: first.height, setup: []};
  return {
    traits: {
      format: 'WebP',
      width,
      height,
      hasAlpha,
      bitDepth: 8,
      colorModel: 'rgb',
      compression: isLossless ? 'VP8L' : 'VP8',
      chromaSubsampling: isLossless ? undefined : '4:2:0',
      frameCount: frameChunks.length || undefined,
      hasEmbeddedVideo: await hasVideoAfter(file, end),
      hasContentCredentials: chunkOf(chunks, 'C2PA') !== undefined,
    },
    icc: await contentsOf('ICCP'),
    exif: await contentsOf('EXIF'),
    xmp: xmp && [xmp],
    layers: async () => [
      {
        codec: 'webp',
        // What a first frame leaves bare is transparent.
        pixelFormat: first.timing && 'rgba',
        width,
        height,
        tiles: [{...tile, data: fileOfFrame(first)}],
      },
    ],
  };
};
