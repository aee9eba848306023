import {codeAt, lengthOf} from '../../bytes/bytes';
import {hasCredentials} from '../../image/jpeg/readJpeg';
import {type Segment, type SegmentKind} from '../../image/jpeg/segments';
import {isUpright} from '../../image/orientation';
import type {Cleaning} from '../Cleaner';
import {cleanProfile} from '../cleanProfile';
import type {Findings, SurplusKind} from '../Findings';
import {IMAGE_START, type CodedPicture} from './codedPicture';
import {
  colorSegments,
  JFIF_BYTES,
  jfifOf,
  profileSegments,
} from './colorSegments';
import {turnJpeg} from './turnJpeg';

const SURPLUS_KINDS: Partial<Record<SegmentKind, SurplusKind>> = {
  jfifThumbnail: 'thumbnail',
  exif: 'exif',
  xmp: 'xmp',
  extendedXmp: 'xmp',
  photoshop: 'iptc',
  comment: 'comments',
  pictureIndex: 'pictureIndex',
  isoGainMap: 'gainMap',
};

const isMetadata = ({marker}: Segment) => marker >= 0xe0;

const nameOf = ({marker, body}: Segment) =>
  `APP${marker - 0xe0} ${/^[A-Za-z_]{3,}/.exec(codeAt(body, 0, 12)) ?? ''}`.trim();

/** `rewritten` are the kinds of segment that the caller writes afresh. */
export const noteSurplus = (
  segments: Segment[],
  findings: Findings,
  rewritten: SegmentKind[] = [],
) => {
  const isSigned = hasCredentials(segments);
  for (const segment of segments.filter(isMetadata)) {
    const {kind, offset, end, body} = segment;
    if (kind === 'jfif') {
      findings.drop('thumbnail', body.length - JFIF_BYTES);
    } else if (!kind || !['icc', 'adobe', ...rewritten].includes(kind)) {
      const known =
        kind === 'jumbf' && isSigned
          ? 'credentials'
          : kind && SURPLUS_KINDS[kind];
      findings.drop(known, end - offset, nameOf(segment));
    }
  }
};

/** The bytes of a picture that are neither metadata nor used by a decoder. */
export const unusedBytesOf = ({segments, parts, end}: CodedPicture) =>
  segments
    .filter(isMetadata)
    .reduce(
      (rest, segment) => rest - (segment.end - segment.offset),
      end - segments[0].end - lengthOf(parts),
    );

/** More segments may go between `opening` and `coded`. */
export const cleanPicture = async (
  cleaning: Cleaning,
  picture: CodedPicture,
) => {
  const {turn, profile, findings} = cleaning;
  const {segments, parts} = isUpright(turn)
    ? picture
    : await turnJpeg(cleaning, picture);
  if (jfifOf(segments)?.[2]) {
    findings.needed.add('density');
  }
  return {
    opening: [
      IMAGE_START,
      ...colorSegments(segments, turn.transposes),
      ...profileSegments(cleanProfile(profile, findings)),
    ],
    coded: parts,
  };
};
