import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {
  BAR_WIDTH,
  clipOfBars,
  clipOfCodes,
  grayBars,
  TAGS,
} from '../../test/fixtures/codes';
import {ffmpeg, scratchFolder} from '../../test/support/fixture';
import {openClip, probe, rgbaAt, upTo} from '../../test/support/frames';
import {exposureKey} from '../color/falseColor';
import {Cancelled} from '../failure';
import {uriOfPath} from '../fileUri';
import type {View} from './PictureReader';

const barColors = async (id: string, view?: View) => {
  const {picture} = await probe.frameAt(id, 0, view);
  return upTo(picture.width / BAR_WIDTH).map(bar =>
    rgbaAt(picture, (bar + 0.5) * BAR_WIDTH, 4).slice(0, 3),
  );
};

const FULL_8_BIT = {format: 'yuv420p', tags: TAGS.full};

test('untagged HD is taken for BT.709, and says so', async () => {
  const greenAndRed = [
    [133, 63, 52],
    [51, 109, 212],
  ];
  const id = await openClip(
    clipOfBars(greenAndRed, {format: 'yuv420p', tags: TAGS.none, height: 720}),
  );
  expect(await barColors(id)).toEqual([
    [0, 191, 0],
    [191, 0, 1],
  ]);
  const {color} = await probe.videoFacts(id);
  expect(color).toMatchObject({
    matrix: 'bt709',
    assumed: expect.arrayContaining(['matrix']),
  });
});

test('full range keeps its codes', async () => {
  const lumas = [0, 16, 128, 235, 255];
  const id = await openClip(
    clipOfBars(
      lumas.map(luma => [luma, 128, 128]),
      FULL_8_BIT,
    ),
  );
  expect(await barColors(id)).toEqual(lumas.map(luma => [luma, luma, luma]));
});

describe('a picture whose every pixel differs', () => {
  const gradient = () =>
    clipOfCodes((x, y) => [2 * x + 20 * y, 128, 128], {
      ...FULL_8_BIT,
      width: 9,
      height: 5,
    });
  const lumasOf = async (id: string, view?: View) => {
    const {picture} = await probe.frameAt(id, 0, view);
    return upTo(picture.height).map(y =>
      upTo(picture.width).map(x => rgbaAt(picture, x, y)[0]),
    );
  };

  test('is cropped 1:1, shrunk by area and never enlarged', async () => {
    const id = await openClip(gradient());
    const crop = {x: 7, y: 3, width: 50, height: 50};
    expect(await lumasOf(id, {crop, size: {width: 99, height: 99}})).toEqual([
      [74, 76],
      [94, 96],
    ]);
    expect(await lumasOf(id, {size: {width: 3, height: 1}})).toEqual([
      [42, 48, 54],
    ]);
  });

  test('is shown upright in all eight orientations', async () => {
    const path = gradient();
    const turned = (rows: number[][]) =>
      rows[0].map((_, x) => rows.map(row => row[x]).reverse());
    const stored = await lumasOf(await openClip(path));
    for (const isMirrored of [false, true]) {
      let expected = stored.map(row => (isMirrored ? [...row].reverse() : row));
      for (const rotation of [0, 90, 180, 270]) {
        expect(
          await lumasOf(await openClip(path, {rotation, isMirrored})),
        ).toEqual(expected);
        expected = turned(expected);
      }
    }
  });
});

test('chroma turns with its luma, at an odd size too', async () => {
  const codesAt = (x: number, y: number) => [
    500,
    400 + (x >> 1),
    600 + (y >> 1),
  ];
  const id = await openClip(clipOfCodes(codesAt, {width: 71, height: 5}), {
    rotation: 90,
  });
  for (const [x, y] of [
    [0, 0],
    [1, 69],
    [2, 70],
    [3, 33],
  ]) {
    expect((await probe.pixelAt(id, 0, {x, y})).ycbcr).toEqual(
      codesAt(y, 4 - x),
    );
  }
});

test('pixel aspect and rotation give the shape as shown', async () => {
  const path = clipOfBars(grayBars(64, 64));
  const pixelAspect = {num: 2, den: 1};
  for (const [rotation, displayAspect] of [
    [0, 2],
    [90, 0.5],
  ]) {
    expect(
      await probe.videoFacts(await openClip(path, {pixelAspect, rotation})),
    ).toMatchObject({displayAspect, size: {width: 32, height: 32}});
  }
});

test('a pixel gives its codes, with illegal colours unclipped', async () => {
  const id = await openClip(
    clipOfBars([
      [250, 409, 960],
      [1019, 512, 512],
    ]),
  );
  expect(await probe.pixelAt(id, 0, {x: 3, y: 3})).toMatchObject({
    ycbcr: [250, 409, 960],
    rgb: [1023, 0, -1],
    nits: undefined,
  });
  expect((await probe.pixelAt(id, 0, {x: 999, y: -5})).rgb).toEqual([
    1115, 1115, 1115,
  ]);
});

