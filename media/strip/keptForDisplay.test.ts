import {deflateSync} from 'node:zlib';
import {
  bytes,
  GAIN_MAP_RECORD,
  GAIN_MAP_XMP,
  iccProfile,
  iccText,
  MARK,
  tiffOf,
  u16,
  u32,
  xmpOf,
} from '../../test/fixtures/photos/blocks';
import {
  box,
  heifOf,
  hevcItem,
  isoGainMapItems,
  privateHeic,
  role,
  xmpItem,
} from '../../test/fixtures/photos/heic';
import {
  exifSegment,
  gainMapJpeg,
  iccSegment,
  jpegWith,
  xmpSegment,
} from '../../test/fixtures/photos/jpeg';
import {
  chunk,
  plainPng,
  plainWebp,
  pngWith,
  rgbSamples,
  riffChunk,
  tiffPage,
} from '../../test/fixtures/photos/lossless';
import {core} from '../../test/support/core';
import {cornersOf, drawn, stored, stripBytes} from '../../test/support/photos';
import {withOpenFile} from '../core/Core';
import {readStructure} from '../image/formats';
import {lossesOf} from './losses';
import {isStockWording} from './stockWording';

const profileOf = (photo: Buffer) =>
  withOpenFile(core.openBytes(photo), async file =>
    bytes((await readStructure(file, {})).icc!),
  );

describe('a colour profile', () => {
  test.each<[string, (icc: Buffer) => Buffer]>([
    ['JPEG', icc => jpegWith(iccSegment(icc))],
    [
      'PNG',
      icc => pngWith(plainPng(), chunk('iCCP', MARK, [0, 0], deflateSync(icc))),
    ],
    [
      'WebP',
      icc =>
        riffChunk(
          'RIFF',
          'WEBP',
          riffChunk('VP8X', [32, 0, 0, 0, 63, 0, 0, 47, 0, 0]),
          riffChunk('ICCP', icc),
          plainWebp().subarray(12),
        ),
    ],
    [
      'TIFF',
      icc =>
        tiffOf([tiffPage(rgbSamples().length, {34675: icc})], rgbSamples()),
    ],
    ['HEIC', icc => heifOf([hevcItem(undefined, box('colr', 'prof', icc))])],
  ])('stays byte for byte in %s', async (_, photoWith) => {
    const {copy, after} = await stripBytes(photoWith(iccProfile()));
    expect(await profileOf(copy)).toEqual(iccProfile());
    expect([copy.includes(MARK), after.needed.includes('profile')]).toEqual([
      false,
      true,
    ]);
  });

  const madeOnSaving = iccProfile();
  madeOnSaving.write('lcms', 80);
  madeOnSaving.write(MARK, 24);

  test.each([
    ['its name', iccProfile({desc: iccText(MARK)})],
    [
      'the unused end of its name',
      iccProfile({desc: bytes(iccText('sRGB'), MARK)}),
    ],
    ['its copyright', iccProfile({cprt: bytes('text', u32(0), MARK, [0])})],
    ['a tag of its own', iccProfile({mmod: bytes('mmod', u32(0), MARK)})],
    [
      'the end of a colour tag',
      iccProfile({wtpt: bytes('XYZ ', u32(0, 63190, 65536, 54061), MARK)}),
    ],
    ['bytes after its tags', bytes(iccProfile(), MARK)],
    ['the date that it was made on saving', madeOnSaving],
  ])('keeps its colours, and loses what is in %s', async (_, icc) => {
    const photo = tiffOf(
      [tiffPage(3, {256: 1, 257: 1, 34675: icc})],
      bytes([200, 100, 50]),
    );
    const {copy, before} = await stripBytes(photo);
    expect((await profileOf(copy)).includes(MARK)).toBe(false);
    expect(before.surplus.map(({kind}) => kind)).toContain('profileDetails');
    expect(await drawn(copy)).toEqual(await drawn(photo));
  });

  test.each([
    ['sRGB IEC61966-2.1', true],
    ['Copyright (c) 1998 Hewlett-Packard Company', true],
    ['Copyright Apple Inc., 2022', true],
    ['Edit suite 2’s iMac', false],
    ['Display 2024-05-06', false],
    ['sRGB 51.5074 0.1278', false],
    ['Иван', false],
  ])('“%s” is stock wording: %s', (text, isStock) => {
    expect(isStockWording(text)).toBe(isStock);
  });

  test('is written for Adobe RGB that only EXIF states', async () => {
    const photo = jpegWith(
      exifSegment(
        tiffOf([{34665: {below: {40961: 0xffff, 40965: {below: {1: 'R03'}}}}}]),
      ),
    );
    const {copy, after} = await stripBytes(photo);
    expect(after.image).toMatchObject({
      profile: 'Compatible with Adobe RGB (1998)',
      profileSource: 'icc',
    });
    // The red primary and the gamma, as Adobe's specification encodes them.
    expect(
      [u32(0x9c18, 0x4fa5, 0x04fc), u16(0x0233)].map(part =>
        copy.includes(part),
      ),
    ).toEqual([true, true]);
  });
});

