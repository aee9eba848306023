import {bytesOfCode} from '../bytes/bytes';
import {XMP_NAMESPACES} from '../image/tags/xmpNamespaces';
import type {Tags} from '../model/image';

const REQUIRED = ['GainMapMax', 'HDRCapacityMax'];
const OPTIONAL = [
  'GainMapMin',
  'Gamma',
  'OffsetSDR',
  'OffsetHDR',
  'HDRCapacityMin',
];

export const APPLE_GAIN_MAP_ROLE = 'urn:com:apple:photo:2020:aux:hdrgainmap';
const APPLE_ROLE_TAG = 'apdi:AuxiliaryImageType';
const APPLE_REQUIRED = [
  'HDRGainMap:HDRGainMapVersion',
  'HDRGainMap:HDRGainMapHeadroom',
];
const APPLE_OPTIONAL = ['apdi:NativeFormat', 'apdi:StoredFormat'];

const WRITTEN_TAG = new RegExp(
  `^(hdrgm:(Version|BaseRenditionIsHDR|${[...REQUIRED, ...OPTIONAL].join('|')})` +
    '|Container:Directory\\[[12]\\]/Container:Item/Item:(Semantic|Mime|Length))$',
);

/** The only XMP that a clean copy can have. */
export const isGainMapTag = (name: string) =>
  WRITTEN_TAG.test(name) ||
  [APPLE_ROLE_TAG, ...APPLE_REQUIRED, ...APPLE_OPTIONAL].includes(name);

const declared = (...prefixes: (keyof typeof XMP_NAMESPACES)[]) =>
  prefixes
    .map(prefix => ` xmlns:${prefix}="${XMP_NAMESPACES[prefix]}"`)
    .join('');

const packetOf = (attributes: string, children: string) =>
  bytesOfCode(
    '<?xpacket begin="\xef\xbb\xbf" id="W5M0MpCehiHzreSzNTczkc9d"?>\n' +
      `<x:xmpmeta${declared('x')}><rdf:RDF${declared('rdf')}>` +
      `<rdf:Description rdf:about=""${attributes}>` +
      `${children}</rdf:Description></rdf:RDF></x:xmpmeta>\n<?xpacket end="w"?>\n`,
  );

const adobePacketOf = (attributes: string, children: string) =>
  packetOf(`${declared('hdrgm')} hdrgm:Version="1.0"${attributes}`, children);

/** For the main picture: says only that there is a gain map. */
export const announcingXmp = () => adobePacketOf('', '');

/** For the main picture: says that a gain map of this length follows it. */
export const directoryXmp = (gainMapBytes: number) => {
  const item = (attributes: string) =>
    `<rdf:li rdf:parseType="Resource"><Container:Item ${attributes} Item:Mime="image/jpeg"/></rdf:li>`;
  return adobePacketOf(
    declared('Container', 'Item'),
    '<Container:Directory><rdf:Seq>' +
      item('Item:Semantic="Primary"') +
      item(`Item:Semantic="GainMap" Item:Length="${gainMapBytes}"`) +
      '</rdf:Seq></Container:Directory>',
  );
};

/** A new packet from the numbers alone, or none unless all of them are sound. */
export const gainMapXmp = (xmp: Tags) => {
  const isBaseHdr = xmp['hdrgm:BaseRenditionIsHDR'] === 'True';
  let attributes = ` hdrgm:BaseRenditionIsHDR="${isBaseHdr ? 'True' : 'False'}"`;
  let children = '';
  for (const name of [
    ...REQUIRED,
    ...OPTIONAL.filter(each => `hdrgm:${each}` in xmp),
  ]) {
    const tag = `hdrgm:${name}`;
    const numbers = String(xmp[tag]).split(',').map(Number);
    if (![1, 3].includes(numbers.length) || !numbers.every(Number.isFinite)) {
      return undefined;
    }
    if (numbers.length === 1) {
      attributes += ` ${tag}="${numbers[0]}"`;
    } else {
      const items = numbers.map(number => `<rdf:li>${number}</rdf:li>`);
      children += `<${tag}><rdf:Seq>${items.join('')}</rdf:Seq></${tag}>`;
    }
  }
  return adobePacketOf(attributes, children);
};

/** Apple's kind. Older photos have the headroom only in their maker note, and get none. */
export const appleGainMapXmp = (xmp: Tags) => {
  const tags = [...APPLE_REQUIRED, ...APPLE_OPTIONAL.filter(tag => tag in xmp)];
  const element = (tag: string, value: string | number) =>
    `<${tag}>${value}</${tag}>`;
  return tags.every(tag => Number(xmp[tag]) > 0)
    ? packetOf(
        declared('HDRGainMap', 'apdi'),
        element(APPLE_ROLE_TAG, APPLE_GAIN_MAP_ROLE) +
          tags.map(tag => element(tag, Number(xmp[tag]))).join(''),
      )
    : undefined;
};

/** The two version fields of ISO 21496-1, which are all that a main picture has. */
export const ISO_VERSIONS = new Uint8Array(4);

/** A new ISO 21496-1 record from the flags and fractions alone. */
export const gainMapRecord = (record: Uint8Array) => {
  const flags = record[4] & 0b1100_1100;
  const fractions = 2 + 5 * (flags & 0x80 ? 3 : 1);
  // Drafts of the standard could share one denominator.
  const end = 5 + 4 * (flags & 0x08 ? 1 + fractions : 2 * fractions);
  return record[0] === 0 && record[1] === 0 && record.length >= end
    ? Uint8Array.of(...ISO_VERSIONS, flags, ...record.subarray(5, end))
    : undefined;
};
