import type JSZip from 'jszip';
import {bytesOfCode, joinBytes, viewOf} from '../bytes/bytes';
import type {ByteSource} from '../bytes/ByteSource';
import {Cancelled, Failure} from '../failure';
import {PLAIN} from '../fields/notation';
import {amountText} from '../fields/units';
import {stopIfCancelled, type JobOptions} from '../job';
import type {ArchiveEntry} from '../model/documents';
import {messages} from './messages';
import {DIRECTORY_HEADER, END, isRecordAt, LOCAL_HEADER} from './zipRecords';

const NAME = 'x';
const DEFLATE = 8;

/** JSZip documents this method, but its types leave it out. */
interface Streamable extends JSZip.JSZipObject {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
}

/** `fields` are by offset. A short one leaves zeros in the next one's place. */
const recordOf = (kind: typeof END, fields: Record<number, number>) => {
  const bytes = new Uint8Array(kind.length);
  for (const [at, value] of Object.entries({0: kind.signature, ...fields})) {
    viewOf(bytes).setUint32(Number(at), value, true);
  }
  return bytes;
};

/** JSZip takes only whole archives, so it gets one that has only this entry. */
const archiveAround = (deflated: Uint8Array, sizeBytes: number) => {
  const name = bytesOfCode(NAME);
  return joinBytes([
    recordOf(LOCAL_HEADER, {26: name.length}),
    name,
    deflated,
    recordOf(DIRECTORY_HEADER, {
      10: DEFLATE,
      20: deflated.length,
      24: sizeBytes,
      28: name.length,
    }),
    name,
    recordOf(END, {
      8: 1,
      10: 1,
      12: DIRECTORY_HEADER.length + name.length,
      16: LOCAL_HEADER.length + name.length + deflated.length,
    }),
  ]);
};

/** Stops as soon as the data outgrows the size that its entry states. */
const inflate = async (
  deflated: Uint8Array,
  sizeBytes: number,
  {signal}: JobOptions,
) => {
  const {default: Zip} = await import('jszip');
  const archive = await Zip.loadAsync(archiveAround(deflated, sizeBytes));
  const stream = (archive.files[NAME] as Streamable).internalStream(
    'uint8array',
  );
  const bytes = new Uint8Array(sizeBytes);
  let filled = 0;
  return new Promise<Uint8Array>((resolve, reject) => {
    const stop = () => {
      stream.pause();
      reject(
        signal?.aborted
          ? new Cancelled()
          : new Failure(messages.entryDamaged()),
      );
    };
    stream
      .on('data', piece => {
        filled += piece.length;
        if (filled > sizeBytes || signal?.aborted) {
          stop();
        } else {
          bytes.set(piece, filled - piece.length);
        }
      })
      .on('error', stop)
      .on('end', () => (filled === sizeBytes ? resolve(bytes) : stop()))
      .resume();
  });
};

const refuseIfUnfit = (entry: ArchiveEntry, limitBytes: number) => {
  const {method, encrypted} = entry;
  const largest = Math.max(entry.sizeBytes, entry.compressedBytes);
  if (encrypted) {
    throw new Failure(messages.entryLocked());
  }
  if (method !== 'Stored' && method !== 'Deflate') {
    throw new Failure(messages.entryMethod({method}));
  }
  if (largest > limitBytes) {
    const [size, limit] = [largest, limitBytes].map(bytes =>
      amountText(bytes, 'bytes', PLAIN),
    );
    throw new Failure(messages.entryTooLarge({size, limit}));
  }
};

/** One entry's content, read by range. */
export const unpackEntry = async (
  source: ByteSource,
  entry: ArchiveEntry,
  limitBytes: number,
  options: JobOptions = {},
) => {
  refuseIfUnfit(entry, limitBytes);
  const header = viewOf(await source.read(entry.offset, LOCAL_HEADER.length));
  if (!isRecordAt(header, 0, LOCAL_HEADER)) {
    throw new Failure(messages.entryDamaged());
  }
  stopIfCancelled(options);
  const nameAndExtras = header.getUint16(26, true) + header.getUint16(28, true);
  const packed = await source.read(
    entry.offset + LOCAL_HEADER.length + nameAndExtras,
    entry.compressedBytes,
  );
  if (entry.method === 'Deflate') {
    return inflate(packed, entry.sizeBytes, options);
  }
  if (packed.length !== entry.sizeBytes) {
    throw new Failure(messages.entryDamaged());
  }
  return packed;
};
