/** Adding 0 turns −0 into 0. */
export const roundTo = (value: number, decimals: number) =>
  Math.round(value * 10 ** decimals) / 10 ** decimals + 0;

/** What is unknown counts as 0. */
export const sumOf = (values: ArrayLike<number | undefined>) => {
  let sum = 0;
  for (let i = 0; i < values.length; i++) {
    sum += values[i] ?? 0;
  }
  return sum;
};
