import {bytesOfCode, joinBytes, lengthOf} from '../../bytes/bytes';
import {bigEndian} from '../../bytes/Cursor';
import {SEGMENT_KINDS, type SegmentKind} from '../../image/jpeg/segments';

export const segmentOf = (marker: number, ...contents: Uint8Array[]) =>
  joinBytes([
    bigEndian(2, 0xff00 | marker, lengthOf(contents) + 2),
    ...contents,
  ]);

export const segmentOfKind = (kind: SegmentKind, ...contents: Uint8Array[]) => {
  const [marker, signature] = SEGMENT_KINDS[kind];
  return segmentOf(marker, bytesOfCode(signature), ...contents);
};