describe('a gain map', () => {
  const appleXmp = xmpOf(
    `xmlns:a="http://ns.apple.com/HDRGainMap/1.0/" a:HDRGainMapVersion="131072" a:HDRGainMapHeadroom="3.75" a:Note="${MARK}"`,
  );
  const appleHeadroom = '<HDRGainMap:HDRGainMapHeadroom>3.75<';

  test('of Apple’s kind stays in JPEG', async () => {
    const result = await stripBytes(gainMapJpeg(1, [xmpSegment(appleXmp)]));
    expect(result.copy.toString('latin1')).not.toMatch(/PRIVATE|Exif|hdrgm/);
    expect(result.copy.includes(appleHeadroom)).toBe(true);
    expect(lossesOf(result)).toEqual([]);
  });

  test('in JPEG is cleaned, turned with the picture and indexed afresh', async () => {
    const result = await stripBytes(gainMapJpeg(6));
    const {copy, after} = result;
    const start = copy.lastIndexOf('ffd8ff', -1, 'hex');
    const map = copy.subarray(start);
    expect(copy.toString('latin1')).not.toMatch(/PRIVATE|Exif/);
    expect([
      cornersOf(stored(copy.subarray(0, start))),
      cornersOf(stored(map)),
    ]).toEqual(['BRWG', 'BRWG']);
    expect(map.includes(GAIN_MAP_RECORD)).toBe(true);
    expect(map.toString('latin1')).toMatch(
      /HDRCapacityMax="2.5".*>2.1<.*>2.2<.*>2.3</,
    );
    expect(
      copy.includes(u32(map.length, start - copy.indexOf('MPF\0') - 4)),
    ).toBe(true);
    expect(copy.includes(`Item:Length="${map.length}"`)).toBe(true);
    expect([after.needed.includes('gainMap'), lossesOf(result)]).toEqual([
      true,
      [],
    ]);
  });

  test.each([
    ['ISO', isoGainMapItems, GAIN_MAP_RECORD],
    [
      'Adobe',
      () => [
        hevcItem(['auxl', 1], role('urn:com:photo:aux:hdrgainmap')),
        xmpItem(GAIN_MAP_XMP, 8),
      ],
      'HDRCapacityMax="2.5"',
    ],
    [
      'Apple',
      () => [
        hevcItem(['auxl', 1], role('urn:com:apple:photo:2020:aux:hdrgainmap')),
        xmpItem(appleXmp, 8),
      ],
      appleHeadroom,
    ],
  ])('of %s’s kind stays in HEIC', async (_, items, numbers) => {
    const {copy, after} = await stripBytes(privateHeic(1, ...items()));
    expect([copy.includes(MARK), copy.includes(numbers)]).toEqual([
      false,
      true,
    ]);
    expect(after.needed).toContain('gainMap');
  });

  test.each([
    [
      'Apple’s older kind in HEIC',
      () =>
        privateHeic(
          1,
          hevcItem(
            ['auxl', 1],
            role('urn:com:apple:photo:2020:aux:hdrgainmap'),
          ),
        ),
    ],
    [
      'Apple’s older kind in JPEG',
      () =>
        gainMapJpeg(1, [
          xmpSegment(
            xmpOf(
              'xmlns:a="http://ns.apple.com/HDRGainMap/1.0/" a:HDRGainMapVersion="65536"',
            ),
          ),
        ]),
    ],
    [
      'one with words for numbers',
      () =>
        gainMapJpeg(1, [
          xmpSegment(
            bytes(GAIN_MAP_XMP.toString('latin1').replace('2.5', MARK)),
          ),
        ]),
    ],
    ['one from before a crop', () => gainMapJpeg(1, undefined, '32x16')],
    ['one that is cut off', () => gainMapJpeg().subarray(0, -20)],
  ])('is dropped, with a word, if it is %s', async (_, photo) => {
    const result = await stripBytes(photo());
    expect(String(lossesOf(result))).toMatch('gain map was removed');
    expect([result.after.image.hasGainMap, result.copy.includes(MARK)]).toEqual(
      [false, false],
    );
  });
});