test.each([
  ['pq', {509: 99.91, 573: 203.7, 723: 1004.19, 855: 4014.72, 940: 10000}],
  ['hlg', {502: 50.7, 721: 203.15, 940: 1000}],
] as const)('%s codes land on their nits', async (tags, nitsByCode) => {
  const id = await openClip(
    clipOfBars(grayBars(...Object.keys(nitsByCode).map(Number)), {
      tags: TAGS[tags],
    }),
  );
  for (const [bar, nits] of Object.values(nitsByCode).entries()) {
    const reading = await probe.pixelAt(id, 0, {x: bar * BAR_WIDTH, y: 0});
    expect(reading.nits).toBeCloseTo(nits, 1);
  }
});

test('tone mapping shows the same light alike in PQ and HLG, and keeps highlights apart', async () => {
  const graysOf = async (tags: string, ...lumas: number[]) => {
    const colors = await barColors(
      await openClip(clipOfBars(grayBars(...lumas), {tags})),
    );
    colors.forEach(([r, g, b]) => expect([g, b]).toEqual([r, r]));
    return colors.map(([gray]) => gray);
  };
  // 50.7 nits is a quarter of reference white, which is 137 in sRGB.
  expect(await graysOf(TAGS.hlg, 64, 502, 721, 940)).toEqual([
    0, 137, 225, 249,
  ]);
  expect(await graysOf(TAGS.pq, 64, 451, 573, 723, 855)).toEqual([
    0, 137, 225, 249, 254,
  ]);
});

test('false colour paints the bands of its key, and the rest in grey', async () => {
  const percents = [0, 3, 41, 65, 96, 100, 20];
  const id = await openClip(
    clipOfBars(grayBars(...percents.map(percent => 64 + 8.76 * percent))),
  );
  const painted = (await barColors(id, {falseColor: true})).map(
    rgb => `#${Buffer.from(rgb).toString('hex')}`,
  );
  expect(painted).toEqual([
    ...exposureKey('bt709').bands.map(({color}) => color),
    '#262626',
  ]);
});

test('Dolby Vision profile 5 is drawn in grey, and gives no readings', async () => {
  const dolbyVision = {profile: 5, level: 6, compatibilityId: 0};
  const id = await openClip(clipOfBars([[500, 300, 800]]), {dolbyVision});
  const [[r, g, b]] = await barColors(id, {falseColor: true});
  expect([g, b]).toEqual([r, r]);
  const uri = uriOfPath(join(scratchFolder(), 'still.png'));
  await expect(probe.scopeSample(id, 0)).rejects.toThrow('is not Y′CbCr');
  await expect(probe.pixelAt(id, 0, {x: 0, y: 0})).rejects.toThrow(
    'is not Y′CbCr',
  );
  await expect(probe.captureStill(id, 0, uri)).rejects.toThrow('is not Y′CbCr');
});

test('a picture past the size limit is refused', async () => {
  const path = join(scratchFolder(), 'vast.mov');
  const movie = ffmpeg`-f lavfi -i color=s=16x16:d=0.04 -c:v rawvideo -pix_fmt uyvy422 -movflags empty_moov -f mov -`;
  const sampleEntry = movie.indexOf('2vuy');
  movie.writeUInt16BE(30000, sampleEntry + 28);
  movie.writeUInt16BE(30000, sampleEntry + 30);
  writeFileSync(path, movie);
  await expect(probe.frameAt(await openClip(path), 0)).rejects.toThrow(
    'past the limit of 268 megapixels',
  );
});

describe('the audio overview', () => {
  const twoLevels = (codec: string, seconds = 4) => {
    const path = join(scratchFolder(), 'tone.mka');
    ffmpeg`-f lavfi -i aevalsrc='0|if(lt(t,3),0.25,0.75)*cos(2*PI*1000*t)':s=8000:d=${seconds} -c:a ${codec} ${path}`;
    return openClip(path);
  };

  test.each(['pcm_u8', 'pcm_s24le', 'pcm_f32le', 'alac'])(
    'follows the loudest channel of %s',
    async codec => {
      const {peaks, durationMs} = await probe.audioOverview(
        await twoLevels(codec),
        {peakCount: 10},
      );
      expect(durationMs).toBeCloseTo(4000, 0);
      expect(Array.from(peaks, peak => peak.toFixed(2))).toEqual(
        upTo(10).map(i => (i < 7 ? '0.25' : '0.75')),
      );
    },
  );

  test('can be cancelled', async () => {
    const controller = new AbortController();
    const reading = probe.audioOverview(await twoLevels('alac'), {
      signal: controller.signal,
    });
    controller.abort();
    await expect(reading).rejects.toBeInstanceOf(Cancelled);
  });
});
