/**
 * At most one value a column. A column keeps the extreme of those that fall in
 * it, so that a spike of one frame is still seen in a two-hour chart.
 */
export const columnsOf = (
  values: ArrayLike<number>,
  columnOf: (index: number) => number,
  extreme: (a: number, b: number) => number,
) => {
  const kept: {column: number; value: number}[] = [];
  for (let i = 0; i < values.length; i++) {
    const column = columnOf(i);
    const last = kept[kept.length - 1];
    if (last?.column === column) {
      last.value = extreme(last.value, values[i]);
    } else {
      kept.push({column, value: values[i]});
    }
  }
  return kept;
};

/** An SVG path that holds each value until the next, with a gap for NaN. */
export const stepsPath = (
  columns: ReturnType<typeof columnsOf>,
  yOf: (value: number) => number,
  width: number,
) =>
  columns
    .map(({column, value}, i) => {
      const start = Number.isNaN(columns[i - 1]?.value ?? NaN)
        ? `M${column} `
        : 'V';
      const end = columns[i + 1]?.column ?? width;
      return Number.isNaN(value) ? '' : `${start}${yOf(value)}H${end}`;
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
