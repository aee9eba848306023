import {joinBytes} from '../../bytes/bytes';
import type {Directory} from './Directory';
import {LARGE_TAGS, TAG} from './tags';
import type {TiffFile} from './TiffFile';

/**
 * Gathers the tags, which may lie anywhere in a large file, into one small
 * EXIF block. Those that describe the pixels are left out.
 */
export const exifBlockOf = async (tiff: TiffFile, first: Directory) => {
  const pieces: Uint8Array[] = [];
  let end = 8;
  const append = async (source: Directory, pointers: number[]) => {
    let directory = source
      .without(TAG.subDirectories, TAG.exif, TAG.gps, TAG.interoperability)
      .filter(({tag, value}) => !LARGE_TAGS.has(tag) && value.length > 0);
    for (const pointer of pointers) {
      const child = await tiff.readDirectory(source.number(pointer));
      if (child) {
        const next = pointer === TAG.exif ? [TAG.interoperability] : [];
        directory = directory.withNumbers(pointer, [await append(child, next)]);
      }
    }
    pieces.push(directory.toBytes(end));
    end += directory.sizeBytes;
    return end - directory.sizeBytes;
  };
  const offset = await append(first, [TAG.exif, TAG.gps]);
  return joinBytes([first.header(offset), ...pieces]);
};
