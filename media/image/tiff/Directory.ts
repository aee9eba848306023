import {bytesOfCode, joinBytes, viewOf} from '../../bytes/bytes';

export const TYPE = {short: 3, long: 4, rational: 5, bytes: 7} as const;

/** The size of one value of each type, from 1 on. */
export const TYPE_BYTES = [
  0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4, 0, 0, 8, 8, 8,
];

export interface TiffField {
  tag: number;
  type: number;
  /** In the file's byte order. */
  value: Uint8Array;
}

/** Bytes past the end count as zero. */
export const uintAt = (
  bytes: Uint8Array,
  offset: number,
  length: number,
  isLittleEndian: boolean,
) => {
  let value = 0;
  for (let i = 0; i < length; i++) {
    const at = offset + (isLittleEndian ? length - 1 - i : i);
    value = value * 256 + (bytes[at] ?? 0);
  }
  return value;
};

const roomFor = ({value}: TiffField) =>
  value.length > 4 ? value.length + (value.length % 2) : 0;

/** A TIFF directory. Its methods give new ones, and leave it as it is. */
export class Directory {
  readonly fields: ReadonlyMap<number, TiffField>;

  /** Of two fields with one tag, the first counts. */
  constructor(
    fields: TiffField[],
    readonly isLittleEndian = false,
  ) {
    this.fields = new Map(
      [...fields].reverse().map(field => [field.tag, field]),
    );
  }

  /** The values of a field of whole numbers. */
  numbers(tag: number) {
    const {type, value} = this.fields.get(tag) ?? {};
    const size = TYPE_BYTES[type ?? 0];
    return value && size
      ? Array.from({length: value.length / size}, (_, index) =>
          uintAt(value, index * size, size, this.isLittleEndian),
        )
      : [];
  }

  number(tag: number, fallback = 0) {
    return this.numbers(tag)[0] ?? fallback;
  }

  filter(isKept: (field: TiffField) => boolean) {
    const fields = [...this.fields.values()].filter(isKept);
    return new Directory(fields, this.isLittleEndian);
  }

  without(...tags: number[]) {
    return this.filter(({tag}) => !tags.includes(tag));
  }

  withField(field: TiffField) {
    return new Directory([field, ...this.fields.values()], this.isLittleEndian);
  }

  withBytes(tag: number, value: Uint8Array) {
    return this.withField({tag, type: TYPE.bytes, value});
  }

  withNumbers(tag: number, numbers: number[], type: number = TYPE.long) {
    const value = new Uint8Array(numbers.length * TYPE_BYTES[type]);
    const view = viewOf(value);
    numbers.forEach((number, index) =>
      type === TYPE.short
        ? view.setUint16(index * 2, number, this.isLittleEndian)
        : view.setUint32(index * 4, number, this.isLittleEndian),
    );
    return this.withField({tag, type, value});
  }

  withShorts(tag: number, ...numbers: number[]) {
    return this.withNumbers(tag, numbers, TYPE.short);
  }

  get sizeBytes() {
    return [...this.fields.values()].reduce(
      (sum, field) => sum + 12 + roomFor(field),
      6,
    );
  }

  /** The header of a file that has this as its first directory. */
  header(offset = 8) {
    const header = bytesOfCode(this.isLittleEndian ? 'II*\0....' : 'MM\0*....');
    viewOf(header).setUint32(4, offset, this.isLittleEndian);
    return header;
  }

  /** The directory and its values, to be written at `offset`. */
  toBytes(offset: number, next = 0) {
    const {isLittleEndian} = this;
    const fields = [...this.fields.values()].sort((a, b) => a.tag - b.tag);
    const bytes = new Uint8Array(this.sizeBytes);
    const view = viewOf(bytes);
    let free = 6 + 12 * fields.length;
    view.setUint16(0, fields.length, isLittleEndian);
    view.setUint32(free - 4, next, isLittleEndian);
    fields.forEach((field, index) => {
      const {tag, type, value} = field;
      const at = 2 + 12 * index;
      view.setUint16(at, tag, isLittleEndian);
      view.setUint16(at + 2, type, isLittleEndian);
      view.setUint32(at + 4, value.length / TYPE_BYTES[type], isLittleEndian);
      if (value.length > 4) {
        view.setUint32(at + 8, offset + free, isLittleEndian);
      }
      bytes.set(value, value.length > 4 ? free : at + 8);
      free += roomFor(field);
    });
    return bytes;
  }

  /** A file with only this directory. */
  toFile() {
    return joinBytes([this.header(), this.toBytes(8)]);
  }
}
