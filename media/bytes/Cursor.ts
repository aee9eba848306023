import {CoreFailure} from '../core/CoreFailure';
import {codeAt} from './bytes';

/** Reads big-endian fields in turn, and fails rather than read past the end. */
export class Cursor {
  constructor(
    private readonly source: Uint8Array,
    private position = 0,
  ) {}

  get remaining() {
    return this.source.length - this.position;
  }

  bytes(length = this.remaining) {
    if (length < 0 || length > this.remaining) {
      throw new CoreFailure('invalid', 'a record ends too early');
    }
    return this.source.subarray(this.position, (this.position += length));
  }

  uint(length: number) {
    return this.bytes(length).reduce((value, byte) => value * 256 + byte, 0);
  }

  code() {
    return codeAt(this.bytes(4), 0);
  }

  /** The bytes up to the next zero, which is passed over. */
  terminated() {
    const end = this.source.indexOf(0, this.position);
    return end < 0
      ? this.bytes()
      : this.bytes(end + 1 - this.position).subarray(0, -1);
  }

  /** Every item must read something, so that a false count fails at once. */
  list<Item>(count: number, readItem: () => Item) {
    const items: Item[] = [];
    while (items.length < count) {
      items.push(readItem());
    }
    return items;
  }
}

/** The reverse of `Cursor.uint`, for each of the values. */
export const bigEndian = (length: number, ...values: number[]) =>
  Uint8Array.from({length: length * values.length}, (_, index) =>
    Math.floor(
      values[Math.floor(index / length)] /
        256 ** (length - 1 - (index % length)),
    ),
  );
