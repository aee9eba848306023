import {crc32} from '@exodus/bytes/crc.js';
import {latin1fromString, latin1toString} from '@exodus/bytes/single-byte.js';
import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {viewOf} from '../bytes/bytes';
import type {ArchiveEntry} from '../model/documents';
import {DIRECTORY_HEADER, isRecordAt, uint64At} from './zipRecords';

const ENCRYPTED_FLAG = 0x0001;
const UTF8_FLAG = 0x0800;
const IN_ZIP64_FIELD = 0xffffffff;
const ZIP64_KEYS = ['sizeBytes', 'compressedBytes', 'offset'] as const;
const NOT_ASCII = /[\x80-\xff]/;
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

export interface Directory {
  /** Folders too. */
  entries: ArchiveEntry[];
  /** The names that are neither ASCII nor marked as Unicode. */
  rawNames: Map<ArchiveEntry, Uint8Array>;
}

/** Adds the chunk's whole headers, and gives the number of bytes they take. */
export const addHeaders = (
  {entries, rawNames}: Directory,
  chunk: Uint8Array,
) => {
  const view = viewOf(chunk);

  const applyZip64 = (entry: ArchiveEntry, from: number, end: number) => {
    let at = from;
    for (const key of ZIP64_KEYS) {
      if (entry[key] === IN_ZIP64_FIELD && at + 8 <= end) {
        entry[key] = uint64At(view, at);
        at += 8;
      }
    }
  };

  /** Mends the entry from its extra fields, and gives a Unicode name if any. */
  const applyExtras = (entry: ArchiveEntry, from: number, to: number) => {
    let unicodeName: Uint8Array | undefined;
    for (let at = from + 4, end = 0; at <= to; at = end + 4) {
      const id = view.getUint16(at - 4, true);
      end = Math.min(to, at + view.getUint16(at - 2, true));
      if (id === EXTRA.zip64) {
        applyZip64(entry, at, end);
      } else if (id === EXTRA.aes && at + 7 <= end) {
        entry.method = methodName(view.getUint16(at + 5, true));
      } else if (id === EXTRA.unicodePath && at + 5 < end) {
        // The sum shows that no tool has renamed the entry since.
        const isCurrent =
          view.getUint32(at + 1, true) === crc32(latin1fromString(entry.name));
        unicodeName = isCurrent ? chunk.subarray(at + 5, end) : undefined;
      }
    }
    return unicodeName;
  };

  const addEntry = (at: number, extrasAt: number, commentAt: number) => {
    const nameAt = at + DIRECTORY_HEADER.length;
    const flags = view.getUint16(at + 8, true);
    const entry: ArchiveEntry = {
      name: latin1toString(chunk.subarray(nameAt, extrasAt)),
      compressedBytes: view.getUint32(at + 20, true),
      sizeBytes: view.getUint32(at + 24, true),
      method: methodName(view.getUint16(at + 10, true)),
      offset: view.getUint32(at + 42, true),
    };
    if (flags & ENCRYPTED_FLAG) {
      entry.encrypted = true;
    }
    const unicodeName = applyExtras(entry, extrasAt, commentAt);
    if (unicodeName || NOT_ASCII.test(entry.name)) {
      const bytes = unicodeName ?? chunk.subarray(nameAt, extrasAt);
      if (unicodeName || flags & UTF8_FLAG) {
        entry.name = utf8toStringLoose(bytes);
      } else {
        rawNames.set(entry, bytes);
      }
    }
    entries.push(entry);
  };

  let used = 0;
  while (isRecordAt(view, used, DIRECTORY_HEADER)) {
    const extrasAt =
      used + DIRECTORY_HEADER.length + view.getUint16(used + 28, true);
    const commentAt = extrasAt + view.getUint16(used + 30, true);
    const next = commentAt + view.getUint16(used + 32, true);
    if (next > chunk.length) {
      break;
    }
    addEntry(used, extrasAt, commentAt);
    used = next;
  }
  return used;
};
