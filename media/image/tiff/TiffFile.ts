import {codeAt} from '../../bytes/bytes';
import type {ByteRange, ByteSource} from '../../bytes/ByteSource';
import {damaged} from '../failures';
import {MAX_BLOCK_BYTES} from '../ImageStructure';
import {Directory, TYPE_BYTES, uintAt, type TiffField} from './Directory';
import {LARGE_TAGS} from './tags';

const MAX_FIELDS = 1000;
const MAX_ORDINARY_VALUE_BYTES = 64 * 1024;

const OFFSET_BYTES: Record<string, number | undefined> = {
  'II*\0': 4,
  'MM\0*': 4,
  'II+\0': 8,
  'MM\0+': 8,
};

export const isTiff = (head: Uint8Array) => codeAt(head, 0) in OFFSET_BYTES;

/** Reads the directories of a TIFF or BigTIFF file. */
export class TiffFile {
  readonly isLittleEndian: boolean;
  readonly firstOffset: number;
  /** Where the long values that were read so far stand. */
  readonly tagRanges: ByteRange[] = [];
  private readBytes = 0;

  private constructor(
    private readonly source: ByteSource,
    header: Uint8Array,
    private readonly offsetBytes: number,
  ) {
    this.isLittleEndian = header[0] === 0x49;
    this.firstOffset = this.uint(header, offsetBytes);
  }

  static async open(source: ByteSource) {
    const header = await source.read(0, 16);
    const offsetBytes = OFFSET_BYTES[codeAt(header, 0)];
    return offsetBytes ? new TiffFile(source, header, offsetBytes) : undefined;
  }

  /** A directory's entries, unparsed, and the offset of the next directory. */
  async readTable(offset: number) {
    const countBytes = this.offsetBytes === 8 ? 8 : 2;
    const entryBytes = 4 + 2 * this.offsetBytes;
    const header = await this.read(offset, countBytes);
    const count = this.uint(header, 0, countBytes);
    if (offset < 8 || count === 0 || count > MAX_FIELDS) {
      return undefined;
    }
    const table = await this.read(
      offset + countBytes,
      count * entryBytes + this.offsetBytes,
    );
    return {
      entries: Array.from({length: table.length / entryBytes}, (_, index) =>
        table.subarray(index * entryBytes, (index + 1) * entryBytes),
      ),
      next: this.uint(table, count * entryBytes),
    };
  }

  async readDirectory(offset = 0) {
    const table = await this.readTable(offset);
    const fields: TiffField[] = [];
    for (const entry of table?.entries ?? []) {
      fields.push(await this.readField(entry));
    }
    return table && new Directory(fields, this.isLittleEndian);
  }

  /** A value that is damaged or too large comes back empty. */
  private async readField(entry: Uint8Array): Promise<TiffField> {
    const tag = this.uint(entry, 0, 2);
    const type = this.uint(entry, 2, 2);
    const length = this.uint(entry, 4) * (TYPE_BYTES[type] ?? 0);
    const slot = entry.subarray(4 + this.offsetBytes);
    if (length <= slot.length) {
      return {tag, type, value: slot.subarray(0, length)};
    }
    const offset = this.uint(slot, 0);
    const isReadable =
      offset + length <= this.source.sizeBytes &&
      length <=
        (LARGE_TAGS.has(tag) ? MAX_BLOCK_BYTES : MAX_ORDINARY_VALUE_BYTES);
    const value = isReadable
      ? await this.read(offset, length)
      : new Uint8Array();
    if (isReadable) {
      this.tagRanges.push({offset, length});
    }
    return {tag, type, value};
  }

  /** Directories can overlap, so a small file could ask for endless reading. */
  private read(offset: number, length: number) {
    this.readBytes += length;
    if (this.readBytes > 2 * this.source.sizeBytes + MAX_BLOCK_BYTES) {
      throw damaged('TIFF');
    }
    return this.source.read(offset, length);
  }

  private uint(bytes: Uint8Array, offset: number, length = this.offsetBytes) {
    return uintAt(bytes, offset, length, this.isLittleEndian);
  }
}
