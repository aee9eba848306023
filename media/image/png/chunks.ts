import {codeAt, viewOf} from '../../bytes/bytes';
import type {ByteRange} from '../../bytes/ByteSource';
import {Cursor} from '../../bytes/Cursor';
import type {OpenFile} from '../../core/Core';
import {damaged, refuseTooManyParts} from '../failures';
import {MAX_BLOCK_BYTES} from '../ImageStructure';

/** The range is the whole chunk's, or that of a whole run of pixel chunks. */
export interface Chunk extends ByteRange {
  type: string;
  /** Empty for pixels, and for a chunk that is too large. */
  data: Uint8Array;
}

export const holdsPixels = (type: string) => type === 'IDAT' || type === 'fdAT';

/** Reads to the end chunk or to any damage. Text may follow the pixels. */
export const readChunks = async (file: OpenFile) => {
  const chunks: Chunk[] = [];
  for (let offset = 8; chunks.at(-1)?.type !== 'IEND';) {
    const header = await file.read(offset, 8);
    const type = codeAt(header, 4);
    if (!/^[a-z]{4}$/i.test(type)) {
      break;
    }
    const size = viewOf(header).getUint32(0);
    const end = holdsPixels(type)
      ? (await file.run('skipPngChunks', {offset})).result.end
      : offset + 12 + size;
    if (end > file.sizeBytes && !holdsPixels(type)) {
      break;
    }
    const isRead = !holdsPixels(type) && size <= MAX_BLOCK_BYTES;
    const data = isRead ? await file.read(offset + 8, size) : new Uint8Array();
    chunks.push({type, offset, length: end - offset, data});
    refuseTooManyParts('PNG', chunks.length);
    offset = end;
  }
  return chunks;
};

export const dataOf = (chunks: Chunk[], type: string) =>
  chunks.find(chunk => chunk.type === type)?.data;

const CHANNELS_BY_COLOR_TYPE = [1, 0, 3, 1, 2, 0, 4];

export const headerOf = (chunks: Chunk[]) => {
  const data = dataOf(chunks, 'IHDR');
  if (data?.length !== 13 || !CHANNELS_BY_COLOR_TYPE[data[9]]) {
    throw damaged('PNG');
  }
  const cursor = new Cursor(data);
  const [width, height] = [cursor.uint(4), cursor.uint(4)];
  const [bitDepth, colorType, , , interlace] = cursor.bytes();
  return {
    width,
    height,
    bitDepth,
    colorType,
    channels: CHANNELS_BY_COLOR_TYPE[colorType],
    isIndexed: colorType === 3,
    isInterlaced: interlace === 1,
  };
};

export type PngHeader = ReturnType<typeof headerOf>;
