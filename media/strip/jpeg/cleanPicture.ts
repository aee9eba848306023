import {codeAt} from '../../bytes/bytes';
import {hasCredentials} from '../../image/jpeg/readJpeg';
import {
  bodiesOf,
  type Segment,
  type SegmentKind,
} from '../../image/jpeg/segments';
import {lengthOf} from '../../image/layers';
import {isUpright} from '../../image/orientation';
import type {Cleaning} from '../Cleaner';
import {cleanProfile} from '../cleanProfile';
import type {Findings, SurplusKind} from '../Findings';
import {IMAGE_START, type CodedPicture} from './codedPicture';
import {turnJpeg} from './turnJpeg';
import {segmentOfKind} from './writeSegment';

const MAX_PROFILE_PIECE_BYTES = 65519;
const JFIF_BYTES = 9;

const SURPLUS_KINDS: Partial<Record<SegmentKind, SurplusKind>> = {
  jfifThumbnail: 'thumbnail',
  exif: 'exif',
  xmp: 'xmp',
  extendedXmp: 'xmp',
  photoshop: 'iptc',
  comment: 'comments',
  pictureIndex: 'extraPicture',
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
      findings.drop(
        known ?? 'unknown',
        end - offset,
        known ? undefined : nameOf(segment),
      );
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

const profileSegments = (profile: Uint8Array = new Uint8Array()) => {
  const length = Math.ceil(profile.length / MAX_PROFILE_PIECE_BYTES);
  return Array.from({length}, (_, index) =>
    segmentOfKind(
      'icc',
      Uint8Array.of(index + 1, length),
      profile
        .subarray(index * MAX_PROFILE_PIECE_BYTES)
        .subarray(0, MAX_PROFILE_PIECE_BYTES),
    ),
  );
};

/** The version, the density and no thumbnail. */
const jfifSegment = ({turn, findings}: Cleaning, jfif: Uint8Array) => {
  const [across, down] = [jfif.subarray(3, 5), jfif.subarray(5, 7)];
  if (jfif[2] > 0) {
    findings.needed.add('density');
  }
  const density = turn.transposes ? [down, across] : [across, down];
  return segmentOfKind(
    'jfif',
    jfif.subarray(0, 3),
    ...density,
    new Uint8Array(2),
  );
};

/** More segments may go between `opening` and `coded`. */
export const cleanPicture = async (
  cleaning: Cleaning,
  picture: CodedPicture,
) => {
  const {segments, parts} = isUpright(cleaning.turn)
    ? picture
    : await turnJpeg(cleaning, picture);
  // These two segments tell a decoder whether the samples are Y′CbCr or RGB.
  const jfif =
    bodiesOf(segments, 'jfif').length > 0 &&
    bodiesOf(picture.segments, 'jfif').find(({length}) => length >= JFIF_BYTES);
  const adobe = bodiesOf(segments, 'adobe')
    .filter(({length}) => length >= 7)
    .at(-1);
  return {
    opening: [
      IMAGE_START,
      ...(jfif ? [jfifSegment(cleaning, jfif)] : []),
      ...profileSegments(cleanProfile(cleaning.profile, cleaning.findings)),
      ...(adobe
        ? [segmentOfKind('adobe', Uint8Array.of(0, 100, 0, 0, 0, 0, adobe[6]))]
        : []),
    ],
    coded: parts,
  };
};
