import type {ByteSource} from '../bytes/ByteSource';
import {Failure} from '../failure';
import {PLAIN} from '../fields/notation';
import {amountText} from '../fields/units';
import {stopIfCancelled, type JobOptions} from '../job';
import type {ArchiveEntry} from '../model/documents';
import {addHeaders, type Directory} from './entryHeaders';
import {locateDirectory} from './locateDirectory';
import {messages} from './messages';

const MAX_ENTRIES = 1e6;
const MAX_DIRECTORY_BYTES = 128e6;

/** Longer than any one header, and short enough to keep the screen alive. */
const CHUNK_BYTES = 256 * 1024;

/** Lists an archive from its central directory, and reads nothing else. */
export const readDirectory = async (
  source: ByteSource,
  options: JobOptions = {},
) => {
  const {offset, length, count, comment} = await locateDirectory(source);
  if (count > MAX_ENTRIES || length > MAX_DIRECTORY_BYTES) {
    const size = amountText(MAX_DIRECTORY_BYTES, 'bytes', PLAIN);
    throw new Failure(messages.tooManyEntries({entries: MAX_ENTRIES, size}));
  }
  const directory: Directory = {entries: [], rawNames: new Map()};
  for (let done = 0; done < length;) {
    stopIfCancelled(options);
    const wanted = Math.min(CHUNK_BYTES, length - done);
    const used = addHeaders(
      directory,
      await source.read(offset + done, wanted),
    );
    if (used === 0) {
      throw new Failure(messages.damaged());
    }
    done += used;
    options.onProgress?.(done / length);
  }
  const {entries} = directory;
  // Writers that know no ZIP64 let the count wrap around.
  const isComplete = entries.length % 0x10000 === count % 0x10000;
  const liesOutside = (entry: ArchiveEntry) =>
    entry.offset + entry.compressedBytes > offset;
  if (!isComplete || entries.some(liesOutside)) {
    throw new Failure(messages.damaged());
  }
  return {...directory, comment};
};
