import {colorOfStream} from '../color/ColorDescription';
import type {OpenFile} from '../core/Core';
import type {DecodedFrame} from '../core/pictureOperations';
import type {Stream} from '../model/mediaInfo';
import type {Size} from '../model/picture';
import {readCurrentPicture} from './PictureReader';

type Tags = DecodedFrame['tags'];

const TAGS = ['colorSpace', 'colorRange', 'transfer', 'primaries'] as const;

/** Exif's numbers, by clockwise quarter turns. */
const ORIENTATIONS = {plain: [1, 6, 3, 8], mirrored: [2, 7, 4, 5]};

const turnsOf = ({rotation = 0}: Stream) => Math.round(rotation / 90) & 3;

export const displayAspectOf = (stream: Stream, upright: Size) => {
  const {num, den} = stream.pixelAspect ?? {num: 1, den: 1};
  const stretch = turnsOf(stream) % 2 ? den / num : num / den;
  return (upright.width / upright.height) * stretch;
};

export const areTagsAlike = (a: Tags, b: Tags) =>
  TAGS.every(tag => a[tag] === b[tag]);

/**
 * Reads a stream's frames by the tags that its report shows. A frame's own tag
 * fills a gap in those, and outranks them where it changes along the stream
 * or says that the pixels are RGB.
 */
export const readFrames = (
  file: OpenFile,
  stream: Stream,
  firstTags: Tags,
  tags = firstTags,
) => {
  const chosen = TAGS.map(tag => [
    tag,
    tags[tag] === firstTags[tag] && tags[tag] !== 'gbr'
      ? (stream[tag] ?? tags[tag])
      : tags[tag],
  ]);
  return readCurrentPicture(
    file,
    colorOfStream({...stream, ...Object.fromEntries(chosen)}),
    ORIENTATIONS[stream.isMirrored ? 'mirrored' : 'plain'][turnsOf(stream)],
  );
};
