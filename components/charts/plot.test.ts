import {columnsOf, roundTicks, stepsPath} from './plot';

test('a spike of one frame survives in a crowded column', () => {
  const values = new Float32Array(180_000).fill(1);
  values[123_456] = 9;
  const columns = columnsOf(values, i => Math.floor(i / 600), Math.max);
  expect(columns).toHaveLength(300);
  expect(columns.filter(({value}) => value > 1)).toEqual([
    {column: 205, value: 9},
  ]);
});

test('a frame with no value leaves a gap', () => {
  const columns = columnsOf([1, 2, NaN, 3], i => i * 10, Math.min);
  expect(stepsPath(columns, value => value, 40)).toBe('M0 1H10V2H20M30 3H40');
});

test.each([
  [8.3e6, [0, 5e6, 10e6]],
  [400, [0, 100, 200, 300, 400]],
  [31, [0, 10, 20, 30, 40]],
  [0, [0, 1]],
])('the ticks for %d are round and reach it', (highest, ticks) => {
  expect(roundTicks(highest)).toEqual(ticks);
});
