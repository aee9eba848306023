import {crc32} from '@exodus/bytes/crc.js';
import {latin1toString} from '@exodus/bytes/single-byte.js';
import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {viewOf} from '../bytes/bytes';
import type {ByteSource} from '../bytes/ByteSource';
import {Failure} from '../failure';
import {PLAIN} from '../fields/notation';
import {amountText} from '../fields/units';
import {stopIfCancelled, type JobOptions} from '../job';
import type {ArchiveEntry} from '../model/documents';
import {locateDirectory} from './locateDirectory';
import {messages} from './messages';
import {DIRECTORY_HEADER, isRecordAt, uint64At} from './zipRecords';

const MAX_ENTRIES = 1e6;
const MAX_DIRECTORY_BYTES = 128e6;

/** Longer than any one header, and short enough to keep the screen alive. */
const CHUNK_BYTES = 256 * 1024;

const ENCRYPTED_FLAG = 0x0001;
const UTF8_FLAG = 0x0800;
const IN_ZIP64_FIELD = 0xffffffff;
const EXTRA = {zip64: 0x0001, unicodePath: 0x7075, aes: 0x9901};

const METHODS: Record<number, string | undefined> = {
  0: 'Stored',
  1: 'Shrink',
  6: 'Implode',
  8: 'Deflate',
  9: 'Deflate64',
  12: 'BZip2',
  14: 'LZMA',
  93: 'Zstandard',
  95: 'XZ',
  98: 'PPMd',
};

const methodName = (code: number) => METHODS[code] ?? `Method ${code}`;

const applyZip64 = (entry: ArchiveEntry, field: DataView) => {
  let at = 0;
  for (const key of ['sizeBytes', 'compressedBytes', 'offset'] as const) {
    if (entry[key] === IN_ZIP64_FIELD && at + 8 <= field.byteLength) {
      entry[key] = uint64At(field, at);
      at += 8;
    }
  }
};

/** Mends the entry from its extra fields, and gives a Unicode name if any. */
const applyExtras = (
  entry: ArchiveEntry,
  extras: Uint8Array,
  rawName: Uint8Array,
) => {
  let unicodeName: string | undefined;
  for (let at = 0, end = 0; at + 4 <= extras.length; at = end) {
    const id = extras[at] | (extras[at + 1] << 8);
    end = at + 4 + (extras[at + 2] | (extras[at + 3] << 8));
    if (id !== EXTRA.zip64 && id !== EXTRA.aes && id !== EXTRA.unicodePath) {
      continue;
    }
    const field = extras.subarray(at + 4, end);
    const view = viewOf(field);
    if (id === EXTRA.zip64) {
      applyZip64(entry, view);
    } else if (id === EXTRA.aes && field.length >= 7) {
      entry.method = methodName(view.getUint16(5, true));
    } else if (field.length > 5 && view.getUint32(1, true) === crc32(rawName)) {
      // The sum shows that no tool has renamed the entry since.
      unicodeName = utf8toStringLoose(field.subarray(5));
    }
  }
  return unicodeName;
};

interface Directory {
  /** Folders too. */
  entries: ArchiveEntry[];
  /** The names that are neither ASCII nor marked as Unicode. */
  rawNames: Map<ArchiveEntry, Uint8Array>;
}

/** Adds the chunk's whole headers, and gives the number of bytes they take. */
const addHeaders = ({entries, rawNames}: Directory, chunk: Uint8Array) => {
  const view = viewOf(chunk);
  const characters = latin1toString(chunk);
  let at = 0;
  while (isRecordAt(view, at, DIRECTORY_HEADER)) {
    const nameAt = at + DIRECTORY_HEADER.length;
    const extrasAt = nameAt + view.getUint16(at + 28, true);
    const commentAt = extrasAt + view.getUint16(at + 30, true);
    const next = commentAt + view.getUint16(at + 32, true);
    if (next > chunk.length) {
      break;
    }
    const flags = view.getUint16(at + 8, true);
    const entry: ArchiveEntry = {
      name: characters.slice(nameAt, extrasAt),
      compressedBytes: view.getUint32(at + 20, true),
      sizeBytes: view.getUint32(at + 24, true),
      method: methodName(view.getUint16(at + 10, true)),
      offset: view.getUint32(at + 42, true),
    };
    if (flags & ENCRYPTED_FLAG) {
      entry.encrypted = true;
    }
    const rawName = chunk.subarray(nameAt, extrasAt);
    const extras = chunk.subarray(extrasAt, commentAt);
    const unicodeName = applyExtras(entry, extras, rawName);
    if (unicodeName !== undefined) {
      entry.name = unicodeName;
    } else if (/[\x80-\xff]/.test(entry.name)) {
      if (flags & UTF8_FLAG) {
        entry.name = utf8toStringLoose(rawName);
      } else {
        rawNames.set(entry, rawName);
      }
    }
    entries.push(entry);
    at = next;
  }
  return at;
};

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
