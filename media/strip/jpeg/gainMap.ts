import {bytesOfCode, lengthOf} from '../../bytes/bytes';
import {bigEndian} from '../../bytes/Cursor';
import type {FilePart} from '../../core/Core';
import {Failure} from '../../failure';
import {
  PICTURE_LIST_TAG,
  type ExtraPicture,
} from '../../image/jpeg/extraPictures';
import {bodiesOf, iccOf} from '../../image/jpeg/segments';
import {readTags} from '../../image/tags/readTags';
import {Directory} from '../../image/tiff/Directory';
import type {Size} from '../../model/picture';
import type {Cleaning} from '../Cleaner';
import {
  appleGainMapXmp,
  directoryXmp,
  gainMapRecord,
  gainMapXmp,
  ISO_VERSIONS,
} from '../gainMapNumbers';
import {cleanPicture, noteSurplus, unusedBytesOf} from './cleanPicture';
import {readCodedPicture} from './codedPicture';
import {segmentOfKind} from './writeSegment';

const PRIMARY_PICTURE = 0x030000;

/** One of another shape is left from before a crop, and shows what was cut away. */
const fits = (map: Size, main: Size) =>
  Math.abs((map.width * main.height) / (map.height * main.width) - 1) <=
  0.01 + 2 / Math.min(map.width, map.height);

/** Gives nothing for a gain map that is damaged or stale, or whose numbers are unknown. */
export const cleanGainMap = async (
  cleaning: Cleaning,
  {offset, segments}: ExtraPicture,
  main: Size,
) => {
  const tags = await readTags({xmp: bodiesOf(segments, 'xmp')});
  const adobeXmp = gainMapXmp(tags.xmp);
  const xmp = adobeXmp ?? appleGainMapXmp(tags.xmp);
  const [record] = bodiesOf(segments, 'isoGainMap').map(gainMapRecord);
  if (!xmp && !record) {
    return undefined;
  }
  try {
    const picture = await readCodedPicture(cleaning, segments);
    if (!fits(picture.frame, main)) {
      return undefined;
    }
    const {treatment} = cleaning.findings;
    const {opening, coded} = await cleanPicture(
      {...cleaning, profile: iccOf(segments)},
      picture,
    );
    // What is said of the pixels is said of the main picture's.
    cleaning.findings.treatment = treatment;
    noteSurplus(picture.segments, cleaning.findings, ['xmp', 'isoGainMap']);
    cleaning.findings.drop('unused', unusedBytesOf(picture));
    cleaning.findings.needed.add('gainMap');
    const parts = [
      ...opening,
      ...(xmp ? [segmentOfKind('xmp', xmp)] : []),
      ...(record ? [segmentOfKind('isoGainMap', record)] : []),
      ...coded,
    ];
    const announcements = [
      ...(adobeXmp
        ? [segmentOfKind('xmp', directoryXmp(lengthOf(parts)))]
        : []),
      ...(record ? [segmentOfKind('isoGainMap', ISO_VERSIONS)] : []),
    ];
    return {parts, announcements, offset, end: picture.end};
  } catch (error) {
    if (error instanceof Failure) {
      return undefined;
    }
    throw error;
  }
};

/** Puts a Multi-Picture index, whose offsets count from its own header, between the two. */
export const withGainMap = (
  opening: FilePart[],
  coded: FilePart[],
  gainMap: FilePart[],
) => {
  const indexOf = (mainBytes: number, offset: number) =>
    new Directory([])
      .withBytes(0xb000, bytesOfCode('0100'))
      .withNumbers(0xb001, [2])
      .withBytes(
        PICTURE_LIST_TAG,
        bigEndian(
          4,
          PRIMARY_PICTURE,
          mainBytes,
          0,
          0,
          0,
          lengthOf(gainMap),
          offset,
          0,
        ),
      )
      .toFile();
  const mainWith = (index: Uint8Array) => [
    ...opening,
    segmentOfKind('pictureIndex', index),
    ...coded,
  ];
  const draft = indexOf(0, 0);
  const index = indexOf(
    lengthOf(mainWith(draft)),
    draft.length + lengthOf(coded),
  );
  return [...mainWith(index), ...gainMap];
};
