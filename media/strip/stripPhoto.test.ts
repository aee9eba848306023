import fc from 'fast-check';
import {readdirSync} from 'node:fs';
import {dirname} from 'node:path';
import {PRIVATE_PHOTOS, savedAs} from '../../test/fixtures/photos';
import {
  bytes,
  exifOf,
  MARK,
  spliced,
  tiffOf,
  u32,
} from '../../test/fixtures/photos/blocks';
import {box, heifOf, hevcItem} from '../../test/fixtures/photos/heic';
import {
  exifSegment,
  gainMapJpeg,
  jpegWith,
  plainJpeg,
  privateJpeg,
  PROGRESSIVE_JPEG,
} from '../../test/fixtures/photos/jpeg';
import {
  plainPng,
  plainWebp,
  tiffPage,
} from '../../test/fixtures/photos/lossless';
import {moving} from '../../test/fixtures/photos/pictures';
import {core} from '../../test/support/core';
import {damagedCopiesOf, FUZZ} from '../../test/support/damage';
import {draftBeside, stripBytes} from '../../test/support/photos';
import type {Core, FilePart} from '../core/Core';
import {CoreFailure} from '../core/CoreFailure';
import {Cancelled, Failure} from '../failure';
import {uriOfPath} from '../fileUri';
import type {JobOptions} from '../job';
import {stripPhoto} from './stripPhoto';

test.each([
  ['JPEG', 'comments credentials exif iptc unknown video xmp'],
  ['PNG', 'comments exif trailer unknown xmp'],
  ['WebP', 'exif trailer unknown xmp'],
  ['TIFF', 'exif iptc unused xmp'],
  ['GIF', 'comments trailer unused xmp'],
  ['HEIC', 'encoderNotes exif extraPicture thumbnail unknown unused video xmp'],
])('%s loses, and lists, all that is not picture', async (format, kinds) => {
  const {before, after, copy, treatment} = await stripBytes(
    PRIVATE_PHOTOS[format](),
  );
  expect(
    [...new Set(before.surplus.map(({kind}) => kind))].sort().join(' '),
  ).toBe(kinds);
  expect(copy.toString('latin1')).not.toMatch(/PRIVATE|Fjord|x265/);
  expect(after).toMatchObject({
    surplus: [],
    image: {format, hasLocation: false},
  });
  expect(treatment).toBe('copied');
});

test.each([
  ['JPEG', plainJpeg],
  ['PNG', plainPng],
  ['WebP', plainWebp],
  ['GIF', () => moving('gif')],
])(
  'an upright %s comes out as the very file that was tagged',
  async (format, plain) => {
    expect((await stripBytes(PRIVATE_PHOTOS[format]())).copy).toEqual(plain());
  },
);

test('damaged EXIF is removed like any other', async () => {
  const photo = jpegWith(exifSegment(bytes('MM\0*', u32(0xfffffff0), MARK)));
  expect((await stripBytes(photo)).copy).toEqual(plainJpeg());
});

test.each([
  ['(DNG)', () => tiffOf([tiffPage(8, {50706: bytes([1, 4, 0, 0])})])],
  [
    'Nikon NEF',
    () =>
      tiffOf([
        tiffPage(8, {
          271: 'NIKON CORPORATION',
          330: {below: {256: 9, 257: 9, 262: 32803}},
        }),
      ]),
  ],
  ['Canon CR3', () => box('ftyp', 'crx ', u32(1), 'crx isom')],
  ['Fujifilm RAF', () => bytes('FUJIFILMCCD-RAW 0201')],
  [
    'TIFF file is damaged',
    () => tiffOf([tiffPage(30, {256: 10, 257: 1, 315: MARK})]),
  ],
  ['not a JPEG', () => bytes('Dear diary')],
  ['cut off', () => plainJpeg().subarray(0, -30)],
  ['cut off', () => plainPng().subarray(0, -30)],
  ['cut off', () => plainWebp().subarray(0, -9)],
  [
    'cropped only for display',
    () =>
      heifOf([
        {
          ...hevcItem(),
          properties: [
            box('ispe', u32(0, 640, 640)),
            box('clap', u32(64, 1, 64, 1, 0, 1, 0, 1)),
          ],
        },
      ]),
  ],
])('refuses with “%s”', async (reason, photo) => {
  await expect(stripBytes(photo())).rejects.toThrow(reason);
});

describe('no copy is left', () => {
  const failureWith = async (write: Core['write'], options?: JobOptions) => {
    const path = savedAs('photo', privateJpeg());
    const error = await stripPhoto(
      {...core, write},
      uriOfPath(path),
      draftBeside(path),
      options,
    ).catch(thrown => thrown);
    expect(readdirSync(dirname(path))).toEqual(['photo']);
    return error;
  };

  test.each<[string, (parts: readonly FilePart[]) => FilePart[]]>([
    ['EXIF', ([start, ...rest]) => [start, exifSegment(exifOf()), ...rest]],
    ['a trailer', parts => [...parts, bytes(MARK)]],
    [
      'bytes after its last scan',
      parts => [...parts.slice(0, -1), bytes(MARK), ...parts.slice(-1)],
    ],
  ])('that turns out to hold %s', async (_, spoil) => {
    const error = await failureWith((uri, parts, options) =>
      core.write(uri, spoil(parts), options),
    );
    expect(String(error)).toMatch('could not be proved clean');
  });

  test('that turns out to be another size', async () => {
    const error = await failureWith(uri =>
      core.write(uri, [plainJpeg('32x16')]),
    );
    expect(String(error)).toMatch('did not come out like the original');
  });

  test('when the write fails', async () => {
    const error = await failureWith((uri, parts, options) =>
      core.write(uri, [...parts, {offset: 1e6, length: 1}], options),
    );
    expect(error).toBeInstanceOf(CoreFailure);
  });

  test('when the job is cancelled midway', async () => {
    const controller = new AbortController();
    const error = await failureWith(
      (...args) => core.write(...args).then(() => controller.abort()),
      {signal: controller.signal},
    );
    expect(error).toBeInstanceOf(Cancelled);
  });
});

test.each([
  ...Object.entries(PRIVATE_PHOTOS),
  ...['JPEG', 'PNG', 'WebP', 'TIFF'].map(
    format => [`turned ${format}`, () => PRIVATE_PHOTOS[format](6)] as const,
  ),
  ['gain map', gainMapJpeg],
  [
    'progressive JPEG',
    () => spliced(PROGRESSIVE_JPEG, 2, exifSegment(exifOf())),
  ],
  ['animated AVIF', () => moving('avif', '-cpu-used 8')],
])('a damaged %s is cleaned or refused in words', (_, good) =>
  fc.assert(
    fc.asyncProperty(damagedCopiesOf(good()), photo =>
      stripBytes(photo).then(
        ({copy}) => !copy.includes(MARK),
        error => error instanceof Failure || Promise.reject(error),
      ),
    ),
    {...FUZZ, numRuns: FUZZ.numRuns / 2},
  ),
);
