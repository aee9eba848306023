import type {Size} from '../../media/model/picture';

const rounded = (value: number) => Math.round(value * 10) / 10;

/**
 * At most one value a column. A column keeps the extreme of those that fall in
 * it, so that a spike of one frame is still seen in a two-hour chart.
 */
export const columnsOf = (
  values: ArrayLike<number>,
  columns: number,
  extreme: (a: number, b: number) => number,
) => {
  const count = Math.min(values.length, Math.max(Math.floor(columns), 1));
  const kept: number[] = [];
  for (let i = 0; i < values.length; i++) {
    const column = Math.floor((i * count) / values.length);
    kept[column] = extreme(kept[column] ?? values[i], values[i]);
  }
  return kept;
};

/** An SVG path of equal steps, from heights between 0 and 1. */
export const stepsPath = (heights: number[], {width, height}: Size) =>
  heights
    .map((level, i) => {
      const y = rounded(height * (1 - level));
      const x = rounded(((i + 1) * width) / heights.length);
      return i === 0 ? `M0 ${y}H${x}` : `V${y}H${x}`;
    })
    .join('');

/** Round values from 0 up to the first one that is not below `highest`. */
export const roundTicks = (highest: number) => {
  if (!(highest > 0)) {
    return [0, 1];
  }
  const unit = 10 ** Math.floor(Math.log10(highest / 4));
  const step = ([1, 2, 5].find(n => highest / (n * unit) <= 4) ?? 10) * unit;
  return Array.from(
    {length: Math.ceil(highest / step) + 1},
    (_, i) => i * step,
  );
};
