import fc from 'fast-check';
import {PRIVATE_PHOTOS} from '../../test/fixtures/photos';
import {
  bytes,
  iccProfile,
  tiffOf,
  u32,
} from '../../test/fixtures/photos/blocks';
import {box, heifOf, hevcItem, role} from '../../test/fixtures/photos/heic';
import {
  exifSegment,
  INK_JPEG,
  jpegWith,
  plainJpeg,
} from '../../test/fixtures/photos/jpeg';
import {rgbSamples, tiffPage} from '../../test/fixtures/photos/lossless';
import {
  moving,
  quadrants,
  SHOWN_CORNERS,
} from '../../test/fixtures/photos/pictures';
import {core} from '../../test/support/core';
import {damagedCopiesOf, FUZZ} from '../../test/support/damage';
import {ffmpeg} from '../../test/support/fixture';
import {cornersOf, drawn, pixelOf, stored} from '../../test/support/photos';
import {withOpenFile} from '../core/Core';
import {Cancelled, Failure} from '../failure';
import {decodeImage} from './decodeImage';

const expectNear = (pixel: number[], expected: number[]) =>
  expected.forEach((value, index) =>
    expect(Math.abs(pixel[index] - value)).toBeLessThanOrEqual(2),
  );

test.each(['JPEG', 'PNG', 'WebP', 'TIFF', 'HEIC'])(
  '%s is shown upright in all eight orientations',
  async format => {
    const pictures = await Promise.all(
      SHOWN_CORNERS.map((_, index) => drawn(PRIVATE_PHOTOS[format](index + 1))),
    );
    expect(pictures.map(cornersOf)).toEqual(SHOWN_CORNERS);
  },
);

test.each([
  ['AVIF', () => quadrants('avif', '-pix_fmt yuv420p')],
  ['GIF', () => quadrants('gif')],
  [
    'a JPEG with damaged EXIF',
    () => jpegWith(exifSegment(bytes('MM\0*\xff\xff'))),
  ],
  [
    'a TIFF in tiles',
    () => {
      const {length} = rgbSamples();
      const tiles = {
        256: 120,
        322: 64,
        323: 48,
        324: {longs: [8, 8]},
        325: {longs: [length, length]},
      };
      return tiffOf([tiffPage(length, tiles)], rgbSamples());
    },
  ],
])('shows %s', async (_, photo) => {
  expect(cornersOf(await drawn(photo()))).toBe('RGBW');
});

test('an animated WebP shows its first frame', async () => {
  const {data} = await drawn(
    moving('webp', '-c:v libwebp_anim -lossless 1 -pix_fmt bgra'),
  );
  const first = stored(
    moving('webp', '-frames:v 1 -c:v libwebp -lossless 1 -pix_fmt bgra'),
  );
  expect(data.equals(first.data)).toBe(true);
});

test('a cut-off JPEG is shown as far as it goes', async () => {
  expect(cornersOf(await drawn(plainJpeg().subarray(0, -30)))).toMatch(/^RG/);
});

test('inks become RGB', async () => {
  expectNear(pixelOf(await drawn(INK_JPEG), 4, 4), [200, 40, 40, 255]);
});

test('16-bit inks of a TIFF become RGB', async () => {
  const fields = {
    256: 1,
    257: 1,
    258: {shorts: [16, 16, 16, 16]},
    262: 5,
    277: 4,
  };
  const inks = bytes([0, 0, 204, 204, 204, 204, 55, 55]);
  const photo = tiffOf([tiffPage(8, fields)], inks);
  expectNear(pixelOf(await drawn(photo), 0, 0), [200, 40, 40, 255]);
});

test('the JPEG in an RGB TIFF holds RGB, whatever its channels are called', async () => {
  const jpeg = ffmpeg`-f lavfi -i nullsrc=s=64x48,format=yuvj444p,lutyuv=200:100:50
    -frames:v 1 -q:v 1 -vf setsar=0 -flags bitexact -f mjpeg -`;
  const photo = tiffOf([tiffPage(jpeg.length, {259: 7})], jpeg);
  expectNear(pixelOf(await drawn(photo), 9, 9), [200, 100, 50]);
});

test('an ICC profile is applied', async () => {
  const photo = tiffOf(
    [tiffPage(3, {256: 1, 257: 1, 34675: iccProfile()})],
    bytes([200, 100, 50]),
  );
  // Gamma 2.2, the published P3 to BT.709 matrix, then the sRGB curve.
  expectNear(pixelOf(await drawn(photo), 0, 0), [216, 93, 25]);
});

test('HEIC’s crop and alpha picture are applied', async () => {
  const rightHalf = box('clap', u32(32, 1, 64, 1, 16, 1, 0, 1));
  const alpha = hevcItem(
    ['auxl', 1],
    rightHalf,
    role('urn:mpeg:hevc:2015:auxid:1'),
  );
  const picture = await drawn(heifOf([hevcItem(undefined, rightHalf), alpha]));
  expect([picture.width, cornersOf(picture)]).toEqual([32, 'GGWW']);
  // The luma of green in BT.601.
  expectNear(pixelOf(picture, 16, 8).slice(3), [145]);
});

test.each([
  [{256: 30000, 257: 30000}, '268 megapixels'],
  [{258: 4, 262: 1, 266: 2, 277: 1}, 'reversed bit order'],
  [{262: 3, 277: 2}, 'palette with alpha'],
  [{259: 50000}, 'stored as TIFF (Zstandard)'],
])(
  'a picture that can’t be decoded is refused by name (%#)',
  async (fields, reason) => {
    await expect(
      drawn(tiffOf([tiffPage(8, fields)], Buffer.alloc(8))),
    ).rejects.toThrow(reason);
  },
);

test('decoding can be cancelled', () =>
  withOpenFile(core.openBytes(PRIVATE_PHOTOS.HEIC()), async file => {
    const controller = new AbortController();
    const decoding = decodeImage(file, {signal: controller.signal});
    controller.abort();
    await expect(decoding).rejects.toThrow(Cancelled);
  }));

test.each(Object.keys(PRIVATE_PHOTOS))(
  'a damaged %s is drawn or refused in words',
  format =>
    fc.assert(
      fc.asyncProperty(damagedCopiesOf(PRIVATE_PHOTOS[format]()), photo =>
        withOpenFile(core.openBytes(photo), async file =>
          (await decodeImage(file)).pixelAt({x: 1e6, y: 1e6}),
        ).then(
          () => true,
          error => error instanceof Failure || Promise.reject(error),
        ),
      ),
      FUZZ,
    ),
);
