import {bytesOfCode, joinBytes} from '../../bytes/bytes';
import {bigEndian} from '../../bytes/Cursor';
import {HEADER_BYTES, type ProfileTag} from './profile';

const D50 = [0.9642, 1, 0.8249];

const fixed = (values: number[]) =>
  bigEndian(4, ...values.map(value => Math.round(value * 65536)));

const typed = (type: string, ...fields: Uint8Array[]) =>
  joinBytes([bytesOfCode(`${type}\0\0\0\0`), ...fields]);

/** An ASCII text, in the type that a profile of this version gives the tag. */
export const textTag = (name: string, text: string, version: number) => {
  const ascii = bytesOfCode(`${text}\0`);
  const data =
    version >= 4
      ? typed(
          'mluc',
          bigEndian(4, 1, 12),
          bytesOfCode('enUS'),
          bigEndian(4, 2 * text.length, 28),
          bigEndian(2, ...bytesOfCode(text)),
        )
      : name === 'cprt'
        ? typed('text', ascii)
        : typed('desc', bigEndian(4, ascii.length), ascii, new Uint8Array(78));
  return {name, data};
};

/**
 * `kind` is the header's version, class and two colour spaces. The rest of the
 * header names no date, device or maker.
 */
export const writeProfile = (
  kind: Uint8Array,
  intent: number,
  tags: Pick<ProfileTag, 'name' | 'data'>[],
) => {
  const offsets = new Map<Uint8Array, number>();
  let end = HEADER_BYTES + 4 + 12 * tags.length;
  for (const {data} of tags) {
    if (!offsets.has(data)) {
      offsets.set(data, end);
      end += (data.length + 3) & ~3;
    }
  }
  const profile = new Uint8Array(end);
  profile.set(bigEndian(4, end));
  profile.set(kind, 8);
  profile.set(bigEndian(2, 2000, 1, 1), 24);
  profile.set(bytesOfCode('acsp'), 36);
  profile.set([intent, ...fixed(D50)], 67);
  profile.set(bigEndian(4, tags.length), HEADER_BYTES);
  tags.forEach(({name, data}, index) => {
    const entry = [
      bytesOfCode(name),
      bigEndian(4, offsets.get(data)!, data.length),
    ];
    profile.set(joinBytes(entry), HEADER_BYTES + 4 + 12 * index);
    profile.set(data, offsets.get(data));
  });
  return profile;
};

/** For photos whose Adobe RGB is stated only in EXIF. Its gamma is 563/256. */
export const adobeRgbProfile = () => {
  const curve = typed('curv', bigEndian(4, 1), bigEndian(2, 563));
  const xyz = (name: string, ...values: number[]) => ({
    name,
    data: typed('XYZ ', fixed(values)),
  });
  return writeProfile(bytesOfCode('\x02\x10\0\0mntrRGB XYZ '), 0, [
    textTag('desc', 'Compatible with Adobe RGB (1998)', 2),
    textTag('cprt', 'No copyright', 2),
    xyz('wtpt', 0.95045, 1, 1.08905),
    xyz('rXYZ', 0.60974, 0.31111, 0.01947),
    xyz('gXYZ', 0.20528, 0.62567, 0.06087),
    xyz('bXYZ', 0.14919, 0.06322, 0.74457),
    ...['rTRC', 'gTRC', 'bTRC'].map(name => ({name, data: curve})),
  ]);
};
