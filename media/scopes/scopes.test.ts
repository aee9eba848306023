import {
  BAR_WIDTH,
  clipOfBars,
  clipOfCodes,
  grayBars,
  TAGS,
} from '../../test/fixtures/codes';
import {openClip, probe, upTo} from '../../test/support/frames';
import type {Picture} from '../model/picture';
import {levelGraticule, vectorGraticule} from './graticules';
import type {ScopeOptions} from './Scopes';

const scopesOf = async (path: string, options?: ScopeOptions) =>
  probe.scopeSample(await openClip(path), 0, options);

/** The middles of a trace's beam, from 0 to 1 from its top left. */
const litPoints = (trace?: Picture) => {
  const {width, height, rgba} = trace as Picture;
  const bytes = new Uint8Array(rgba);
  const alphaAt = (pixel: number) => bytes[4 * pixel + 3] ?? 0;
  return upTo(width * height)
    .filter(
      pixel =>
        alphaAt(pixel) > 0 &&
        [-width, -1, 1, width].every(
          step => alphaAt(pixel + step) <= alphaAt(pixel),
        ),
    )
    .map(pixel => ({
      x: ((pixel % width) + 0.5) / width,
      y: (Math.floor(pixel / width) + 0.5) / height,
    }));
};

const distinct = (values: number[]) =>
  [...new Set(values)].sort((a, b) => a - b);

const litLevels = (waveform?: Picture, from = 0, to = 1) =>
  distinct(
    litPoints(waveform)
      .filter(({x}) => x > from && x < to)
      .map(({y}) => 1 - y),
  );

test('75% and 100% colour bars land on their targets', async () => {
  const bars = [
    [674, 176, 543],
    [581, 589, 176],
    [534, 253, 207],
    [251, 771, 817],
    [204, 435, 848],
    [111, 848, 481],
    [877, 64, 553],
    [754, 615, 64],
    [691, 167, 105],
    [313, 857, 919],
    [250, 409, 960],
    [127, 960, 471],
  ];
  const {traces, scale} = await scopesOf(clipOfBars(bars));
  const targets = vectorGraticule(scale).targets.map(({x, y}) => ({x, y}));
  expect(new Set(litPoints(traces.vectorscope))).toEqual(new Set(targets));
});

test.each([
  ['smpte170m', 108.6],
  ['bt709', 102.9],
  ['bt2020nc', 105.6],
])('the red target of %s lies at %d°, and skin at 123°', (matrix, degrees) => {
  const {center, targets, skinTone} = vectorGraticule({
    matrix,
    bitDepth: 10,
    range: 'limited',
    transfer: 'bt709',
  });
  const angleOf = ({x, y} = center) =>
    (Math.atan2(center.y - y, x - center.x) * 180) / Math.PI;
  expect(
    angleOf(targets.find(({name, percent}) => name === 'R' && percent === 100)),
  ).toBeCloseTo(degrees, 0);
  expect(angleOf(skinTone)).toBeCloseTo(123, 0);
});

test('illegal levels are drawn and counted', async () => {
  const lumas = [4, 40, 64, 283, 502, 940, 980, 1019];
  const {traces, summary, scale} = await scopesOf(
    clipOfBars(grayBars(...lumas)),
  );
  const levels = litLevels(traces.waveform);
  expect(levels).toHaveLength(8);
  expect(levelGraticule(scale).legalRange).toEqual({
    from: levels[2],
    to: levels[5],
  });
  expect(distinct(litPoints(traces.histogram).map(({x}) => x))).toEqual(levels);
  expect(summary).toMatchObject({
    minLuma: {code: 4},
    maxLuma: {code: 1019},
    averageLuma: {code: 479},
    belowLegalPercent: 25,
    aboveLegalPercent: 25,
    clippedPercent: 75,
  });
});

test('no level is illegal in full range', async () => {
  const bars = [0, 16, 235, 255].map(luma => [luma, 128, 128]);
  const {summary, scale} = await scopesOf(
    clipOfBars(bars, {format: 'yuv420p', tags: TAGS.full}),
  );
  expect(summary).toMatchObject({
    minLuma: {percent: 0},
    maxLuma: {percent: 100},
    belowLegalPercent: 0,
    aboveLegalPercent: 0,
    clippedPercent: 50,
  });
  expect(levelGraticule(scale).legalRange).toBeUndefined();
});

test('PQ codes land on the marks of their nits', async () => {
  const {traces, scale, summary} = await scopesOf(
    clipOfBars(grayBars(509, 573, 723, 855, 940), {tags: TAGS.pq}),
  );
  const {unit, marks} = levelGraticule(scale);
  const nits = litLevels(traces.waveform).map(
    level => marks.find(({position}) => position === level)?.value,
  );
  expect([unit, ...nits]).toEqual(['nits', 100, 203, 1000, 4000, 10000]);
  expect(summary.minLuma.nits).toBeCloseTo(99.91, 1);
});

test('the parade shows red, green and blue in thirds', async () => {
  const yellow = [168, 44, 136];
  const {traces, scale} = await scopesOf(
    clipOfBars([yellow], {format: 'yuv420p'}),
    {channels: 'rgb'},
  );
  const [black, , , threeQuarters] = levelGraticule(scale).marks;
  expect(
    upTo(3).map(third =>
      litLevels(traces.waveform, third / 3, (third + 1) / 3),
    ),
  ).toEqual(
    [threeQuarters, threeQuarters, black].map(({position}) => [position]),
  );
});

test('one stray pixel in a very wide picture is seen', async () => {
  const codesAt = (x: number, y: number) => [
    x === 7679 && y === 5 ? 1000 : 300,
    512,
    512,
  ];
  const {traces, summary} = await scopesOf(
    clipOfCodes(codesAt, {width: 7680, height: 8}),
  );
  expect(litLevels(traces.waveform, 0, 0.99)).toHaveLength(1);
  expect(litLevels(traces.waveform, 0.99)).toHaveLength(2);
  expect(summary.aboveLegalPercent).toBe(100 / (7680 * 8));
});

test('the waveform’s columns are those of the picture as shown', async () => {
  const path = clipOfCodes((_, y) => [y < BAR_WIDTH ? 940 : 64, 512, 512]);
  const {traces, scale} = await probe.scopeSample(
    await openClip(path, {rotation: 90}),
    0,
  );
  const {from, to} = levelGraticule(scale).legalRange ?? {};
  expect([
    litLevels(traces.waveform, 0, 0.5),
    litLevels(traces.waveform, 0.5),
  ]).toEqual([[from], [to]]);
});

test('a flat colour makes a dot and a line three cells wide', async () => {
  const {traces} = await scopesOf(
    clipOfCodes(() => [500, 400, 600], {height: 64}),
  );
  const litCount = (trace?: Picture) =>
    new Uint32Array((trace as Picture).rgba).filter(Boolean).length;
  expect([traces.vectorscope, traces.waveform].map(litCount)).toEqual([
    3 * 3,
    3 * 64,
  ]);
});

test('intensity brightens a trace', async () => {
  const id = await openClip(clipOfCodes((_, y) => [64 + 20 * y, 512, 512]));
  const [dim, usual, bright] = await Promise.all(
    [0, 0.5, 1].map(async intensity => {
      const {traces} = await probe.scopeSample(id, 0, {intensity});
      return new Uint8Array((traces.waveform as Picture).rgba).reduce(
        (sum, byte) => sum + byte,
      );
    }),
  );
  expect(dim).toBeLessThan(usual);
  expect(usual).toBeLessThan(bright);
});
