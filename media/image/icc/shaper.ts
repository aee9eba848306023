import {codeAt, viewOf} from '../../bytes/bytes';
import {clamp} from '../../clamp';
import type {ColorDescription} from '../../color/ColorDescription';
import {tripleOf, type Matrix} from '../../color/matrix';
import type {Curve} from '../../color/transfer';
import {tagData, tagsOfProfile} from './profile';

/** Any matrix that adds up to D50 leaves a grey picture neutral. */
const GRAY_TO_XYZ: Matrix = [
  [0.9642, 0, 0],
  [0, 1, 0],
  [0, 0, 0.8249],
];

const fixedNumbers = (data: Uint8Array, start: number) =>
  Array.from(
    {length: Math.min((data.length - start) / 4, 7)},
    (_, index) => viewOf(data).getInt32(start + 4 * index) / 65536,
  );

const sampledCurve = (data: Uint8Array): Curve | undefined => {
  const view = viewOf(data);
  const count = view.getUint32(8);
  const sample = (index: number) =>
    view.getUint16(12 + 2 * clamp(index, 0, count - 1));
  if (data.length < 12 + 2 * count) {
    return undefined;
  }
  if (count < 2) {
    return signal => signal ** (count === 0 ? 1 : sample(0) / 256);
  }
  return signal => {
    const position = signal * (count - 1);
    const below = Math.floor(position);
    const rise = (sample(below + 1) - sample(below)) * (position - below);
    return (sample(below) + rise) / 65535;
  };
};

/** The five function types of ICC.1, 10.18. */
const parametricCurve = (data: Uint8Array): Curve | undefined => {
  const [g, a, b, c, d, e, f] = fixedNumbers(data, 12);
  const power = (x: number) => Math.max(a * x + b, 0) ** g;
  const curves: Curve[] = [
    x => x ** g,
    power,
    x => power(x) + c,
    x => (x >= d ? power(x) : c * x),
    x => (x >= d ? power(x) + e : c * x + f),
  ];
  return curves[data[9]];
};

const curveOf = (data: Uint8Array = new Uint8Array()) => {
  const type = data.length >= 12 && codeAt(data, 0);
  const curve =
    type === 'curv'
      ? sampledCurve(data)
      : type === 'para' && parametricCurve(data);
  return curve && [0, 0.5, 1].map(curve).every(Number.isFinite)
    ? curve
    : undefined;
};

/** A profile's curves and matrix. One made only of lookup tables has none. */
export const shaperOf = (profile: Uint8Array): ColorDescription['profile'] => {
  const tags = tagsOfProfile(profile);
  const gray = curveOf(tagData(tags, 'kTRC'));
  if (gray) {
    return {toXyzD50: GRAY_TO_XYZ, curves: [gray, gray, gray]};
  }
  const [red, green, blue] = tripleOf(i =>
    curveOf(tagData(tags, `${'rgb'[i]}TRC`)),
  );
  const columns = tripleOf(i =>
    fixedNumbers(tagData(tags, `${'rgb'[i]}XYZ`) ?? new Uint8Array(8), 8),
  );
  return red && green && blue && columns.every(({length}) => length >= 3)
    ? {
        toXyzD50: tripleOf(row => tripleOf(column => columns[column][row])),
        curves: [red, green, blue],
      }
    : undefined;
};
