import type {ByteRange} from '../../bytes/ByteSource';
import {damaged} from '../../image/failures';
import type {Directory} from '../../image/tiff/Directory';
import {blocksOf} from '../../image/tiff/pages';
import {COMPRESSION, TAG} from '../../image/tiff/tags';
import {unpackedBytesOf} from './copyBlocks';

/** Any bytes pass for uncompressed pixels, so a wrong offset would copy tags as such. */
export const refuseOverlap = (pages: Directory[], tagRanges: ByteRange[]) => {
  const pixelRanges = pages
    .filter(page => page.number(TAG.compression, 1) === COMPRESSION.none)
    .flatMap(page =>
      blocksOf(page).map(block => ({
        offset: block.range.offset,
        length: unpackedBytesOf(page, block),
      })),
    );
  const ranges = [pixelRanges, tagRanges]
    .flatMap((list, side) => list.map(range => ({...range, side})))
    .sort((a, b) => a.offset - b.offset);
  const ends = [0, 0];
  for (const {offset, length, side} of ranges) {
    if (offset < ends[1 - side]) {
      throw damaged('TIFF');
    }
    ends[side] = Math.max(ends[side], offset + length);
  }
};
