import {invert, transform, type Triple} from '../../../media/color/matrix';
import {srgbMatrix} from '../../../media/color/primaries';
import {
  PQ,
  REFERENCE_WHITE_NITS,
  signalOfNits,
  srgbCurve,
  srgbSignal,
} from '../../../media/color/transfer';
import {mix, random} from './noise';

/** Linear light in BT.709's primaries, where 1 is diffuse white. */
export type Light = Triple;

/** Turns light into one pixel of FFmpeg's `x2rgb10le`. */
export type Grade = (light: Light, x: number, y: number) => number;

const SUN_NITS = 1000;

export const lightOf = (rgb: number, gain = 1): Light => {
  const channel = (shift: number) =>
    gain * srgbCurve(((rgb >> shift) & 255) / 255);
  return [channel(16), channel(8), channel(0)];
};

export const blend = (from: Light, to: Light, amount: number): Light => [
  mix(from[0], to[0], amount),
  mix(from[1], to[1], amount),
  mix(from[2], to[2], amount),
];

export const brighten = (base: Light, added: Light, amount: number): Light => [
  base[0] + added[0] * amount,
  base[1] + added[1] * amount,
  base[2] + added[2] * amount,
];

/** Signals are tabled by the root of the level, which spends steps on shadows. */
const ROOT_STEPS = 2048;

const gradeOf = (signalOf: (level: number) => number): Grade => {
  const codes = Uint16Array.from({length: 4 * ROOT_STEPS}, (_, step) =>
    Math.round(1023 * signalOf((step / ROOT_STEPS) ** 2)),
  );
  const codeOf = (level: number) => codes[(Math.sqrt(level) * ROOT_STEPS) | 0];
  return ([r, g, b], x, y) => {
    const grain = 1 + 0.04 * (random(x, y) - 0.5);
    return (
      (codeOf(r * grain) << 20) | (codeOf(g * grain) << 10) | codeOf(b * grain)
    );
  };
};

/** Leaves levels alone up to half of `peak`, then eases them towards it. */
const rolledOff = (level: number, peak: number) =>
  level < peak / 2
    ? level
    : peak - (peak / 2) * Math.exp(1 - (2 * level) / peak);

export const SDR = gradeOf(level => srgbSignal(rolledOff(level, 1)));

const toPq = gradeOf(level =>
  signalOfNits(PQ, rolledOff(level * REFERENCE_WHITE_NITS, SUN_NITS)),
);
const TO_BT2020 = invert(srgbMatrix('bt2020'));

export const HDR10: Grade = (light, x, y) =>
  toPq(transform(TO_BT2020, light), x, y);

export const blendPixels = (from: number, to: number, amount: number) =>
  [20, 10, 0].reduce(
    (pixel, shift) =>
      pixel |
      (mix((from >> shift) & 1023, (to >> shift) & 1023, amount) << shift),
    0,
  );
