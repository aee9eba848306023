import {deflateSync, inflateSync} from 'node:zlib';
import {
  bytes,
  MARK,
  spliced,
  tiffOf,
  u16,
} from '../../test/fixtures/photos/blocks';
import {
  jpegWith,
  plainJpeg,
  PROGRESSIVE_JPEG,
  segment,
} from '../../test/fixtures/photos/jpeg';
import {
  chunk,
  plainPng,
  privateWebp,
  rgbSamples,
  riffChunk,
  tiffPage,
} from '../../test/fixtures/photos/lossless';
import {moving, quadrants} from '../../test/fixtures/photos/pictures';
import {savedAs} from '../../test/fixtures/photos';
import {ffmpeg} from '../../test/support/fixture';
import {samplesOf, stripBytes} from '../../test/support/photos';

const copyOf = async (photo: Buffer) => (await stripBytes(photo)).copy;

describe('JPEG', () => {
  test('before every scan, restart marker and the end', async () => {
    const text = PROGRESSIVE_JPEG.toString('latin1');
    const photo = text
      .replace(/\xff[\xd0-\xd7\xd9\xda]/g, marker => MARK + marker)
      .replace(
        /\xff\xda/g,
        marker => segment(0xfe, MARK).toString('latin1') + marker,
      );
    expect(photo.split(MARK).length).toBeGreaterThan(24);
    expect(await copyOf(bytes(photo))).toEqual(PROGRESSIVE_JPEG);
  });

  test('after a detailed scan, whose end marker is missing', async () => {
    const plain = moving('jpg', '-frames:v 1 -qmin 1 -q:v 1');
    expect(await copyOf(bytes(plain.subarray(0, -2), MARK))).toEqual(plain);
  });

  test.each([12, 700_000])(
    '%d bytes of other scans, after one that is long enough to be read in lanes',
    async length => {
      const plain = moving(
        'jpg',
        '-frames:v 1 -vf scale=1600:1200,noise=alls=40 -q:v 2',
      );
      const scan = plain.subarray(plain.indexOf('ffda', 'hex') + 14, -2);
      expect(scan.length).toBeGreaterThan(1_100_000);
      expect(
        (
          await copyOf(spliced(plain, -2, scan.subarray(0, length), [0]))
        ).equals(plain),
      ).toBe(true);
    },
  );

  test('in tables that no scan uses', async () => {
    const quant = segment(0xdb, [3], MARK.padEnd(64));
    const replaced = segment(0xc4, [0], Buffer.alloc(15), [MARK.length], MARK);
    expect(await copyOf(jpegWith(quant, replaced))).toEqual(plainJpeg());
  });

  test('as the JFIF thumbnail', async () => {
    const jfif = (...thumbnail: Buffer[]) =>
      segment(0xe0, 'JFIF\0', [1, 2, 1], u16(300, 300), ...thumbnail);
    const copy = await copyOf(jpegWith(jfif(bytes([4, 1], MARK))));
    expect([copy.includes(MARK), copy.includes(jfif(u16(0)))]).toEqual([
      false,
      true,
    ]);
  });

  test('after a webcam’s frame, which has no Huffman tables', async () => {
    const whole = quadrants('jpg', '-huffman default');
    const at = whole.indexOf('ffc4', 'hex');
    const plain = bytes(
      whole.subarray(0, at),
      whole.subarray(at + 2 + whole.readUInt16BE(at + 2)),
    );
    expect(await copyOf(spliced(plain, -2, MARK))).toEqual(plain);
  });
});

describe('PNG', () => {
  const rowsOf = (png: Buffer) =>
    inflateSync(png.subarray(png.indexOf('IDAT') + 4));
  const withPixels = (packed: Buffer) =>
    bytes(plainPng().subarray(0, 33), chunk('IDAT', packed), chunk('IEND'));

  test.each([
    [
      'after the packed pixels',
      (rows: Buffer) => bytes(deflateSync(rows), MARK),
    ],
    [
      'packed, below the last row',
      (rows: Buffer) => deflateSync(bytes(rows, MARK)),
    ],
  ])('%s', async (_, pack) => {
    const copy = await copyOf(withPixels(pack(rowsOf(plainPng()))));
    expect(copy.includes(MARK)).toBe(false);
    expect(rowsOf(copy)).toHaveLength(48 * (1 + 64 * 3));
    expect(samplesOf(copy)).toBe(samplesOf(plainPng()));
  });
});

