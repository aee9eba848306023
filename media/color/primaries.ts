import {
  invert,
  multiply,
  transform,
  transpose,
  tripleOf,
  type Matrix,
  type Triple,
} from './matrix';

const xyzOf = (x: number, y: number): Triple => [x, y, 1 - x - y];
const whiteOf = (x: number, y: number) => tripleOf(i => xyzOf(x, y)[i] / y);

const D65 = whiteOf(0.3127, 0.329);
const C = whiteOf(0.31, 0.316);
const ICC_WHITE: Triple = [0.9642, 1, 0.8249];
const SMPTE_C = [0.63, 0.34, 0.31, 0.595, 0.155, 0.07];
const P3 = [0.68, 0.32, 0.265, 0.69, 0.15, 0.06];

/** The ITU-T H.273 code; x and y of red, green and blue; and white. */
const PRIMARIES: Record<string, [number, number[], Triple]> = {
  bt709: [1, [0.64, 0.33, 0.3, 0.6, 0.15, 0.06], D65],
  bt470m: [4, [0.67, 0.33, 0.21, 0.71, 0.14, 0.08], C],
  bt470bg: [5, [0.64, 0.33, 0.29, 0.6, 0.15, 0.06], D65],
  smpte170m: [6, SMPTE_C, D65],
  smpte240m: [7, SMPTE_C, D65],
  film: [8, [0.681, 0.319, 0.243, 0.692, 0.145, 0.049], C],
  bt2020: [9, [0.708, 0.292, 0.17, 0.797, 0.131, 0.046], D65],
  smpte428: [10, [1, 0, 0, 1, 0, 0], [1, 1, 1]],
  smpte431: [11, P3, whiteOf(0.314, 0.351)],
  smpte432: [12, P3, D65],
  ebu3213: [22, [0.63, 0.34, 0.295, 0.605, 0.155, 0.077], D65],
};

const BRADFORD: Matrix = [
  [0.8951, 0.2664, -0.1614],
  [-0.7502, 1.7135, 0.0367],
  [0.0389, -0.0685, 1.0296],
];

const scaleColumns = (matrix: Matrix, factors: Triple) =>
  tripleOf(row => tripleOf(column => matrix[row][column] * factors[column]));

const adaptedToD65 = (toXyz: Matrix, white: Triple) => {
  const [from, to] = [white, D65].map(xyz => transform(BRADFORD, xyz));
  const gains = tripleOf(i => to[i] / from[i]);
  return multiply(
    multiply(scaleColumns(invert(BRADFORD), gains), BRADFORD),
    toXyz,
  );
};

const xyzMatrix = (name: string) => {
  const [, xy, white] = PRIMARIES[name] ?? PRIMARIES.bt709;
  const corners = transpose(tripleOf(i => xyzOf(xy[2 * i], xy[2 * i + 1])));
  const toXyz = scaleColumns(corners, transform(invert(corners), white));
  return adaptedToD65(toXyz, white);
};

/** To linear sRGB, from named primaries or from an ICC profile's matrix. */
export const srgbMatrix = (source: string | Matrix) =>
  multiply(
    invert(xyzMatrix('bt709')),
    typeof source === 'string'
      ? xyzMatrix(source)
      : adaptedToD65(source, ICC_WHITE),
  );

export const primariesCode = (name: string): number | undefined =>
  PRIMARIES[name]?.[0];

export const primariesOfCode = (code: number) =>
  Object.keys(PRIMARIES).find(name => primariesCode(name) === code);
