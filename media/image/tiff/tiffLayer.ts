import {bytesOfCode} from '../../bytes/bytes';
import type {FilePart} from '../../core/Core';
import type {Layer} from '../../core/imageOperations';
import type {Size} from '../../model/picture';
import {pixelFormatOf} from '../jpeg/frame';
import {untiledLayer} from '../layers';
import type {Directory} from './Directory';
import {
  blocksOf,
  isTiled,
  planeCountOf,
  sizeOf,
  withBlocksAfter,
  type Block,
} from './pages';
import {COMPRESSION, DECODING_TAGS, PHOTOMETRIC, TAG} from './tags';

export const hasJpegBlocks = (page: Directory) =>
  page.number(TAG.compression) === COMPRESSION.jpeg ||
  page.number(TAG.compression) === COMPRESSION.oldJpeg;

/** Makes a page one of strips, of the given size. */
export const asStrips = (page: Directory, size: Size, rowsPerStrip: number) =>
  page
    .without(TAG.tileWidth, TAG.tileHeight, TAG.tileOffsets, TAG.tileLengths)
    .withNumbers(TAG.width, [size.width])
    .withNumbers(TAG.height, [size.height])
    .withNumbers(TAG.rowsPerStrip, [rowsPerStrip]);

const fileOf = (page: Directory, blocks: Block[]): FilePart[] => {
  const lengths = blocks.map(({range}) => range.length);
  return [
    withBlocksAfter(
      page.filter(({tag}) => DECODING_TAGS.has(tag)),
      8,
      lengths,
    ).toFile(),
    ...blocks.map(({range}) => range),
  ];
};

const JPEG_START = '\xff\xd8';
/** Without Adobe's marker, a decoder takes any three channels for Y′CbCr. */
const RGB_MARKER = '\xff\xee\0\x0eAdobe\0\x64\0\0\0\0\0';

/** The shared tables are a JPEG of their own, and so is each block. */
const jpegOf = (page: Directory, {range}: Block): FilePart[] => {
  // Old-style JPEG is Y′CbCr whatever its page says.
  const isRgb =
    page.number(TAG.compression) === COMPRESSION.jpeg &&
    page.number(TAG.photometric) === PHOTOMETRIC.rgb;
  const tables = page.fields.get(TAG.jpegTables)?.value ?? new Uint8Array();
  return [
    bytesOfCode(JPEG_START + (isRgb ? RGB_MARKER : '')),
    tables.subarray(2, -2),
    {offset: range.offset + 2, length: Math.max(range.length - 2, 0)},
  ];
};

const hasDeepInks = (page: Directory) =>
  page.number(TAG.photometric) === PHOTOMETRIC.inks &&
  page.number(TAG.bitsPerSample) === 16 &&
  page.number(TAG.samplesPerPixel) === 4;

/**
 * FFmpeg reads only a classic TIFF's first page, and that only in strips. So
 * it is given each page, or each tile, as a small file of that kind.
 */
export const tiffLayer = (page: Directory): Layer<FilePart> => {
  // FFmpeg converts only 8-bit inks, and would show deeper ones as they are.
  if (hasDeepInks(page)) {
    const asRgba = page.withShorts(TAG.photometric, PHOTOMETRIC.rgb);
    return {...tiffLayer(asRgba), pixelFormat: 'rgba', blankInk: 0};
  }
  const size = sizeOf(page);
  const blocks = blocksOf(page);
  const isJpeg = hasJpegBlocks(page) && planeCountOf(page) === 1;
  if (!isJpeg && !isTiled(page)) {
    // The rows of a lone strip need not be stated, but FFmpeg 9 wants them.
    const rows = page.number(TAG.rowsPerStrip) || size.height;
    return untiledLayer(
      'tiff',
      size,
      fileOf(asStrips(page, size, rows), blocks),
    );
  }
  const planeCount = planeCountOf(page);
  const perPlane = blocks.length / planeCount;
  const planesAt = (index: number) =>
    Array.from({length: planeCount}, (_, i) => blocks[index + i * perPlane]);
  const tiles = blocks.slice(0, perPlane).map((block, index) => ({
    ...block,
    setup: [],
    data: isJpeg
      ? jpegOf(page, block)
      : fileOf(asStrips(page, block, block.height), planesAt(index)),
  }));
  const samples = page.number(TAG.samplesPerPixel, 1);
  return isJpeg
    ? {
        codec: 'jpeg',
        pixelFormat: pixelFormatOf(samples),
        blankInk: 0,
        ...size,
        tiles,
      }
    : {codec: 'tiff', ...size, tiles};
};
