import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {inspectPath} from '../../desktop/printEach';
import * as clips from '../../test/fixtures/awkwardClips';
import {clipOfCodes, TAGS, type ClipOptions} from '../../test/fixtures/codes';
import {
  numberedMp4,
  numberedWebm,
  numberShown,
} from '../../test/fixtures/numbered';
import {core} from '../../test/support/core';
import {ffmpeg, scratchFolder} from '../../test/support/fixture';
import {rgbaAt, upTo} from '../../test/support/frames';
import {Cancelled} from '../failure';
import {PLAIN} from '../fields/notation';
import {uriOfPath} from '../fileUri';
import type {Picture} from '../model/picture';
import type {Comparison} from './Comparison';
import {fieldDifferences} from './fieldDifferences';
import {openComparison} from './openComparison';

const opened: Comparison[] = [];
afterEach(() => Promise.all(opened.splice(0).map(({close}) => close())));

const compare = async (...paths: string[]) => {
  const [a, b] = await Promise.all(
    paths.map(async path => ({
      uri: uriOfPath(path),
      report: await inspectPath(core, path),
    })),
  );
  opened.unshift(openComparison(core, a, b));
  return opened[0];
};

const grays = (
  lumaAt: (x: number, y: number, frame: number) => number,
  options?: ClipOptions,
) =>
  clipOfCodes(
    (...at) => [lumaAt(...at), ...(options?.format ? [512, 512] : [128, 128])],
    {format: 'yuv420p', ...options},
  );

const made = (name: string, source: string, ...options: string[]) => {
  const path = join(scratchFolder(), name);
  ffmpeg`-f lavfi -i ${source} ${options} ${path}`;
  return path;
};

const cautionsOf = async ({facts}: Comparison) =>
  (await facts()).cautions.map(({id}) => id.split('.')[1]);

