import {sourceOfBytes} from '../../bytes/ByteSource';
import type {FilePart} from '../../core/Core';
import type {Packing} from '../../core/imageOperations';
import {damaged} from '../../image/failures';
import {readSegments} from '../../image/jpeg/segments';
import type {Directory} from '../../image/tiff/Directory';
import {blocksOf, planeCountOf} from '../../image/tiff/pages';
import {COMPRESSION, PHOTOMETRIC, TAG} from '../../image/tiff/tags';
import type {Size} from '../../model/picture';
import type {Cleaning} from '../Cleaner';
import {cleanPicture, noteSurplus} from '../jpeg/cleanPicture';
import {readCodedPicture} from '../jpeg/codedPicture';

const PACKINGS: Record<number, Packing | undefined> = {
  5: 'lzw',
  8: 'deflate',
  32773: 'packBits',
  32946: 'deflate',
};

export const unpackedBytesOf = (page: Directory, {width, height}: Size) => {
  const samples = page.number(TAG.samplesPerPixel, 1) / planeCountOf(page);
  if (page.number(TAG.photometric) === PHOTOMETRIC.yCbCr && samples === 3) {
    const [across = 2, down = 2] = page.numbers(TAG.chromaSubsampling);
    return (
      Math.ceil(width / across) * Math.ceil(height / down) * (across * down + 2)
    );
  }
  return (
    Math.ceil((width * samples * page.number(TAG.bitsPerSample, 1)) / 8) *
    height
  );
};

/** Each becomes a whole JPEG with its own tables. */
const copyJpegBlocks = async (cleaning: Cleaning, page: Directory) => {
  const {file, findings} = cleaning;
  const tables = page.fields.get(TAG.jpegTables)?.value ?? new Uint8Array();
  const shared = await readSegments(sourceOfBytes(tables), 0);
  const blocks: FilePart[][] = [];
  for (const {range} of blocksOf(page)) {
    const own = await readSegments(file, range.offset);
    const picture = await readCodedPicture(cleaning, [...shared, ...own]);
    const {opening, coded} = await cleanPicture(
      {...cleaning, profile: undefined},
      picture,
    );
    noteSurplus(picture.segments, findings);
    findings.drop('unused', range.offset + range.length - picture.end);
    blocks.push([...opening, ...coded]);
  }
  return blocks;
};

/**
 * The parts of each strip or tile, cut to where its pixels end. Gives nothing
 * where that end can't be told without decoding.
 */
export const copyBlocks = async (
  cleaning: Cleaning,
  page: Directory,
): Promise<FilePart[][] | undefined> => {
  const {file, findings} = cleaning;
  const compression = page.number(TAG.compression, 1);
  if (compression === COMPRESSION.jpeg) {
    return copyJpegBlocks(cleaning, page);
  }
  const packing = page.number(TAG.fillOrder, 1) === 1 && PACKINGS[compression];
  if (!packing && compression !== COMPRESSION.none) {
    return undefined;
  }
  const streams = blocksOf(page).map(block => ({
    ...block.range,
    unpackedBytes: unpackedBytesOf(page, block),
  }));
  if (
    !packing &&
    !streams.every(({length, unpackedBytes}) => length >= unpackedBytes)
  ) {
    throw damaged('TIFF');
  }
  const spareBytes = packing
    ? (await file.run('measurePackedStreams', {packing, streams})).result
        .spareBytes
    : streams.map(({length, unpackedBytes}) => length - unpackedBytes);
  spareBytes.forEach(count => findings.dropSpare(count));
  return spareBytes.every(count => count >= 0)
    ? streams.map(({offset, length}, i) => [
        {offset, length: length - spareBytes[i]},
      ])
    : undefined;
};
