import {utf16toStringLoose} from '@exodus/bytes/utf16.js';
import {codeAt} from '../../bytes/bytes';
import {roundTo} from '../../numbers';
import {binaryValue, textOf, tidied} from './text';

/** A tag as ExifReader gives it. */
export interface ReadTag {
  value: unknown;
  description: unknown;
  /** With fractions divided out, and null for one over zero. */
  computed?: unknown;
}

const MAX_LISTED_NUMBERS = 36;

const seconds = (time: number) =>
  time > 0 && time < 0.3
    ? `1/${roundTo(1 / time, time > 0.1 ? 1 : 0)} s`
    : `${roundTo(time, 2)} s`;

const fNumber = (value: number) => `f/${roundTo(value, 2)}`;
const apexAperture = (value: number) => fNumber(roundTo(2 ** (value / 2), 1));
const stops = (value: number) =>
  `${value > 0 ? '+' : ''}${roundTo(value, 2)} EV`;
const degrees = (value: number) => `${roundTo(value, 2)}°`;
const named = (names: string[]) => (value: number) => names[value] || value;

/** For tags of one number, where ExifReader's own wording lacks a unit or misleads. */
const WRITERS: Record<
  string,
  ((value: number) => string | number) | undefined
> = {
  ApertureValue: apexAperture,
  BrightnessValue: stops,
  ExposureBiasValue: stops,
  ExposureTime: seconds,
  FNumber: fNumber,
  GPSAltitude: value => `${roundTo(value, 2)} m`,
  GPSAltitudeRef: named(['Above sea level', 'Below sea level']),
  GPSDestBearing: degrees,
  GPSHPositioningError: value => `${roundTo(value, 2)} m`,
  GPSImgDirection: degrees,
  GPSTrack: degrees,
  MaxApertureValue: apexAperture,
  Orientation: value => value,
  ShutterSpeedValue: value => seconds(2 ** -value),
  XResolution: value => roundTo(value, 2),
  YResolution: value => roundTo(value, 2),
};

/** Each starts with eight bytes that name its encoding. */
const ENCODED_TEXTS = [
  'UserComment',
  'GPSProcessingMethod',
  'GPSAreaInformation',
];

const GPS_STATUSES: Record<string, string | undefined> = {
  A: 'Measurement active',
  V: 'Measurement void',
};

const isNumbers = (value: unknown): value is number[] =>
  Array.isArray(value) && typeof value[0] === 'number';

/** Writers disagree on the byte order, but in most text the high bytes vary less. */
const utf16Text = (bytes: Uint8Array) => {
  const variety = (parity: number) =>
    new Set(bytes.filter((_, index) => index % 2 === parity)).size;
  const isLittleEndian =
    bytes[0] === 0xff || (bytes[0] !== 0xfe && variety(1) < variety(0));
  return utf16toStringLoose(
    bytes.subarray(0, bytes.length & ~1),
    isLittleEndian ? 'uint8-le' : 'uint8-be',
  );
};

const encodedText = (bytes: Uint8Array) => {
  const encoding = codeAt(bytes, 0, 8);
  if (encoding.startsWith('UNICODE')) {
    return utf16Text(bytes.subarray(8));
  }
  return encoding.startsWith('JIS\0')
    ? binaryValue(bytes.length - 8)
    : textOf(bytes.subarray(encoding.startsWith('ASCII') ? 8 : 0));
};

const listOf = (value: unknown): unknown[] =>
  Array.isArray(value) ? value : [value];

/** Degrees, minutes and seconds. Some cameras leave the last ones as 0/0. */
export const degreesOf = (tag?: ReadTag) => {
  const [whole, minutes, rest] = listOf(tag?.computed);
  return typeof whole === 'number'
    ? whole + Number(minutes ?? 0) / 60 + Number(rest ?? 0) / 3600
    : undefined;
};

const textValue = (name: string, texts: string[], description: string) => {
  // Only a copyright has a second part. Elsewhere, that is left-over memory.
  const text = texts
    .slice(0, name === 'Copyright' ? 2 : 1)
    .map(tidied)
    .filter(Boolean)
    .join(', ');
  const isPlain =
    description === 'Unknown' ||
    description === texts.join(', ') ||
    name in WRITERS;
  const status = name === 'GPSStatus' ? GPS_STATUSES[text] : undefined;
  return status ?? tidied(isPlain ? text : description);
};

const numericValue = (numbers: unknown[], description: string) => {
  const text = (
    /^Unknown$|^\[|NaN|undefined/.test(description)
      ? numbers.map(number => number ?? '?').join(', ')
      : tidied(description)
  ).replace(/\d+\.\d{6,}/g, long =>
    String(Number(Number(long).toPrecision(6))),
  );
  return String(Number(text)) === text && text !== 'Infinity'
    ? Number(text)
    : text;
};

/** Gives an empty text for a tag that holds nothing. */
export const readableValue = (name: string, tag: ReadTag): string | number => {
  const {value, computed} = tag;
  const write = WRITERS[name];
  if (write && typeof computed === 'number') {
    return write(computed);
  }
  if (/^GPS(Dest)?L(at|ong)itude$/.test(name)) {
    const angle = degreesOf(tag);
    return angle === undefined ? '' : `${roundTo(angle, 6)}°`;
  }
  if (isNumbers(value)) {
    if (ENCODED_TEXTS.includes(name)) {
      return tidied(encodedText(Uint8Array.from(value)));
    }
    if (/^XP[A-Z]/.test(name)) {
      return tidied(utf16Text(Uint8Array.from([0xff, 0xfe, ...value])));
    }
    if (name === 'MakerNote') {
      return binaryValue(value.length);
    }
  } else if (
    Array.isArray(value) &&
    value.some(item => typeof item === 'string')
  ) {
    return textValue(name, value, String(tag.description));
  }
  const numbers = listOf(computed);
  if (numbers.length > MAX_LISTED_NUMBERS) {
    return `(${numbers.length} values)`;
  }
  return numbers.some(number => typeof number === 'number')
    ? numericValue(numbers, String(tag.description))
    : '';
};
