import {Directory, TYPE} from '../../image/tiff/Directory';
import {isTiled} from '../../image/tiff/pages';
import {PHOTOMETRIC, PICTURE_TAGS, TAG} from '../../image/tiff/tags';
import type {Findings, SurplusKind} from '../Findings';

const WHOLE_NUMBER_TYPES = [1, 3, 4, 16];

const SURPLUS_KINDS = new Map<number, SurplusKind>([
  [TAG.xmp, 'xmp'],
  [TAG.iptc, 'iptc'],
  [TAG.photoshop, 'iptc'],
  [TAG.credentials, 'credentials'],
  [TAG.subDirectories, 'extraPicture'],
]);

const neededCount = (page: Directory, tag: number) => {
  const tableLength = 3 * 2 ** page.number(TAG.bitsPerSample, 1);
  const isIndexed = page.number(TAG.photometric) === PHOTOMETRIC.palette;
  const hasTiles = isTiled(page);
  switch (tag) {
    case TAG.colorMap:
      return isIndexed ? tableLength : 0;
    case TAG.transferFunction:
      return tableLength;
    case TAG.stripOffsets:
    case TAG.stripLengths:
      return hasTiles ? 0 : Infinity;
    case TAG.tileLengths:
      return hasTiles ? Infinity : 0;
    case TAG.icc:
    case TAG.jpegTables:
      return 0;
    default:
      return PICTURE_TAGS.get(tag) ?? 0;
  }
};

/** The numbers that describe a page's pixels, and no more of them than it takes. */
export const pictureFields = (page: Directory, findings: Findings) => {
  let kept = new Directory([], page.isLittleEndian);
  for (const {tag, type, value} of page.fields.values()) {
    const count = value.length > 0 ? neededCount(page, tag) : 0;
    if (!PICTURE_TAGS.has(tag)) {
      findings.drop(SURPLUS_KINDS.get(tag) ?? 'exif', 12 + value.length);
    } else if (count > 0 && WHOLE_NUMBER_TYPES.includes(type)) {
      const numbers = page.numbers(tag).slice(0, count);
      kept = kept.withNumbers(
        tag,
        numbers,
        type <= TYPE.short ? TYPE.short : TYPE.long,
      );
    } else if (count > 0 && count <= 6 && type === TYPE.rational) {
      kept = kept.withField({tag, type, value: value.subarray(0, 8 * count)});
    }
  }
  if (kept.fields.has(TAG.xResolution)) {
    findings.needed.add('density');
  }
  if (kept.fields.has(TAG.primaries)) {
    findings.needed.add('colorTags');
  }
  return kept;
};
