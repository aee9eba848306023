import {readFileSync, writeFileSync} from 'node:fs';
import {
  faultyMaster,
  generated,
  oneAfterAnother,
  pattern,
  thirtyFpsClip,
} from '../../test/fixtures/measuring';
import {fixture} from '../../test/support/fixture';
import {measuredOf} from '../../test/support/measured';

/** Two frames of 200×100 whose codes are these expressions. */
const codes = (format: string, y: unknown, cb: unknown, cr = cb) =>
  `nullsrc=s=200x100:r=25:d=0.08,format=${format},geq=lum='${y}':cb='${cb}':cr='${cr}'`;
const grey8 = (y: unknown) => codes('yuv420p', y, 128);
const grey10 = (y: unknown) => codes('yuv422p10le', y, 512);

const lossless = (scenes: string[], tags = '') =>
  generated(
    'codes.mkv',
    [oneAfterAnother(scenes, 'v')],
    `-c:v ffv1 -colorspace bt709 -color_range tv ${tags}`,
  );

describe('EBU R 103', () => {
  const percentOf = async (source: string, tags?: string) =>
    (await measuredOf(lossless([source], tags), {measurements: ['levels']}))
      .illegalLevelsPercent;

  test.each([
    ['8-bit 4', grey8(4), 100],
    ['8-bit 5', grey8(5), 0],
    ['8-bit 246', grey8(246), 0],
    ['8-bit 247', grey8(247), 100],
    ['10-bit 19', grey10(19), 100],
    ['10-bit 20', grey10(20), 0],
    ['10-bit 984', grey10(984), 0],
    ['10-bit 985', grey10(985), 100],
    ['100% red', codes('yuv420p', 63, 102, 240), 0],
    [
      'legal Y′CbCr that is not legal R′G′B′',
      codes('yuv420p', 200, 128, 240),
      100,
    ],
    // The filter leaves 235 + 20 × 4/16 = 240, and 235 + 20 × 2/4 = 245.
    ['one column of overshoot', grey8('if(eq(X,50),255,235)'), 0],
    ['one row of overshoot', grey8('if(eq(Y,50),255,235)'), 0],
    // At its edges 235 + 20 × 10/16 = 247.5, so all 20 of 200 columns count.
    ['a band of overshoot', grey8('if(between(X,50,69),255,235)'), 10],
  ])('%s', async (_, source, percent) => {
    expect(await percentOf(source)).toBe(percent);
  });

  test('filters each field of an interlaced picture alone', async () => {
    const oneHotField = grey8('if(mod(Y,2),255,200)');
    expect(await percentOf(oneHotField)).toBe(0);
    expect(
      await percentOf(`${oneHotField},setfield=tff`, '-field_order tt'),
    ).toBe(50);
  });

  test('gives the time of the worst frame', async () => {
    const path = lossless([grey8(100), grey8(250), grey8(100)]);
    expect((await measuredOf(path)).illegalLevelsAtMs).toBe(80);
  });
});

describe('light', () => {
  test('MaxCLL is the brightest pixel, and MaxFALL the brightest frame', async () => {
    // PQ codes 723 and 573 are 1004.19 and 203.70 nits.
    const scenes = [grey10('if(lt(X,20),723,64)'), grey10(573)];
    const tags =
      '-colorspace bt2020nc -color_primaries bt2020 -color_trc smpte2084';
    const measured = await measuredOf(lossless(scenes, tags));
    expect(measured).toMatchObject({
      maxCLL: 1004,
      maxCLLAtMs: 0,
      maxFALL: 204,
      maxFALLAtMs: 80,
    });
    expect(measured.lightOverTime?.slice(1, 3)).toEqual([
      {timeMs: 40, peakNits: 1004, averageNits: 100.4},
      {timeMs: 80, peakNits: 203.7, averageNits: 203.7},
    ]);
  });

  test.each(['yuv420p10le', 'yuv444p10le'])(
    'HLG in %s has the light of a 1000-nit display',
    async format => {
      // BT.2408's reference white, 25% grey, and full red: 1000 × 0.2627 ** 0.2.
      const scenes = [
        codes(format, 721, 512),
        codes(format, 283, 512),
        codes(format, 295, 387, 960),
      ];
      const tags =
        '-colorspace bt2020nc -color_primaries bt2020 -color_trc arib-std-b67';
      const {lightOverTime = []} = await measuredOf(lossless(scenes, tags));
      [203.15, 1000 * (0.25 ** 2 / 3) ** 1.2, 765.4].forEach((nits, scene) => {
        const {peakNits, averageNits} = lightOverTime[2 * scene];
        expect(peakNits / nits).toBeCloseTo(1, 2.6);
        expect(averageNits).toBe(peakNits);
      });
    },
  );

  test('SDR has none', async () => {
    const request = {measurements: ['light']} as const;
    const {maxCLL, notes} = await measuredOf(thirtyFpsClip(), request);
    expect(maxCLL).toBeUndefined();
    expect(String(notes?.light)).toMatch('Only PQ and HLG');
  });
});

describe('stretches', () => {
  test('black and frozen ones are found to the frame', async () => {
    expect(await measuredOf(faultyMaster())).toMatchObject({
      blackStretches: [{startMs: 1000, endMs: 2200}],
      frozenStretches: [
        {startMs: 1000, endMs: 2200},
        {startMs: 3200, endMs: 5200},
      ],
    });
  });

  test('a clean clip has none, and no errors', async () => {
    expect(await measuredOf(thirtyFpsClip())).toMatchObject({
      blackStretches: [],
      frozenStretches: [],
      silentStretches: [],
      decodeErrors: 0,
    });
  });

  test("limited range's black is a dark grey in full range", async () => {
    const path = lossless([grey10(80), grey10(0)], '-color_range pc');
    expect(await measuredOf(path)).toMatchObject({
      blackStretches: [{startMs: 80, endMs: 160}],
      illegalLevelsPercent: 0,
    });
  });

  test("times count from the start of a transport stream's own clock", async () => {
    const scenes = [pattern(1), 'color=black:s=160x90:r=25:d=1'];
    const options = '-c:v libx264 -output_ts_offset 50000';
    const path = generated('late.ts', [oneAfterAnother(scenes, 'v')], options);
    expect((await measuredOf(path)).blackStretches).toEqual([
      {startMs: 1000, endMs: 2000},
    ]);
  });

  test('none are given when the picture changes size', async () => {
    const part = (size: string) =>
      readFileSync(generated('part.h264', [`color=black:s=${size}:d=1`]));
    const joined = fixture('resized.h264', path =>
      writeFileSync(path, Buffer.concat([part('320x180'), part('64x36')])),
    );
    const measured = await measuredOf(joined());
    expect(measured.frozenStretches).toBeUndefined();
    expect(String(measured.notes?.frozen)).toMatch('format changes');
    expect(measured.illegalLevelsPercent).toBe(0);
  });
});
