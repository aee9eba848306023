import type {Box} from '../../bytes/boxes';
import {codeAt, viewOf} from '../../bytes/bytes';
import type {OpenFile} from '../../core/Core';
import {hasVideoAfter} from '../embeddedVideo';
import type {ImageStructure} from '../ImageStructure';
import {heifLayer} from './heifLayer';
import {readHeifFile, readItem, targetsOf, type Item} from './items';
import {
  apertureOf,
  codingOf,
  colorOf,
  isAlpha,
  isGainMap,
  isXmp,
  orientationOf,
} from './properties';
import {frameCountOf, readSequence} from './sequence';

const MAX_BRAND_BYTES = 1000;
const MAX_XMP_ITEMS = 16;
const STILL_BRANDS = /^(mif[12]|hei[cxms]|avif)$/;
const CREDENTIALS_UUID = '\xd8\xfe\xc3\xd6\x1b\x0e\x48\x3c';

export const brandsOf = (head: Uint8Array) => {
  const end = codeAt(head, 4) === 'ftyp' ? viewOf(head).getUint32(0) : 0;
  const text = codeAt(head.subarray(0, end), 8, MAX_BRAND_BYTES);
  // The second word is a version.
  return text.match(/.{4}/gs)?.filter((_, index) => index !== 1) ?? [];
};

export const isHeif = (head: Uint8Array) =>
  brandsOf(head).some(brand => STILL_BRANDS.test(brand));

/** What a box beside the picture's own is known to hold. */
export const cargoOf = async (file: OpenFile, {type, start, body}: Box) => {
  if (type === 'uuid') {
    const uuid = codeAt(await file.read(body, 8), 0, 8);
    return uuid === CREDENTIALS_UUID ? 'credentials' : undefined;
  }
  const isVideo =
    type === 'mpvd' ||
    (type === 'ftyp' && start > 0) ||
    (type === 'sefd' && (await hasVideoAfter(file, body)));
  return isVideo ? 'video' : undefined;
};

export const readHeif = async (file: OpenFile): Promise<ImageStructure> => {
  const {topBoxes, items, primary} = await readHeifFile(file);
  const {width, height} = apertureOf(primary);
  const alpha = items.find(
    item => isAlpha(item) && targetsOf(item, 'auxl').includes(primary),
  );
  const cargo = await Promise.all(topBoxes.map(box => cargoOf(file, box)));
  const isOwn = (item: Item) => targetsOf(item, 'cdsc').includes(primary);
  const ownFirst = [...items].sort((a, b) => +isOwn(b) - +isOwn(a));
  const exif = ownFirst.find(({type}) => type === 'Exif');
  return {
    traits: {
      format: 'HEIF',
      width,
      height,
      ...codingOf(primary),
      orientation: orientationOf(primary),
      hasAlpha: alpha !== undefined,
      frameCount: frameCountOf(await readSequence(file, topBoxes)),
      hasGainMap: items.some(isGainMap),
      hasEmbeddedVideo: cargo.includes('video'),
      hasContentCredentials: cargo.includes('credentials'),
    },
    ...colorOf(primary),
    exif: exif && (await readItem(file, exif)),
    xmp: await Promise.all(
      ownFirst
        .filter(isXmp)
        .slice(0, MAX_XMP_ITEMS)
        .map(item => readItem(file, item)),
    ),
    layers: () =>
      Promise.all(
        (alpha ? [primary, alpha] : [primary]).map(item =>
          heifLayer(file, item),
        ),
      ),
  };
};
