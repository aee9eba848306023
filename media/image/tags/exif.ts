import {viewOf} from '../../bytes/bytes';
import {isOrientation} from '../orientation';
import {isTiff} from '../tiff/TiffFile';
import {degreesOf, readableValue, type ReadTag} from './exifValues';
import {positionOf} from './position';
import {binaryValue, type TagEntry} from './text';

type TagGroup = Record<string, ReadTag | undefined>;

const MAX_PREFIX_BYTES = 16;
const FAULTY = '<faulty value>';

/** Read apart, or not the photo's own. */
const UNLISTED = /Pointer$|^(ApplicationNotes|IPTC-NAA|ICC_Profile|Thumbnail)$/;

/** ExifReader's groups of tags in a TIFF structure. It throws on some damage. */
export const readTagGroups = async (tiff: Uint8Array) => {
  const {default: ExifReader} = await import('exifreader');
  return ExifReader.loadView(viewOf(tiff), {
    expanded: true,
    computed: true,
    includeUnknown: true,
    excludeTags: {xmp: true, icc: true, composite: true, gps: true},
  }) as unknown as Record<string, TagGroup | undefined>;
};

export const standardName = (name: string) =>
  name.replace(
    /^undefined-(\d+)$/,
    (_, id) => `0x${Number(id).toString(16).toUpperCase().padStart(4, '0')}`,
  );

const entriesOf = (group: TagGroup = {}, prefix = '') => {
  const entries: TagEntry[] = [];
  for (const name in group) {
    const tag = group[name];
    if (tag && !UNLISTED.test(name) && tag.description !== FAULTY) {
      entries.push([prefix + standardName(name), readableValue(name, tag)]);
    }
  }
  return entries;
};

/** Formats put up to two short prefixes before the TIFF header. */
export const readExif = async (block: Uint8Array) => {
  const start = block
    .subarray(0, MAX_PREFIX_BYTES)
    .findIndex((_, at) => isTiff(block.subarray(at)));
  const groups = await readTagGroups(
    block.subarray(start < 0 ? block.length : start),
  );
  const {exif = {}, makerNotes, Thumbnail: thumbnail} = groups;
  const thumbnailBytes = Number(thumbnail?.JPEGInterchangeFormatLength?.value);
  const orientation = exif.Orientation?.value;
  const axisOf = (name: string) => ({
    degrees: degreesOf(exif[name]),
    side: String(exif[`${name}Ref`]?.value),
  });
  const entries: TagEntry[] = [
    ...entriesOf(exif),
    ...entriesOf(makerNotes, 'MakerNote:').filter(
      ([name]) => !name.includes('0x'),
    ),
    ['Thumbnail', thumbnailBytes > 0 ? binaryValue(thumbnailBytes) : ''],
  ];
  return {
    entries,
    orientation: isOrientation(orientation) ? orientation : undefined,
    gps: positionOf(axisOf('GPSLatitude'), axisOf('GPSLongitude')),
    isDamaged: Object.values(exif).some(tag => tag?.description === FAULTY),
  };
};
