import type {ByteRange} from '../../bytes/ByteSource';
import type {Rectangle, Size} from '../../model/picture';
import {damaged, refuseTooManyParts} from '../failures';
import type {Directory} from './Directory';
import {TAG} from './tags';
import type {TiffFile} from './TiffFile';

/** A strip or a tile: where it is in the picture, and where in the file. */
export interface Block extends Rectangle {
  range: ByteRange;
}

/** Follows the chain of directories, which in a damaged file may loop. */
export const directoryOffsets = async (tiff: TiffFile) => {
  const offsets = new Set<number>();
  for (let offset = tiff.firstOffset; !offsets.has(offset);) {
    const table = await tiff.readTable(offset);
    if (!table) {
      break;
    }
    refuseTooManyParts('TIFF', offsets.add(offset).size);
    offset = table.next;
  }
  return [...offsets];
};

export const readDirectories = async (tiff: TiffFile, offsets: number[]) => {
  const directories: Directory[] = [];
  for (const offset of offsets) {
    const directory = await tiff.readDirectory(offset);
    directories.push(...(directory ? [directory] : []));
  }
  return directories;
};

export const sizeOf = (page: Directory): Size => ({
  width: page.number(TAG.width),
  height: page.number(TAG.height),
});

export const isReduced = (page: Directory) =>
  (page.number(TAG.subfileType) & 1) === 1;

export const isTiled = (page: Directory) => page.fields.has(TAG.tileOffsets);

export const planeCountOf = (page: Directory) =>
  page.number(TAG.planarLayout) === 2 ? page.number(TAG.samplesPerPixel, 1) : 1;

export const blockTagsOf = (page: Directory) =>
  isTiled(page)
    ? {offsets: TAG.tileOffsets, lengths: TAG.tileLengths}
    : {offsets: TAG.stripOffsets, lengths: TAG.stripLengths};

/** Only as many as the picture needs, plane after plane. */
export const blocksOf = (page: Directory): Block[] => {
  const size = sizeOf(page);
  const hasTiles = isTiled(page);
  const [width, height] = hasTiles
    ? [page.number(TAG.tileWidth), page.number(TAG.tileHeight)]
    : [size.width, page.number(TAG.rowsPerStrip) || size.height];
  const across = Math.ceil(size.width / width);
  const down = Math.ceil(size.height / height);
  const count = across * down * planeCountOf(page);
  const offsets = page.numbers(blockTagsOf(page).offsets);
  const lengths = page.numbers(blockTagsOf(page).lengths);
  if (!(count > 0 && count <= Math.min(offsets.length, lengths.length))) {
    throw damaged('TIFF');
  }
  refuseTooManyParts('TIFF', count);
  return offsets.slice(0, count).map((offset, index) => {
    const y = (Math.floor(index / across) % down) * height;
    return {
      x: (index % across) * width,
      y,
      width,
      height: hasTiles ? height : Math.min(height, size.height - y),
      range: {offset, length: lengths[index]},
    };
  });
};

/** Points a page at blocks of these lengths, which follow it from `offset`. */
export const withBlocksAfter = (
  page: Directory,
  offset: number,
  lengths: number[],
) => {
  const tags = blockTagsOf(page);
  const sized = page
    .withNumbers(tags.lengths, lengths)
    .withNumbers(tags.offsets, lengths);
  let end = offset + sized.sizeBytes;
  const offsets = lengths.map(length => (end += length) - length);
  return sized.withNumbers(tags.offsets, offsets);
};
