/** Reads bit fields, the highest bit first. Past the end it throws a `RangeError`. */
export class Bits {
  private position = 0;

  constructor(private readonly bytes: Uint8Array) {}

  skip(count: number) {
    this.position += count;
    if (this.position > 8 * this.bytes.length) {
      throw new RangeError('The header ends too early');
    }
    return this;
  }

  read(count: number) {
    let at = this.position;
    let value = 0;
    for (this.skip(count); at < this.position; at++) {
      value = 2 * value + ((this.bytes[at >> 3] >> (7 - (at & 7))) & 1);
    }
    return value;
  }

  flag() {
    return this.read(1) === 1;
  }

  /** Skips a flag, and the field that it announces. */
  skipOptional(count: number) {
    return this.skip(this.flag() ? count : 0);
  }

  /** An unsigned Exp-Golomb code. */
  golomb() {
    let zeros = 0;
    while (!this.flag()) {
      zeros++;
    }
    return 2 ** zeros - 1 + this.read(zeros);
  }

  skipGolombs(count: number) {
    for (let i = 0; i < count; i++) {
      this.golomb();
    }
    return this;
  }
}
