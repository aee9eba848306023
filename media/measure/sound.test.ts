import {readFileSync, writeFileSync} from 'node:fs';
import {
  faultyMaster,
  generated,
  oneAfterAnother,
  sine,
} from '../../test/fixtures/measuring';
import {ffmpeg, fixture} from '../../test/support/fixture';
import {measuredOf} from '../../test/support/measured';

const SILENT = -Infinity;

const flac = (source: string) =>
  generated('sound.flac', [source], '-sample_fmt s32 -compression_level 0');
const wav = (source: string) =>
  generated('sound.wav', [source], '-c:a pcm_s24le');
const monos = (levels: number[], seconds = levels.map(() => 4)) =>
  generated(
    'monos.mka',
    levels.map((dB, i) => sine([dB], seconds[i])),
    '-c:a pcm_s24le',
  );
const steps = (levels: number[], seconds: number[]) =>
  flac(
    oneAfterAnother(
      levels.map((dB, i) => sine([dB, dB], seconds[i])),
      'a',
    ),
  );
const loudnessOf = (path: string, audioTracks?: number[]) =>
  measuredOf(path, {measurements: ['loudness'], audioTracks});

describe('EBU Tech 3341 and 3342', () => {
  test.each([
    ['1', [-23], [20], -23],
    ['2', [-33], [20], -33],
    ['3, the relative gate', [-36, -23, -36], [10, 60, 10], -23],
    ['4, both gates', [-72, -36, -23, -36, -72], [10, 10, 60, 10, 10], -23],
    ['5', [-26, -20, -26], [20, 20.1, 20], -23],
  ])('integrated loudness, case %s', async (_, levels, seconds, lufs) => {
    expect((await loudnessOf(steps(levels, seconds))).loudnessLufs).toBe(lufs);
  });

  test('case 6 weighs the surrounds of 5.0', async () => {
    const path = flac(sine([-28, -28, -24, -30, -30], 20, {layout: '5.0'}));
    expect((await loudnessOf(path)).loudnessLufs).toBe(-23);
  });

  test.each([
    [[-20, -30], 10, -20],
    [[-20, -15], 5, -15],
  ])('the range of %j is %d LU', async (levels, range, loudest) => {
    expect(await loudnessOf(steps(levels, [20, 20]))).toMatchObject({
      loudnessRangeLu: range,
      maxShortTermLufs: loudest,
    });
  });

  test.each([44100, 48000, 96000])(
    'finds a true peak 3 dB above the samples at %d Hz',
    async rate => {
      const tone = `aevalsrc=0.5*sin(PI*n/2+PI/4):s=${rate}:d=1:c=stereo`;
      const path = wav(`${tone},afade=d=0.05,afade=out:st=0.95:d=0.05`);
      expect((await measuredOf(path)).truePeakDbtp).toBe(-6);
    },
  );

  test('the true peak of clipped noise is that of FFmpeg’s oversampling', async () => {
    const path = wav(
      'anoisesrc=d=2:r=48000:seed=1,volume=3,asoftclip=hard,volume=0.25',
    );
    const samples = ffmpeg`-i ${path} -ar 192000 -f f32le -`;
    const peak = new Float32Array(Uint8Array.from(samples).buffer).reduce(
      (highest, sample) => Math.max(highest, Math.abs(sample)),
      0,
    );
    expect(peak).toBeGreaterThan(0.4);
    expect((await measuredOf(path)).truePeakDbtp).toBeCloseTo(
      20 * Math.log10(peak),
      1,
    );
  });
});

test.each([22050, 44100, 96000])('reads the same at %d Hz', async rate => {
  const path = wav(sine([-23, -23], 4, {rate}));
  expect((await loudnessOf(path)).loudnessLufs).toBe(-23);
});

