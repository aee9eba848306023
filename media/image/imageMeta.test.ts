import fc from 'fast-check';
import {deflateSync} from 'node:zlib';
import {PRIVATE_PHOTOS} from '../../test/fixtures/photos';
import {
  bytes,
  exifOf,
  GPS_FIELDS,
  iccProfile,
  iptcRecord,
  MARK,
  POSITION,
  spliced,
  tiffOf,
  u32,
  xmpOf,
  type Fields,
} from '../../test/fixtures/photos/blocks';
import {isoGainMapItems, privateHeic} from '../../test/fixtures/photos/heic';
import {
  exifSegment,
  gainMapJpeg,
  iccSegment,
  jpegWith,
  photoshopSegment,
  plainJpeg,
  privateJpeg,
  segment,
  xmpSegment,
} from '../../test/fixtures/photos/jpeg';
import {
  chunk,
  plainPng,
  pngWith,
  privateGif,
  privatePng,
  rgbSamples,
  tiffPage,
} from '../../test/fixtures/photos/lossless';
import {core} from '../../test/support/core';
import {damagedCopiesOf, FUZZ} from '../../test/support/damage';
import {inspectBytes} from '../../test/support/photos';
import {withOpenFile} from '../core/Core';
import {Failure} from '../failure';
import {PLAIN} from '../fields/notation';
import {fieldRows} from '../fields/table';
import {readReport} from '../inspect/readReport';

const withExif = (fields: Fields) =>
  inspectBytes(jpegWith(exifSegment(tiffOf([fields]))));
const withCameraTags = async (fields: Fields) =>
  (await withExif({34665: {below: fields}})).exif;
const withGps = (fields: Fields) => withExif({34853: {below: fields}});
const withXmp = (...parts: Parameters<typeof xmpOf>) =>
  inspectBytes(jpegWith(xmpSegment(xmpOf(...parts))));

test.each(['JPEG', 'PNG', 'WebP', 'TIFF', 'HEIC'])(
  '%s gives its stored size, orientation, place and tags',
  async format => {
    expect(await inspectBytes(PRIVATE_PHOTOS[format](6))).toMatchObject({
      format,
      ...(format === 'HEIC'
        ? {width: 120, height: 60}
        : {width: 64, height: 48}),
      orientation: 6,
      bitDepth: 8,
      hasLocation: true,
      gps: POSITION,
      exif: {
        Make: 'Fjord',
        ExposureTime: '1/250 s',
        FNumber: 'f/1.8',
        ISOSpeedRatings: 200,
        MakerNote: '(12 bytes)',
      },
      xmp: {'dc:source': MARK},
      warnings: undefined,
    });
  },
);

test('the free fields tell of a location, but not where', async () => {
  const report = await withOpenFile(core.openBytes(privateJpeg(6)), file =>
    readReport(file, {id: 'a', displayName: 'a.heic'}),
  );
  const texts = (pro: boolean) =>
    fieldRows('image', {report}, PLAIN)
      .filter(({field}) => field.pro === pro)
      .map(({field, text}) => `${field.label}: ${text}`);
  expect(texts(false)).toEqual([
    'Format: JPEG',
    'Dimensions: 64 × 48',
    'Colour profile: Not stated',
    'Has a location: Yes',
    'Embedded video: Yes',
    'Content credentials: Yes',
  ]);
  expect(texts(true).slice(0, 5)).toEqual([
    'Camera: Fjord F-1',
    'Exposure: 1/250 s, f/1.8, ISO 200, 35 mm',
    'Taken: 2024-05-06 07:08:09',
    'Location: -33.5, -20.25',
    'Orientation: Turned 90° clockwise',
  ]);
});

test.each([
  [
    'a plain JPEG',
    plainJpeg,
    {
      hasLocation: false,
      hasGainMap: false,
      hasEmbeddedVideo: false,
      profile: undefined,
    },
  ],
  ['a JPEG gain map', gainMapJpeg, {hasGainMap: true, hasEmbeddedVideo: false}],
  [
    'a HEIC gain map and video',
    () => privateHeic(1, ...isoGainMapItems()),
    {hasGainMap: true, hasEmbeddedVideo: true},
  ],
  [
    'PNG text, packed or after the pixels',
    privatePng,
    {comments: {Comment: MARK, Author: MARK}},
  ],
  [
    'a GIF’s frames, comment and XMP',
    privateGif,
    {frameCount: 3, comments: {Comment: MARK}, xmp: {'dc:source': MARK}},
  ],
  [
    'an ICC profile',
    () => jpegWith(iccSegment(iccProfile())),
    {profile: 'Display P3', profileSource: 'icc'},
  ],
  [
    'PNG colour codes',
    () => pngWith(plainPng(), chunk('cICP', [9, 16, 0, 1])),
    {profile: 'BT.2100 PQ', transfer: 'smpte2084'},
  ],
  [
    'EXIF that ImageMagick stored as PNG text',
    () =>
      pngWith(
        plainPng(),
        chunk(
          'zTXt',
          'Raw profile type exif\0\0',
          deflateSync(`\nexif\n     300\n${exifOf().toString('hex')}\n`),
        ),
      ),
    {gps: POSITION},
  ],
])('finds %s', async (_, photo, expected) => {
  expect(await inspectBytes(photo())).toMatchObject(expected);
});

test('a DNG has the size of its raw data, not of its preview', async () => {
  const raw = {256: 4000, 257: 3000, 258: 14, 262: 32803};
  const preview = tiffPage(rgbSamples().length, {
    254: 1,
    330: {below: raw},
    50706: bytes([1, 4, 0, 0]),
  });
  expect(await inspectBytes(tiffOf([preview], rgbSamples()))).toMatchObject({
    format: 'DNG',
    width: 4000,
    bitDepth: 14,
    colorModel: 'raw',
  });
});

