import type {Turn} from '../core/imageOperations';
import type {Rectangle, Size} from '../model/picture';

/** EXIF's orientations from 1 on, as bits: flips x, flips y, transposes. */
const TURN_BITS = [0, 1, 3, 2, 4, 6, 7, 5];

export const isOrientation = (value: unknown): value is number =>
  typeof value === 'number' && value - 1 in TURN_BITS;

/** What shows a picture upright. Viewers take a wrong value for 1. */
export const turnOf = (orientation = 1): Turn => {
  const bits = TURN_BITS[orientation - 1] ?? 0;
  return {flipsX: !!(bits & 1), flipsY: !!(bits & 2), transposes: !!(bits & 4)};
};

export const isUpright = ({flipsX, flipsY, transposes}: Turn) =>
  !flipsX && !flipsY && !transposes;

export const composedOrientation = (first: number, second: number) => {
  const {flipsX, flipsY, transposes} = turnOf(second);
  const [x, y] = turnOf(first).transposes ? [flipsY, flipsX] : [flipsX, flipsY];
  const bits = Number(x) + 2 * Number(y) + 4 * Number(transposes);
  return TURN_BITS.indexOf(TURN_BITS[first - 1] ^ bits) + 1;
};

export const turnedSize = ({width, height}: Size, turn: Turn): Size =>
  turn.transposes ? {width: height, height: width} : {width, height};

/** Where a part of a picture of the size `whole` comes to lie. */
export const turnedRectangle = (part: Rectangle, whole: Size, turn: Turn) => {
  const x = turn.flipsX ? whole.width - part.x - part.width : part.x;
  const y = turn.flipsY ? whole.height - part.y - part.height : part.y;
  return {
    ...(turn.transposes ? {x: y, y: x} : {x, y}),
    ...turnedSize(part, turn),
  };
};
