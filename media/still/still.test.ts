import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {PNG} from 'pngjs';
import {
  BAR_WIDTH,
  clipOfBars,
  clipOfCodes,
  TAGS,
} from '../../test/fixtures/codes';
import {ffmpeg, scratchFolder} from '../../test/support/fixture';
import {openClip, probe, upTo} from '../../test/support/frames';
import {Cancelled} from '../failure';
import {uriOfPath} from '../fileUri';
import type {Stream} from '../model/mediaInfo';
import {stillName} from './still';

/** Read back by another decoder, which checks every checksum. */
const stillOf = async (clip: string, claims?: Partial<Stream>) => {
  const path = join(scratchFolder(), 'still.png');
  const still = await probe.captureStill(
    await openClip(clip, claims),
    0,
    uriOfPath(path),
  );
  const file = readFileSync(path);
  const png = PNG.sync.read(file, {skipRescale: true});
  return {
    still,
    png,
    at: (x: number, y: number) =>
      upTo(4).map(channel => png.data[4 * (y * png.width + x) + channel]),
    chunk: (type: string, length: number) => [
      ...file.subarray(file.indexOf(type) + 4).subarray(0, length),
    ],
  };
};

test('a 10-bit ramp keeps its 877 greys, from 0 to 65535', async () => {
  const {still, png, at} = await stillOf(
    clipOfCodes(x => [64 + x, 512, 512], {width: 877, height: 4}),
  );
  expect(still).toMatchObject({width: 877, height: 4, bitDepth: 10});
  expect(png.depth).toBe(16);
  const errors = upTo(877).flatMap(x =>
    at(x, 3)
      .slice(0, 3)
      .map(value => Math.abs(value - (65535 * x) / 876)),
  );
  expect(Math.max(...errors)).toBeLessThan(0.52);
});

test('flat patches are within 1/65535 of BT.2020’s formulas, and are tagged', async () => {
  const bars = [
    [400, 450, 600],
    [723, 500, 505],
    [250, 700, 480],
    [600, 300, 520],
  ];
  const {at, chunk} = await stillOf(clipOfBars(bars, {tags: TAGS.pq}));
  bars.forEach(([luma, cb, cr], bar) => {
    const y = (luma - 64) / 876;
    const r = y + (1.4746 * (cr - 512)) / 896;
    const b = y + (1.8814 * (cb - 512)) / 896;
    const g = (y - 0.2627 * r - 0.0593 * b) / 0.678;
    const pixel = at((bar + 0.5) * BAR_WIDTH, 9);
    [r, g, b].forEach((signal, i) =>
      expect(Math.abs(pixel[i] - 65535 * signal)).toBeLessThan(1),
    );
  });
  expect(chunk('cICP', 4)).toEqual([9, 16, 0, 1]);
  expect(chunk('sBIT', 3)).toEqual([10, 10, 10]);
});

test.each([
  'rgb24',
  'rgba',
  'rgb48be',
  'rgba64be',
  'gray',
  'gray16be',
  'ya8',
  'pal8',
  'monob',
])('grain and flat areas in %s come back bit for bit', async format => {
  const folder = scratchFolder();
  // 16-bit RGB at this size is compressed in two strips.
  ffmpeg`-f lavfi -i testsrc2=s=301x400:alpha=200,format=rgba,noise=alls=40,pad=501:400
      -frames:v 1 -pix_fmt ${format} ${folder}/source.png`;
  ffmpeg`-i ${folder}/source.png -c copy ${folder}/clip.mov`;
  const source = PNG.sync.read(readFileSync(`${folder}/source.png`), {
    skipRescale: true,
  });
  const {png} = await stillOf(`${folder}/clip.mov`);
  const scale = format === 'monob' ? 255 : 1;
  expect(png.data).toHaveLength(source.data.length);
  expect(
    png.data.findIndex((value, i) => value !== source.data[i] * scale),
  ).toBe(-1);
});

test('a still is upright, and an anamorphic one stays as stored', async () => {
  const redAndBlue = [
    [63, 102, 240],
    [32, 240, 118],
  ];
  const {png, at} = await stillOf(
    clipOfBars(redAndBlue, {format: 'yuv420p', height: 16}),
    {rotation: 90, pixelAspect: {num: 64, den: 45}},
  );
  expect(png).toMatchObject({width: 16, height: 32, depth: 8});
  expect([at(8, 4), at(8, 28)]).toEqual([
    [255, 1, 0, 255],
    [1, 0, 255, 255],
  ]);
});

test('the fields of an interlaced frame keep their own colours', async () => {
  // Each second row of 4:2:0 chroma, which starts two rows down, is the other field's.
  const clip = clipOfCodes((_, y) => [126, 128, y % 4 < 2 ? 128 : 200], {
    format: 'yuv420p',
    tags: `${TAGS.bt709}:field_mode=tff`,
  });
  const {at} = await stillOf(clip);
  expect(upTo(8).map(y => at(9, y)[0])).toEqual(
    upTo(8).map(y => (y % 2 ? 255 : 128)),
  );
});

test('a cancelled capture leaves no file', async () => {
  const id = await openClip(clipOfBars([[64, 512, 512]]));
  const path = join(scratchFolder(), 'still.png');
  const controller = new AbortController();
  const capture = probe.captureStill(id, 0, uriOfPath(path), {
    signal: controller.signal,
  });
  controller.abort();
  await expect(capture).rejects.toBeInstanceOf(Cancelled);
  expect(existsSync(path)).toBe(false);
});

test('a still is named after its clip and timecode', () => {
  expect(stillName('Reel 1/A.mov', '01:00:00;02')).toBe(
    'Reel 1_A 01-00-00-02.png',
  );
});
