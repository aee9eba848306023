import type {ByteRange} from '../../bytes/ByteSource';
import {Cursor} from '../../bytes/Cursor';
import {damaged, refuseTooManyParts} from '../../image/failures';
import {bodyOf, type BoxContents} from '../../image/heif/boxTree';

/** Where each of a track's frames is, from the boxes of its sample table. */
export const sampleRanges = (table: BoxContents[]) => {
  const open = (type: string) =>
    new Cursor(bodyOf(table, type) ?? new Uint8Array(), 4);
  const stsz = open('stsz');
  const [commonSize, count] = [stsz.uint(4), stsz.uint(4)];
  refuseTooManyParts('HEIF', count);
  const isWide = bodyOf(table, 'co64') !== undefined;
  const stco = open(isWide ? 'co64' : 'stco');
  const chunks = stco.list(stco.uint(4), () => stco.uint(isWide ? 8 : 4));
  const stsc = open('stsc');
  const countsFromChunk = new Map(
    stsc
      .list(stsc.uint(4), () => stsc.list(3, () => stsc.uint(4)))
      .map(([firstChunk, samples]) => [firstChunk - 1, samples]),
  );

  const ranges: ByteRange[] = [];
  let perChunk = 0;
  chunks.forEach((start, index) => {
    perChunk = countsFromChunk.get(index) ?? perChunk;
    for (
      let i = 0, offset = start;
      i < perChunk && ranges.length < count;
      i++
    ) {
      const length = commonSize || stsz.uint(4);
      ranges.push({offset, length});
      offset += length;
    }
  });
  if (ranges.length < count || count === 0) {
    throw damaged('HEIF');
  }
  return ranges;
};
