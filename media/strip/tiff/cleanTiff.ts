import {lengthOf} from '../../bytes/bytes';
import type {FilePart} from '../../core/Core';
import {CoreFailure} from '../../core/CoreFailure';
import {isUpright, turnOf} from '../../image/orientation';
import type {Directory} from '../../image/tiff/Directory';
import {blocksOf, blockTagsOf, withBlocksAfter} from '../../image/tiff/pages';
import {readPages} from '../../image/tiff/readTiff';
import {TAG} from '../../image/tiff/tags';
import type {TiffFile} from '../../image/tiff/TiffFile';
import {sumOf} from '../../numbers';
import type {Cleaner, Cleaning} from '../Cleaner';
import {cleanProfile} from '../cleanProfile';
import {copyBlocks} from './copyBlocks';
import {refuseOverlap} from './overlap';
import {pictureFields} from './pictureFields';
import {recodePage} from './recodePage';

const HEADER_BYTES = 8;

/** Each page has its own orientation and profile. */
const cleanPage = async (whole: Cleaning, page: Directory) => {
  const cleaning = {...whole, turn: turnOf(page.number(TAG.orientation))};
  const own = page.fields.get(TAG.icc)?.value;
  const profile = cleanProfile(own ?? whole.profile, whole.findings);
  const numbers = pictureFields(page, whole.findings);
  const fields = profile ? numbers.withBytes(TAG.icc, profile) : numbers;
  const blocks = isUpright(cleaning.turn) && (await copyBlocks(cleaning, page));
  return blocks ? {fields, blocks} : recodePage(cleaning, page, fields);
};

/** Notes the previews, and whatever no page or tag points to. */
const noteTheRest = async (
  {file, findings}: Cleaning,
  tiff: TiffFile,
  chain: Directory[],
  pages: Set<Directory>,
) => {
  let rest = file.sizeBytes - HEADER_BYTES;
  for (const directory of chain) {
    const isPage = pages.has(directory);
    const lengths = isPage
      ? blocksOf(directory).map(({range}) => range.length)
      : directory.numbers(blockTagsOf(directory).lengths);
    const sizeBytes = directory.sizeBytes + sumOf(lengths);
    findings.drop('thumbnail', isPage ? 0 : sizeBytes);
    rest -= sizeBytes + (sizeBytes % 2);
    for (const pointer of [TAG.exif, TAG.gps].filter(tag =>
      directory.fields.has(tag),
    )) {
      rest -=
        (await tiff.readDirectory(directory.number(pointer)))?.sizeBytes ?? 0;
    }
  }
  findings.drop('unused', rest);
};

export const cleanTiff: Cleaner = async cleaning => {
  const {tiff, chain, pages} = await readPages(cleaning.file);
  await noteTheRest(cleaning, tiff, chain, new Set(pages));
  refuseOverlap(pages, tiff.tagRanges);
  const parts: FilePart[][] = [[pages[0].header()]];
  let offset = HEADER_BYTES;
  for (const page of pages) {
    const profile = page === pages[0] ? cleaning.profile : undefined;
    const {fields, blocks} = await cleanPage({...cleaning, profile}, page);
    const directory = withBlocksAfter(fields, offset, blocks.map(lengthOf));
    const pixels: FilePart[] = blocks.flat();
    // A directory starts on an even byte.
    const padding = new Uint8Array(lengthOf(pixels) % 2);
    const next =
      offset + directory.sizeBytes + lengthOf(pixels) + padding.length;
    parts.push(
      [directory.toBytes(offset, page === pages.at(-1) ? 0 : next)],
      pixels,
      [padding],
    );
    offset = next;
  }
  if (offset >= 2 ** 32) {
    throw new CoreFailure('tooLarge', 'a TIFF copy of more than 4 GB');
  }
  return parts.flat();
};
