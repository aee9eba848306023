/** Encoders delay the first packet by less, and that counts as playing time. */
const MIN_LATE_MS = 500;

/** Where a file's clock starts, if it kept that of a longer recording; else 0. */
export const lateStartOf = (firstMs: number) =>
  Number.isFinite(firstMs) && firstMs >= MIN_LATE_MS ? firstMs : 0;

/**
 * On a late clock, some writers state the length and others the time of the
 * end. `seenMs`, the stretch in which packets were found, tells which.
 */
export const statedLengthOf = (
  statedMs: number,
  startMs: number,
  seenMs = 0,
) =>
  statedMs > startMs && seenMs < statedMs - startMs / 2
    ? statedMs - startMs
    : statedMs;