describe('a position', () => {
  test('without its hemisphere is a location, but has no coordinates', async () => {
    expect(await withGps({...GPS_FIELDS, 1: ''})).toMatchObject({
      hasLocation: true,
      gps: undefined,
    });
  });

  test.each([0, 1])('of zeros over %d means no fix', async over => {
    const zeros = {fractions: [0, over, 0, over, 0, over]};
    expect(await withGps({...GPS_FIELDS, 2: zeros, 4: zeros})).toMatchObject({
      hasLocation: false,
      gps: undefined,
    });
  });

  test('may stand only in XMP, under any prefix', async () => {
    const image = await withXmp(
      'xmlns:e="http://ns.adobe.com/exif/1.0/" e:GPSLatitude="33,30.0S" e:GPSLongitude="20,14,60W"',
    );
    expect(image).toMatchObject({hasLocation: true, gps: POSITION});
  });

  test.each(['utf8', 'latin1'] as const)(
    'may be an IPTC city, in %s',
    async encoding => {
      const image = await inspectBytes(
        jpegWith(
          photoshopSegment(iptcRecord(90, Buffer.from('Malmö', encoding))),
        ),
      );
      expect(image).toMatchObject({hasLocation: true, iptc: {City: 'Malmö'}});
    },
  );
});

test.each([
  [{33434: {fractions: [10, 4]}}, {ExposureTime: '2.5 s'}],
  [{33434: {fractions: [2, 9]}}, {ExposureTime: '1/4.5 s'}],
  [{33437: {fractions: [95, 100]}}, {FNumber: 'f/0.95'}],
  [{33437: {fractions: [0, 0]}}, {}],
  [{37380: {fractions: [2, 3]}}, {ExposureBiasValue: '+0.67 EV'}],
  [
    {37510: bytes('UNICODE\0', Buffer.from('Привет', 'utf16le'))},
    {UserComment: 'Привет'},
  ],
  [
    {37510: bytes('UNICODE\0', Buffer.from('Привет', 'utf16le').swap16())},
    {UserComment: 'Привет'},
  ],
  [{37510: Buffer.alloc(200)}, {}],
  [
    {41985: 8, 42033: '007', 60000: 5},
    {CustomRendered: 8, BodySerialNumber: '007', '0xEA60': 5},
  ],
])('EXIF values are readable (%#)', async (fields, expected) => {
  expect(await withCameraTags(fields as Fields)).toEqual(expected);
});

test('XMP lists, structures and same-named tags stay apart', async () => {
  const {xmp} = await withXmp(
    'xmlns:a="urn:a" xmlns:b="urn:b" a:Version="1" b:Version="2"',
    '<dc:subject><rdf:Bag><rdf:li>sea</rdf:li><rdf:li>sky &amp; sun</rdf:li></rdf:Bag></dc:subject>' +
      `<a:History><rdf:Seq><rdf:li a:action="saved"/></rdf:Seq></a:History><a:Data>${'A'.repeat(600)}</a:Data>`,
  );
  expect(xmp).toEqual({
    'a:Version': '1',
    'b:Version': '2',
    'dc:subject': 'sea, sky & sun',
    'a:History[1]/a:action': 'saved',
    'a:Data': '(600 bytes)',
  });
});

test('extended XMP is joined in the order of its offsets', async () => {
  const packet = xmpOf('dc:source="far"');
  const piece = (start: number, end?: number) =>
    segment(
      0xe1,
      'http://ns.adobe.com/xmp/extension/\0',
      'F'.repeat(32),
      u32(packet.length, start),
      packet.subarray(start, end),
    );
  expect((await inspectBytes(jpegWith(piece(90), piece(0, 90)))).xmp).toEqual({
    'dc:source': 'far',
  });
});

test.each([
  ['EXIF', () => jpegWith(exifSegment(bytes('rubbish')))],
  ['XMP', () => jpegWith(xmpSegment(bytes('<a><b></a>')))],
  [
    'PNG text',
    () =>
      pngWith(
        plainPng(),
        chunk('zTXt', 'Bomb\0\0', deflateSync(Buffer.alloc(40e6))),
      ),
  ],
])('%s that can’t be read gives a warning', async (_, photo) => {
  const image = await inspectBytes(photo());
  expect(image.width).toBe(64);
  expect(String(image.warnings)).toMatch('damaged or too large');
});

test('only a small part of a large photo is read', async () => {
  const photo = spliced(
    jpegWith(exifSegment(exifOf())),
    -2,
    Buffer.alloc(20e6),
  );
  let readBytes = 0;
  const {image} = await withOpenFile(core.openBytes(photo), file =>
    readReport(
      {
        ...file,
        run: () => Promise.reject(new Error('The core must not search it')),
        read: (offset, length) => {
          readBytes += length;
          return file.read(offset, length);
        },
      },
      {id: 'a', displayName: 'a'},
    ),
  );
  expect(image?.gps).toEqual(POSITION);
  expect(readBytes).toBeLessThan(200_000);
});

test.each(Object.keys(PRIVATE_PHOTOS))(
  'a damaged %s is read or refused in words',
  format =>
    fc.assert(
      fc.asyncProperty(damagedCopiesOf(PRIVATE_PHOTOS[format]()), photo =>
        inspectBytes(photo).then(
          ({width, exif}) =>
            width > 0 && !/NaN|undefined|\[object/.test(JSON.stringify(exif)),
          error => error instanceof Failure || Promise.reject(error),
        ),
      ),
      FUZZ,
    ),
);
