import fc from 'fast-check';
import {FUZZ} from '../../test/support/damage';
import {cadenceOf, frameRunsOf} from './frameRate';
import type {PacketTable} from './packets';

const MS = {num: 1, den: 1000};
const timesOf = (count: number, at: (i: number) => number) =>
  Float64Array.from({length: count}, (_, i) => Math.round(at(i)));

test('finds every usual rate on every usual clock', () => {
  const rates = [
    [24000, 1001],
    [24, 1],
    [25, 1],
    [30000, 1001],
    [30, 1],
    [50, 1],
    [60000, 1001],
    [120, 1],
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...rates),
      fc.constantFrom(600, 1000, 12800, 90000, 1e7),
      fc.nat(1e5),
      ([num, den], clock, first) => {
        const times = timesOf(600, i => ((first + i) * den * clock) / num);
        expect(cadenceOf([times], {num: 1, den: clock})).toMatchObject({
          isConstant: true,
          exactRate: {num, den},
        });
      },
    ),
    FUZZ,
  );
});

test.each([25, 1000])(
  'notices one dropped frame on a clock of %d Hz',
  clock => {
    const times = timesOf(100, i => ((i < 60 ? i : i + 1) * clock) / 25);
    expect(cadenceOf([times], {num: 1, den: clock})).toMatchObject({
      isConstant: false,
      minRate: 12.5,
      firstChange: (59 * clock) / 25,
    });
  },
);

test('notices 23.976 joined to 24, whose gaps are the same', () => {
  const times = timesOf(2000, i => (i * 1000 + Math.min(i, 1000)) / 24);
  expect(cadenceOf([times], MS)?.isConstant).toBe(false);
});

test('takes the stated rate where a short clip fits two', () => {
  const times = timesOf(5, i => (i * 1001) / 24);
  for (const stated of [
    {num: 24, den: 1},
    {num: 24000, den: 1001},
  ]) {
    expect(cadenceOf([times], MS, [stated])?.exactRate).toEqual(stated);
  }
});

test('reads 2:3 pulldown as film', () => {
  const times = timesOf(100, i => Math.floor(2.5 * i) * 1501.5);
  expect(cadenceOf([times], {num: 1, den: 90000})?.exactRate).toEqual({
    num: 24000,
    den: 1001,
  });
});

test.each([
  [
    [0, 160, 80, 40, 120],
    [0, 40, 80, 120, 160],
  ],
  [
    [0, 160, 80, 40, 120, 320, 240],
    [0, 40, 80, 120, 160],
  ],
])('sorts %j, up to the frames that a cut left out', (pts, expected) => {
  const table = {
    pts: Float64Array.from(pts),
    flags: new Uint8Array(pts.length),
  };
  expect([...frameRunsOf(table as PacketTable, 'pts')[0]]).toEqual(expected);
});
