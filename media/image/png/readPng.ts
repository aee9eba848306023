import {bigEndian, Cursor} from '../../bytes/Cursor';
import type {FilePart, OpenFile} from '../../core/Core';
import type {ColorCodes} from '../../core/imageOperations';
import {PNG_SIGNATURE, pngChunk} from '../../png/chunks';
import {hasVideoAfter} from '../embeddedVideo';
import {MAX_BLOCK_BYTES, type ImageStructure} from '../ImageStructure';
import {untiledLayer} from '../layers';
import {
  dataOf,
  headerOf,
  readChunks,
  type Chunk,
  type PngHeader,
} from './chunks';
import {
  bytesOfRawProfile,
  isText,
  keywordOf,
  readProfile,
  readText,
} from './packedChunks';

/** The keywords of text chunks that hold a block of another kind. */
export const BLOCK_KEYWORDS = new Map<string, 'exif' | 'xmp' | 'iptc'>([
  ['XML:com.adobe.xmp', 'xmp'],
  ['Raw profile type xmp', 'xmp'],
  ['Raw profile type exif', 'exif'],
  ['Raw profile type APP1', 'exif'],
  ['Raw profile type iptc', 'iptc'],
  ['Raw profile type 8bim', 'iptc'],
]);

const readTexts = async (chunks: Chunk[]) => {
  const blocks: Record<string, Uint8Array[]> = {exif: [], xmp: [], iptc: []};
  const comments: [string, Uint8Array][] = [];
  let hasUnreadMetadata = false;
  const texts = chunks.filter(isText);
  for (const chunk of texts) {
    const keyword = keywordOf(chunk);
    const kind = BLOCK_KEYWORDS.get(keyword);
    const text = await readText(chunk, MAX_BLOCK_BYTES / texts.length);
    if (!text) {
      hasUnreadMetadata = true;
    } else if (kind) {
      blocks[kind].push(
        keyword.startsWith('Raw') ? bytesOfRawProfile(text) : text,
      );
    } else {
      comments.push([keyword, text]);
    }
  }
  const exif = dataOf(chunks, 'eXIf') ?? blocks.exif[0];
  const {xmp, iptc} = blocks;
  return {exif, xmp, iptc: iptc[0], comments, hasUnreadMetadata};
};

const colorCodesOf = (chunks: Chunk[]): ColorCodes | undefined => {
  const isSrgb = dataOf(chunks, 'sRGB') && !dataOf(chunks, 'iCCP');
  const [primaries, transfer, matrix, range] =
    dataOf(chunks, 'cICP') ?? (isSrgb ? [1, 13, 0, 1] : []);
  return range === undefined
    ? undefined
    : {primaries, transfer, matrix, isFullRange: range === 1};
};

export const headerChunk = (header: PngHeader) =>
  pngChunk(
    'IHDR',
    bigEndian(4, header.width, header.height),
    Uint8Array.of(
      header.bitDepth,
      header.colorType,
      0,
      0,
      +header.isInterlaced,
    ),
  );

/** The decoder gets no metadata, so damage there can't stop it. */
export const pngLayer = (
  header: PngHeader,
  chunks: Chunk[],
  pixels: FilePart[],
) =>
  untiledLayer('png', header, [
    PNG_SIGNATURE,
    headerChunk(header),
    ...chunks.filter(({type}) => type === 'PLTE' || type === 'tRNS'),
    ...pixels,
    pngChunk('IEND'),
  ]);

export const readPng = async (file: OpenFile): Promise<ImageStructure> => {
  const chunks = await readChunks(file);
  const header = headerOf(chunks);
  const {width, height, bitDepth, channels, isIndexed} = header;
  const animation = dataOf(chunks, 'acTL');
  const end = chunks.at(-1)!.offset + chunks.at(-1)!.length;
  const pixels = chunks.filter(({type}) => type === 'IDAT');
  return {
    traits: {
      format: 'PNG',
      width,
      height,
      bitDepth,
      compression: header.isInterlaced ? 'Deflate, Adam7' : 'Deflate',
      colorModel: isIndexed ? 'indexed' : channels < 3 ? 'gray' : 'rgb',
      hasAlpha: channels % 2 === 0 || dataOf(chunks, 'tRNS') !== undefined,
      frameCount:
        animation?.length === 8 ? new Cursor(animation).uint(4) : undefined,
      hasGainMap: dataOf(chunks, 'gmAP') !== undefined,
      hasEmbeddedVideo: await hasVideoAfter(file, end),
      hasContentCredentials: dataOf(chunks, 'caBX') !== undefined,
    },
    icc: await readProfile(chunks),
    colorCodes: colorCodesOf(chunks),
    ...(await readTexts(chunks)),
    layers: async () => [pngLayer(header, chunks, pixels)],
  };
};
