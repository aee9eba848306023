import type {ColorModel} from '../../model/image';
import type {Directory} from './Directory';
import {TAG} from './tags';

const COLOR_MODELS: Record<number, ColorModel | undefined> = {
  0: 'gray',
  1: 'gray',
  2: 'rgb',
  3: 'indexed',
  5: 'cmyk',
  6: 'rgb',
  8: 'lab',
  9: 'lab',
};

const COMPRESSIONS: Record<number, string | undefined> = {
  1: 'None',
  2: 'CCITT RLE',
  3: 'CCITT Group 3',
  4: 'CCITT Group 4',
  5: 'LZW',
  6: 'Old-style JPEG',
  7: 'JPEG',
  8: 'Deflate',
  32773: 'PackBits',
  32946: 'Deflate',
  34712: 'JPEG 2000',
  34892: 'Lossy JPEG',
  34925: 'LZMA',
  50000: 'Zstandard',
  50001: 'WebP',
  52546: 'JPEG XL',
};

export const compressionOf = (page: Directory) =>
  COMPRESSIONS[page.number(TAG.compression, 1)];

export const colorModelOf = (page: Directory) =>
  COLOR_MODELS[page.number(TAG.photometric, -1)];

const DECODED_COMPRESSIONS = [1, 2, 3, 4, 5, 6, 7, 8, 32773, 32946];

/** Names what keeps FFmpeg from decoding a page, if anything does. */
export const undecodableCodingOf = (page: Directory) => {
  const compression = page.number(TAG.compression, 1);
  const bits = page.number(TAG.bitsPerSample, 1);
  if (!DECODED_COMPRESSIONS.includes(compression)) {
    return `TIFF (${compressionOf(page) ?? compression})`;
  }
  if (![1, 2, 4, 8, 16].includes(bits) || page.number(TAG.sampleFormat) === 3) {
    return `${bits}-bit TIFF`;
  }
  // FFmpeg makes a wrong picture of these two, with no error.
  if (bits > 1 && bits < 8 && page.number(TAG.fillOrder) === 2) {
    return `${bits}-bit TIFF in reversed bit order`;
  }
  if (
    colorModelOf(page) === 'indexed' &&
    page.number(TAG.samplesPerPixel) > 1
  ) {
    return 'TIFF (palette with alpha)';
  }
  return colorModelOf(page) === 'lab' ? 'TIFF (Lab)' : undefined;
};
