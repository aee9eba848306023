import {PRIVATE_PHOTOS} from '../../test/fixtures/photos';
import {
  bytes,
  exifOf,
  spliced,
  tiffOf,
  u32,
} from '../../test/fixtures/photos/blocks';
import {privateHeic} from '../../test/fixtures/photos/heic';
import {
  exifSegment,
  INK_JPEG,
  privateJpeg,
} from '../../test/fixtures/photos/jpeg';
import {
  chunk,
  plainWebp,
  pngWith,
  privatePng,
  privateWebp,
  rgbSamples,
  riffChunk,
  tiffPage,
} from '../../test/fixtures/photos/lossless';
import {moving, SHOWN_CORNERS} from '../../test/fixtures/photos/pictures';
import {
  cornersOf,
  drawn,
  pixelOf,
  samplesOf,
  stored,
  stripBytes,
} from '../../test/support/photos';

const inEachOrientation = (photo: (orientation: number) => Buffer) =>
  Promise.all(SHOWN_CORNERS.map((_, index) => stripBytes(photo(index + 1))));

test.each(['JPEG', 'PNG', 'WebP', 'TIFF'])(
  'each orientation of a %s is applied with no loss',
  async format => {
    const results = await inEachOrientation(PRIVATE_PHOTOS[format]);
    expect(results.map(({copy}) => cornersOf(stored(copy)))).toEqual(
      SHOWN_CORNERS,
    );
    expect(results.map(({treatment}) => treatment)).toEqual([
      'copied',
      ...Array(7).fill('turned'),
    ]);
  },
);

test('a JPEG of an odd size is never cropped, and compressed again only where it must be', async () => {
  const results = await inEachOrientation(orientation =>
    privateJpeg(orientation, '50x32'),
  );
  const pictures = results.map(({copy}) => stored(copy));
  expect(pictures.map(cornersOf)).toEqual(SHOWN_CORNERS);
  expect(pictures.map(({width, height}) => width * height)).toEqual(
    Array(8).fill(50 * 32),
  );
  const recompressed = results.flatMap(({treatment}, index) =>
    treatment === 'recompressed' ? index + 1 : [],
  );
  expect(recompressed).toEqual([2, 3, 7, 8]);
});

test('compressing again keeps the quality', async () => {
  const tablesOf = (jpeg: Buffer) =>
    jpeg.subarray(jpeg.indexOf('ffdb', 'hex'), jpeg.indexOf('ffc0', 'hex'));
  const {copy} = await stripBytes(privateJpeg(3, '50x32'));
  const again = await stripBytes(spliced(copy, 2, exifSegment(exifOf(3))));
  expect(again.treatment).toBe('recompressed');
  expect(tablesOf(again.copy)).toEqual(tablesOf(copy));
});

test('a turned CMYK JPEG keeps its colours', async () => {
  const {copy} = await stripBytes(spliced(INK_JPEG, 2, exifSegment(exifOf(6))));
  expect(pixelOf(stored(copy), 4, 4)).toEqual(pixelOf(stored(INK_JPEG), 4, 4));
});

test('HEIC keeps its own rotation, and its pixels as they are', async () => {
  const results = await inEachOrientation(privateHeic);
  const pictures = await Promise.all(results.map(({copy}) => drawn(copy)));
  expect(pictures.map(cornersOf)).toEqual(SHOWN_CORNERS);
  expect(results[5].treatment).toBe('copied');
  expect(results[5].after.needed).toContain('rotation');
});

test.each([
  ['16-bit PNG', privatePng, 'png', '-frames:v 1 -pix_fmt rgba64be'],
  ['indexed PNG', privatePng, 'png', '-frames:v 1 -pix_fmt pal8'],
  ['1-bit PNG', privatePng, 'png', '-frames:v 1 -pix_fmt monob'],
  ['animated PNG', privatePng, 'apng', '-pix_fmt rgb24'],
  [
    'detailed WebP',
    privateWebp,
    'webp',
    '-frames:v 1 -c:v libwebp -lossless 1 -pix_fmt bgra',
  ],
])(
  'a turned %s has exactly the samples that ffmpeg turns',
  async (_, tagged, extension, options) => {
    const plain = moving(extension, options);
    const {copy} = await stripBytes(tagged(6, plain));
    const format = `format=${options.includes('64') ? 'rgba64be' : 'rgba'}`;
    expect(samplesOf(copy, format)).toBe(
      samplesOf(plain, `${format},transpose=clock`),
    );
  },
);

test('a turned PNG’s print resolution turns with it', async () => {
  const photo = pngWith(privatePng(6), chunk('pHYs', u32(100, 200), [1]));
  expect(
    (await stripBytes(photo)).copy.includes(chunk('pHYs', u32(200, 100), [1])),
  ).toBe(true);
});

test('a WebP frame that would land on an odd pixel is padded', async () => {
  const frame = riffChunk(
    'ANMF',
    [0, 0, 0, 0, 0, 0, 63, 0, 0, 47, 0, 0, 99, 0, 0, 2],
    plainWebp().subarray(12),
  );
  const header = riffChunk('VP8X', [0x12, 0, 0, 0, 64, 0, 0, 47, 0, 0]);
  const plain = riffChunk(
    'RIFF',
    'WEBP',
    header,
    riffChunk('ANIM', Buffer.alloc(6)),
    frame,
    frame,
  );
  const {copy, after} = await stripBytes(privateWebp(2, plain));
  const picture = await drawn(copy);
  expect([0, 1, 64].map(x => pixelOf(picture, x, 0))).toEqual([
    [0, 0, 0, 0],
    [0, 255, 0, 255],
    [255, 0, 0, 255],
  ]);
  expect(after.image.frameCount).toBe(2);
});

test('each page of a TIFF is turned its own way, and a preview is not a page', async () => {
  const page = (fields = {}) => tiffPage(rgbSamples().length, fields);
  const {copy, before, after} = await stripBytes(
    tiffOf([page(), page({254: 1}), page({274: 8})], rgbSamples()),
  );
  expect(after.image.pageCount).toBe(2);
  expect(before.surplus.map(({kind}) => kind)).toContain('thumbnail');
  const next = 10 + 12 * copy.readUInt16BE(8);
  const fromSecondPage = bytes(
    'MM\0*',
    copy.subarray(next, next + 4),
    copy.subarray(8),
  );
  expect([copy, fromSecondPage].map(tiff => cornersOf(stored(tiff)))).toEqual([
    'RGBW',
    'GWRB',
  ]);
});