describe('channels', () => {
  const alone = (layout: string, count: number, channel: number) => {
    const levels = Array(count)
      .fill(SILENT)
      .fill(-23, channel, channel + 1);
    return loudnessOf(wav(sine(levels, 1, {layout})));
  };

  test.each([
    ['mono', 1, 0, -26],
    ['5.1', 6, 3, undefined],
    ['5.1', 6, 4, -24.5],
    ['7.1', 8, 4, -26],
    ['7.1', 8, 6, -24.5],
  ])(
    'BS.1770 weighs %s (%d) channel %d to %s',
    async (layout, count, channel, lufs) => {
      expect((await alone(layout, count, channel)).loudnessLufs).toBe(lufs);
    },
  );

  test('two monos make a pair, and one alone says so', async () => {
    const one = await loudnessOf(faultyMaster());
    expect(one).toMatchObject({loudnessLufs: -26, audioStreams: [1]});
    expect(String(one.notes?.loudness)).toMatch('measured alone');
    expect(await loudnessOf(faultyMaster(), [1, 2])).toMatchObject({
      loudnessLufs: -23,
      audioStreams: [1, 2],
      notes: undefined,
    });
  });

  test('six monos are taken for 5.1, which is said', async () => {
    const path = monos([-28, -28, -24, -6, -30, -30]);
    const measured = await measuredOf(path, {audioTracks: [1, 2, 3, 4, 5, 6]});
    expect(measured).toMatchObject({loudnessLufs: -23, truePeakDbtp: -6});
    expect(String(measured.notes?.loudness)).toMatch('FL FR FC LFE SL SR');
  });

  test('four monos have a peak, but no loudness to trust', async () => {
    const path = monos([-28, -28, -24, -6, -30, -30]);
    const measured = await measuredOf(path, {audioTracks: [1, 2, 3, 5]});
    expect(measured.loudnessLufs).toBeUndefined();
    expect(measured.truePeakDbtp).toBe(-24);
  });

  test('a track that ends early does not end the programme', async () => {
    const {loudnessLufs} = await loudnessOf(monos([-23, -23], [5, 70]), [1, 2]);
    expect(loudnessLufs).toBeCloseTo(-26 + 10 * Math.log10(75 / 70), 1);
  });

  test('refuses a track that is not there', async () => {
    await expect(loudnessOf(faultyMaster(), [3])).rejects.toThrow(
      'There is no audio track 3',
    );
  });
});

test('silence has no loudness and no peak', async () => {
  const measured = await measuredOf(steps([SILENT], [2]));
  expect(measured).toMatchObject({
    isSilent: true,
    silentStretches: [{startMs: 0, endMs: 2000}],
  });
  expect(measured.loudnessLufs ?? measured.truePeakDbtp).toBeUndefined();
});

test('a sound shorter than one block has no loudness', async () => {
  const measured = await measuredOf(steps([-23], [0.3]));
  expect(measured.loudnessLufs ?? measured.isSilent).toBeUndefined();
  expect(measured.truePeakDbtp).toBe(-23);
});

test('finds when silences and the peak happen', async () => {
  const path = steps(
    [-30, SILENT, -30, -70, -10, -30],
    [1, 0.2, 1, 1.5, 0.1, 1],
  );
  const {silentStretches, truePeakAtMs} = await measuredOf(path);
  expect(silentStretches).toEqual([
    {startMs: expect.closeTo(2200, 0), endMs: expect.closeTo(3700, 0)},
  ]);
  expect(Math.abs(truePeakAtMs! - 3750)).toBeLessThan(100);
});

test('gives no loudness for a stream whose channels change', async () => {
  const part = (levels: number[]) =>
    readFileSync(generated('part.ac3', [sine(levels, 1)]));
  const joined = fixture('changing.ac3', path =>
    writeFileSync(path, Buffer.concat([part([-23, -23]), part([-10])])),
  );
  const {loudnessLufs, notes} = await loudnessOf(joined());
  expect(loudnessLufs).toBeUndefined();
  expect(String(notes?.loudness)).toMatch('format changes');
});
