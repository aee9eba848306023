import fc from 'fast-check';

/** A quick, repeatable run. FUZZ_RUNS and FUZZ_SEED make it a long, new one. */
export const FUZZ = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 200),
};

/** Copies of a good file with some bytes overwritten, and at times cut short. */
export const damagedCopiesOf = (good: Uint8Array) => {
  const position = fc.nat(good.length - 1);
  const byte = fc.oneof(fc.constantFrom(0, 1, 0x7f, 0x80, 0xff), fc.nat(255));
  const run = fc.tuple(position, byte, fc.constantFrom(1, 1, 2, 4));
  return fc
    .tuple(fc.array(run, {maxLength: 8}), fc.option(position, {freq: 2}))
    .map(([runs, length]) => {
      const copy = Uint8Array.from(good);
      runs.forEach(([at, value, count]) => copy.fill(value, at, at + count));
      return copy.slice(0, length ?? copy.length);
    });
};
