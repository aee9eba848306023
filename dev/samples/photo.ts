import {readFile, writeFile} from 'node:fs/promises';
import {encode, JPEG} from './encode';
import {DAWN} from './scene/hours';
import {filmLake} from './scene/lake';

/** Text, one short number, fractions in ten-thousandths, or a further directory. */
type TagValue = string | number | number[] | {tags: Tags};
type Tags = [tag: number, value: TagValue][];

const EXPOSURE: Tags = [
  [0x829a, [1 / 500]], // ExposureTime
  [0x829d, [5.6]], // FNumber
  [0x8827, 200], // ISO
  [0x9003, '2026:06:21 05:58:12'], // DateTimeOriginal
  [0x9011, '+02:00'], // OffsetTimeOriginal
  [0x920a, [35]], // FocalLength
  [0xa431, 'LK2048117'], // BodySerialNumber
  [0xa434, '35mm F1.8'], // LensModel
];
const PLACE: Tags = [
  [1, 'N'],
  [2, [46, 29, 54.6]],
  [3, 'E'],
  [4, [7, 43, 37.2]],
];
const CAMERA: Tags = [
  [0x010f, 'Lakeside'], // Make
  [0x0110, 'Lakeside L1'], // Model
  [0x0112, 1], // Orientation
  [0x013b, 'Lakeside Pictures'], // Artist
  [0x8769, {tags: EXPOSURE}],
  [0x8825, {tags: PLACE}],
];

const bigEndian = (size: number, ...values: number[]) => {
  const bytes = Buffer.alloc(size * values.length);
  values.forEach((value, index) =>
    bytes.writeUIntBE(value, index * size, size),
  );
  return bytes;
};

const fieldOf = (value: Exclude<TagValue, {tags: Tags}>) => {
  if (typeof value === 'string') {
    const bytes = Buffer.from(`${value}\0`);
    return {type: 2, count: bytes.length, bytes};
  }
  if (typeof value === 'number') {
    return {type: 3, count: 1, bytes: bigEndian(2, value)};
  }
  const parts = value.flatMap(amount => [Math.round(amount * 10000), 10000]);
  return {type: 5, count: value.length, bytes: bigEndian(4, ...parts)};
};

/** A TIFF directory that will stand at `offset`, followed by its long values. */
const directoryOf = (tags: Tags, offset: number): Buffer => {
  const longValues: Buffer[] = [];
  let free = offset + 2 + 12 * tags.length + 4;
  const pointerTo = (bytes: Buffer) => {
    const padded = Buffer.concat([bytes], bytes.length + (bytes.length % 2));
    longValues.push(padded);
    free += padded.length;
    return bigEndian(4, free - padded.length);
  };
  const entries = tags.map(([tag, value]) => {
    const {type, count, bytes} =
      typeof value === 'object' && 'tags' in value
        ? {type: 4, count: 1, bytes: pointerTo(directoryOf(value.tags, free))}
        : fieldOf(value);
    const content = bytes.length > 4 ? pointerTo(bytes) : bytes;
    return Buffer.concat(
      [bigEndian(2, tag, type), bigEndian(4, count), content],
      12,
    );
  });
  return Buffer.concat([
    bigEndian(2, tags.length),
    ...entries,
    bigEndian(4, 0),
    ...longValues,
  ]);
};

export const makePhoto = async (name: string) => {
  await encode(filmLake({width: 2400, height: 1600, hour: DAWN}), [
    `${JPEG} plain.jpg`,
  ]);
  const jpeg = await readFile('plain.jpg');
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0MM\0*\0\0\0\x08'),
    directoryOf(CAMERA, 8),
  ]);
  await writeFile(name, [
    jpeg.subarray(0, 2),
    bigEndian(2, 0xffe1, exif.length + 2),
    exif,
    jpeg.subarray(2),
  ]);
};
