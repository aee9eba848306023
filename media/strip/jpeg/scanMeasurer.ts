import {toHex} from '@exodus/bytes/hex.js';
import {lengthOf} from '../../bytes/bytes';
import type {ByteRange} from '../../bytes/ByteSource';
import type {OpenFile} from '../../core/Core';
import type {JpegScan} from '../../core/imageOperations';

export type MeasureScan = (
  file: OpenFile,
  scan: JpegScan,
  tables: Uint8Array,
) => Promise<ByteRange[]>;

/**
 * Following a scan's codes is most of the work on a JPEG. A copy's scan with the
 * same settings and the same bytes as the original's must end where that did.
 */
export const scanMeasurer = (original: OpenFile): MeasureScan => {
  const known = new Map<string, ByteRange[]>();
  return async (file, scan, tables) => {
    const {offset, ...settings} = scan;
    const key = JSON.stringify(settings) + toHex(tables);
    // A progressive scan depends on the scans before it as well.
    const ranges =
      file.handle !== original.handle && !scan.band && known.get(key);
    if (
      ranges &&
      (
        await file.run('isCopyOf', {
          offset,
          ranges,
          otherHandle: original.handle,
        })
      ).result
    ) {
      return [{offset, length: lengthOf(ranges)}];
    }
    const {result} = await file.run('measureJpegScan', scan, {bytes: tables});
    if (file.handle === original.handle) {
      known.set(key, result.ranges);
    }
    return result.ranges;
  };
};
