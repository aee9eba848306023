import {primariesOfCode} from '../color/primaries';
import {transferOfCode} from '../color/transfer';
import type {ImageMeta, Tags} from '../model/image';
import {tagData, tagsOfProfile, textOfTag} from './icc/profile';
import {adobeRgbProfile} from './icc/writeProfile';
import type {ImageStructure} from './ImageStructure';

const ADOBE_RGB = 'Adobe RGB';

const NAMES_BY_CODES: Record<string, string | undefined> = {
  '1/1': 'BT.709',
  '1/8': 'Linear sRGB',
  '1/13': 'sRGB',
  '9/14': 'BT.2020',
  '9/16': 'BT.2100 PQ',
  '9/18': 'BT.2100 HLG',
  '12/13': 'Display P3',
  '12/16': 'P3 PQ',
  '12/18': 'P3 HLG',
};

/** Cameras mark Adobe RGB only by the interoperability index (DCF 2.0). */
const colorSpaceOf = ({ColorSpace, InteroperabilityIndex}: Tags) =>
  ColorSpace === 'sRGB'
    ? ColorSpace
    : ColorSpace === 2 || InteroperabilityIndex === 'R03'
      ? ADOBE_RGB
      : undefined;

/** What the file says of its colours. Nothing is assumed. */
export const statedColor = (
  {icc, colorCodes}: Pick<ImageStructure, 'icc' | 'colorCodes'>,
  exif: Tags,
): Pick<ImageMeta, 'profile' | 'profileSource' | 'primaries' | 'transfer'> => {
  const tags = icc ? tagsOfProfile(icc) : [];
  const codes = colorCodes
    ? [colorCodes.primaries, colorCodes.transfer]
    : (tagData(tags, 'cicp')?.subarray(8, 10) ?? []);
  const named = {
    primaries: primariesOfCode(codes[0]),
    transfer: transferOfCode(codes[1]),
  };
  if (tags.length > 0) {
    const profile = textOfTag(tagData(tags, 'desc')) || 'ICC';
    return {profile, profileSource: 'icc', ...named};
  }
  if (named.primaries && named.transfer) {
    const profile =
      NAMES_BY_CODES[codes.join('/')] ?? `CICP ${codes.join('/')}`;
    return {profile, profileSource: 'tags', ...named};
  }
  const profile = colorSpaceOf(exif);
  return {profile, profileSource: profile && 'exif', ...named};
};

/** The picture's own ICC profile, or one for the Adobe RGB that its EXIF states. */
export const profileOf = (
  {icc}: ImageStructure,
  stated: Pick<ImageMeta, 'profile' | 'profileSource' | 'colorModel'>,
) =>
  stated.profileSource === 'exif' &&
  stated.profile === ADOBE_RGB &&
  stated.colorModel === 'rgb'
    ? adobeRgbProfile()
    : icc;
