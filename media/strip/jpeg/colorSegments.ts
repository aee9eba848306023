import {bodiesOf, type Segment} from '../../image/jpeg/segments';
import {segmentOfKind} from './writeSegment';

/** A version, a unit, two densities and the size of a thumbnail. */
export const JFIF_BYTES = 9;
const MAX_PROFILE_PIECE_BYTES = 65519;

export const jfifOf = (segments: Segment[]) =>
  bodiesOf(segments, 'jfif').find(({length}) => length >= JFIF_BYTES);

/** The two segments that tell a decoder whether samples are Y′CbCr, RGB or inks. */
export const colorSegments = (segments: Segment[], isTransposed = false) => {
  const written: Uint8Array[] = [];
  const jfif = jfifOf(segments);
  if (jfif) {
    const [across, down] = [jfif.subarray(3, 5), jfif.subarray(5, 7)];
    const density = isTransposed ? [down, across] : [across, down];
    written.push(
      segmentOfKind('jfif', jfif.subarray(0, 3), ...density, new Uint8Array(2)),
    );
  }
  const transform = bodiesOf(segments, 'adobe')
    .filter(({length}) => length >= 7)
    .at(-1)?.[6];
  if (transform !== undefined) {
    written.push(
      segmentOfKind('adobe', Uint8Array.of(0, 100, 0, 0, 0, 0, transform)),
    );
  }
  return written;
};

export const profileSegments = (profile: Uint8Array = new Uint8Array()) => {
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