describe('scores', () => {
  test('PSNR is that of a known difference, with the edges counted', async () => {
    const size = {width: 70, height: 34, frames: 2};
    const {pairAt, scoreVideos} = await compare(
      grays(x => 50 + x, size),
      grays(
        (x, y, frame) => 50 + x + (frame ? 3 : x === 69 && y === 33 ? 40 : 0),
        size,
      ),
    );
    const errors = [40 ** 2 / (70 * 34), 3 ** 2];
    const psnrOf = (error: number) => 10 * Math.log10(255 ** 2 / error);
    expect((await pairAt(0, {withScore: true})).score?.psnr).toBeCloseTo(
      psnrOf(errors[0]),
      4,
    );
    const {psnr, series} = await scoreVideos();
    expect(series.psnr[1]).toBeCloseTo(psnrOf(errors[1]), 4);
    expect(psnr).toBeCloseTo(psnrOf((errors[0] + errors[1]) / 2), 4);
  });

  test.each(['yuv420p', 'yuv420p10le'])(
    'agree with FFmpeg’s in %s',
    async format => {
      const [a, b] = ['null', 'gblur=0.7,noise=alls=9'].map(filter =>
        made(
          'clip.mkv',
          `testsrc2=s=322x182:d=0.04,${filter},format=${format}`,
          '-c:v',
          'ffv1',
        ),
      );
      const theirs = String(
        ffmpeg`-cpuflags 0 -i ${a} -i ${b} -lavfi [0][1]psnr[x];[x][1]ssim,metadata=print:file=- -f null -`,
      );
      const figure = (name: string) =>
        Number(theirs.split(`${name}=`)[1].split('\n')[0]);
      expect(await (await compare(a, b)).scoreVideos()).toMatchObject({
        psnr: expect.closeTo(figure('psnr.y'), 3),
        ssim: expect.closeTo(figure('ssim.Y'), 4),
      });
    },
  );

  test('the same picture at another depth or range is identical', async () => {
    const a = grays(x => (x % 2 ? 16 : 235));
    const deeper = await compare(
      a,
      grays(x => (x % 2 ? 64 : 940), {format: 'yuv422p10le'}),
    );
    const full = await compare(
      a,
      grays(x => (x % 2 ? 0 : 255), {tags: TAGS.full}),
    );
    for (const {scoreVideos} of [deeper, full]) {
      expect(await scoreVideos()).toMatchObject({
        psnr: Infinity,
        ssim: 1,
        changes: [],
      });
    }
    expect(await cautionsOf(deeper)).toEqual([]);
    expect(await cautionsOf(full)).toEqual(['range']);
  });

  test('another transfer brings a caution', async () => {
    const comparison = await compare(
      grays(() => 99, {tags: TAGS.pq}),
      grays(() => 99, {tags: TAGS.hlg}),
    );
    expect((await comparison.facts()).cautions.join()).toMatch(
      /^The transfers differ \(PQ.* and HLG/,
    );
  });

  test('a small title stands out from compression, and so does a shorter end', async () => {
    const source = 'testsrc2=s=320x180:d=2,noise=alls=8:allf=t';
    const title = "drawbox=200:20:24:16:black:fill:enable='between(n,10,14)'";
    const {scoreVideos} = await compare(
      made('a.mp4', source, '-crf', '18'),
      made('b.mp4', `${source},${title},trim=end_frame=45`, '-crf', '28'),
    );
    expect(await scoreVideos()).toMatchObject({
      comparedFrames: 45,
      changes: [
        {
          first: 10,
          last: 14,
          startMs: 400,
          startTimecode: '00:00:00:10',
          lowestPsnr: expect.any(Number),
        },
        {first: 45, last: 49, lowestPsnr: undefined},
      ],
    });
  });

  test('an offset lines up a trimmed copy, either way', async () => {
    const whole = await compare(clips.editList(), clips.plain());
    expect(await whole.scoreVideos({offsetFrames: 10})).toMatchObject({
      psnr: Infinity,
      comparedFrames: 50,
    });
    const trimmed = await compare(clips.lateVideo(), clips.editList());
    expect(await trimmed.scoreVideos({offsetFrames: -10})).toMatchObject({
      psnr: Infinity,
      changes: [{first: 0, last: 9}],
    });
    await expect(whole.scoreVideos({offsetFrames: 60})).rejects.toThrow(
      'no moment in common',
    );
  });

  test('scoring can be cancelled, and the comparison goes on', async () => {
    const {scoreVideos, pairAt} = await compare(numberedMp4(), numberedMp4());
    const controller = new AbortController();
    const scoring = scoreVideos({signal: controller.signal});
    controller.abort();
    await expect(scoring).rejects.toBeInstanceOf(Cancelled);
    expect((await pairAt(80, {withScore: true})).score?.psnr).toBe(Infinity);
  });
});

describe('pairs', () => {
  test('match by time at different rates and lengths', async () => {
    const {pairAt} = await compare(numberedMp4(), numberedWebm());
    for (const index of [0, 5, 199, 4, 77, 76]) {
      const {pictures, isOutsideB} = await pairAt(40 * index + 39, {
        layers: ['a', 'b'],
      });
      const numbers = [pictures.a, pictures.b].map(picture =>
        numberShown(picture as Picture),
      );
      expect([...numbers, isOutsideB]).toEqual([
        index,
        Math.floor((index * 30) / 25),
        false,
      ]);
    }
    expect(await pairAt(9000, {withScore: true})).toMatchObject({
      isOutsideB: true,
      score: undefined,
      stamps: {b: {index: 239}},
    });
  });

  test('B is fitted into A undistorted, at any zoom', async () => {
    const {facts, pairAt} = await compare(
      grays(() => 235),
      grays(x => (x < 4 ? 235 : 126), {width: 8, height: 8}),
    );
    const {place, scalingNotice} = await facts();
    expect(place).toEqual({x: 16, y: 0, width: 32, height: 32});
    expect(String(scalingNotice)).toContain(
      'B (8 × 8) is scaled to fit A (64 × 32)',
    );
    const {b} = (await pairAt(0, {layers: ['b']})).pictures;
    expect([15, 16, 47, 48].map(x => rgbaAt(b, x, 9)[0])).toEqual([
      0, 255, 128, 0,
    ]);
    const crop = {x: 46, y: 3, width: 4, height: 2};
    const zoomed = (await pairAt(0, {layers: ['b', 'difference'], crop}))
      .pictures;
    expect(upTo(4).map(x => rgbaAt(zoomed.b, x, 1)[0])).toEqual([
      128, 128, 0, 0,
    ]);
    expect(upTo(4).map(x => rgbaAt(zoomed.difference, x, 1)[0])).toEqual([
      127, 127, 0, 0,
    ]);
  });

  test('a shrunken difference keeps one changed pixel, times the gain', async () => {
    const full = {tags: TAGS.full};
    const {pairAt} = await compare(
      grays(() => 99, full),
      grays((x, y) => (x === 63 && y === 31 ? 97 : 99), full),
    );
    const {pictures} = await pairAt(0, {
      layers: ['difference'],
      gain: 16,
      size: {width: 7, height: 3},
    });
    expect(rgbaAt(pictures.difference, 6, 2)).toEqual([32, 32, 32, 255]);
    expect(rgbaAt(pictures.difference, 5, 2)).toEqual([0, 0, 0, 255]);
  });

  test('two photos are scored too', async () => {
    const [a, b] = ['0x646464', '0x696969'].map(color =>
      made('photo.png', `color=${color}:32x24:d=0.04,format=rgb24`),
    );
    const {score, stamps} = await (
      await compare(a, b)
    ).pairAt(0, {withScore: true});
    expect(score?.psnr).toBeCloseTo(20 * Math.log10(255 / 5), 4);
    expect(stamps).toEqual({});
  });

  test('a refusal names the file at fault', async () => {
    const photo = made('poster.png', 'color=s=8x8:d=0.04');
    await expect(compare(photo, clips.plain())).rejects.toThrow(
      'plain.mp4 is a video and poster.png is a photo',
    );
    const broken = join(scratchFolder(), 'broken.mp4');
    writeFileSync(broken, Buffer.alloc(99));
    await expect(compare(clips.plain(), broken)).rejects.toThrow(
      'Can’t read broken.mp4',
    );
  });
});

test('only the fields that differ are listed', async () => {
  const [a, b] = await Promise.all(
    [clips.plain(), numberedMp4()].map(path => inspectPath(core, path)),
  );
  const differences = fieldDifferences({a, b}, PLAIN);
  const valuesOf = (wanted: string) =>
    differences
      .filter(({key}) => key === wanted)
      .map(each => [each.a?.value, each.b?.value]);
  expect(valuesOf('durationMs')).toEqual([[2400, 10000]]);
  expect(valuesOf('audioCodec')).toEqual([[undefined, 'aac']]);
  expect(valuesOf('codec')).toEqual([]);
  expect(fieldDifferences({a, b: a}, PLAIN)).toEqual([]);
});