describe('TIFF', () => {
  test.each([
    ['lzw', 5],
    ['deflate', 8],
    ['packbits', 32773],
  ])('after the end of a %s strip', async (name, compression) => {
    const plain = quadrants(
      'tif',
      `-pix_fmt rgb24 -compression_algo ${name}`,
      '64x32',
    );
    // ffmpeg's own tags follow the strip too.
    const strip = bytes(plain.subarray(8), MARK);
    const {copy, treatment} = await stripBytes(
      tiffOf([tiffPage(strip.length, {257: 32, 259: compression})], strip),
    );
    expect([copy.includes(MARK), treatment]).toEqual([false, 'copied']);
    expect(samplesOf(copy)).toBe(samplesOf(plain));
  });

  test('in a strip that the picture has no rows for', async () => {
    const {length} = rgbSamples();
    const page = tiffPage(0, {
      273: {longs: [8, 8 + length]},
      279: {longs: [length, MARK.length]},
    });
    expect(
      (await copyOf(tiffOf([page], bytes(rgbSamples(), MARK)))).includes(MARK),
    ).toBe(false);
  });

  test('in a strip that is a JPEG', async () => {
    const strip = jpegWith(segment(0xfe, MARK));
    const copy = await copyOf(
      tiffOf([tiffPage(strip.length, {259: 7, 262: 6})], strip),
    );
    expect([copy.includes(MARK), copy.includes(plainJpeg())]).toEqual([
      false,
      true,
    ]);
  });
});

test.each([
  ['VP8L', '-lossless 1 -pix_fmt bgra'],
  ['VP8 ', '-pix_fmt yuv420p'],
])('at the end of a WebP’s %s chunk', async (type, options) => {
  const plain = moving('webp', `-frames:v 1 -c:v libwebp ${options}`);
  const copy = await copyOf(
    riffChunk(
      'RIFF',
      'WEBP',
      riffChunk(type, plain.subarray(20), MARK.repeat(9)),
    ),
  );
  expect(copy.includes('PRIV')).toBe(false);
  expect(samplesOf(copy)).toBe(samplesOf(plain));
});

test('but not in the flat alpha of a WebP, whose last bytes only seem unused', async () => {
  const plain = ffmpeg`-f lavfi -i color=s=1001x753,format=rgba,geq=r=200:g=0:b=0:a=128
    -frames:v 1 -c:v libwebp -pix_fmt yuva420p -f image2pipe -`;
  expect(await copyOf(plain)).toEqual(plain);
});

test('within a frame of an animated WebP', async () => {
  const plain = moving('webp', '-c:v libwebp_anim -lossless 1 -pix_fmt bgra');
  const last = plain.lastIndexOf('ANMF');
  const frame = riffChunk(
    'ANMF',
    plain.subarray(last + 8),
    riffChunk('prvt', MARK),
  );
  expect(
    await copyOf(privateWebp(1, bytes(plain.subarray(0, last), frame))),
  ).toEqual(plain);
});

test('in the dates and names of an animated AVIF', async () => {
  const photo = moving(
    'avif',
    `-cpu-used 8 -metadata creation_time=2024-05-06T07:08:09Z -metadata:s handler_name=${MARK} -metadata:s encoder=${MARK}`,
  );
  const {copy, before, after} = await stripBytes(photo);
  expect([photo.includes(MARK), copy.includes(MARK)]).toEqual([true, false]);
  expect(before.surplus.map(({kind}) => kind)).toContain('timestamp');
  expect(after.image.frameCount).toBe(3);
  const framesOf = (avif: Buffer) =>
    `${ffmpeg`-i ${savedAs('a.avif', avif)} -map 0 -f framemd5 -`}`;
  expect(framesOf(copy)).toBe(framesOf(photo));
});
