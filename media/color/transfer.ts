import {clamp} from '../clamp';
import {dot, tripleOf, type Triple} from './matrix';
import {ycbcrMatrix} from './ycbcr';

/** From a signal to linear light, both from 0 to 1. */
export type Curve = (signal: number) => number;

export const PQ = 'smpte2084';
export const HLG = 'arib-std-b67';

/** HLG is read as on BT.2100's reference display. */
export const PEAK_NITS: Record<string, number> = {[PQ]: 10000, [HLG]: 1000};

export const REFERENCE_WHITE_NITS = 203;

export const isHdr = (transfer: string) => transfer === PQ || transfer === HLG;

const M1 = 2610 / 16384;
const M2 = 2523 / 32;
const C1 = 3424 / 4096;
const C2 = 2413 / 128;
const C3 = 2392 / 128;

const A = 0.17883277;
const B = 1 - 4 * A;
const C = 0.5 - A * Math.log(4 * A);
const HLG_GAMMA = 1.2;

const CURVES: Record<string, Curve> = {
  [PQ]: signal => {
    const root = signal ** (1 / M2);
    return (Math.max(root - C1, 0) / (C2 - C3 * root)) ** (1 / M1);
  },
  [HLG]: signal =>
    signal <= 0.5 ? signal ** 2 / 3 : (Math.exp((signal - C) / A) + B) / 12,
  linear: signal => signal,
  smpte428: signal => signal ** 2.6,
};

export const srgbCurve: Curve = signal =>
  signal <= 0.04045 ? signal / 12.92 : ((signal + 0.055) / 1.055) ** 2.4;

export const srgbSignal = (light: number) =>
  light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055;

/** Ordinary video goes to the screen as it is, so it takes the screen's curve. */
export const curveOf = (transfer: string) => CURVES[transfer] ?? srgbCurve;

/** HLG's system gamma works on luminance, and not on each channel. */
export const hlgGain = (luminance: number) => luminance ** (HLG_GAMMA - 1);

export const luminanceOf = (light: Triple) =>
  dot(ycbcrMatrix('bt2020nc')[0], light);

/** The displayed light of PQ or HLG signals. */
export const nitsOfSignals = (transfer: string, signals: Triple) => {
  const light = tripleOf(i => curveOf(transfer)(clamp(signals[i], 0, 1)));
  const gain = transfer === HLG ? hlgGain(luminanceOf(light)) : 1;
  return tripleOf(i => light[i] * gain * PEAK_NITS[transfer]);
};

export const nitsOfGray = (transfer: string, signal: number) =>
  nitsOfSignals(transfer, [signal, signal, signal])[0];

/** The PQ or HLG signal of a grey. */
export const signalOfNits = (transfer: string, nits: number) => {
  const light = nits / PEAK_NITS[transfer];
  if (transfer === PQ) {
    const power = light ** M1;
    return ((C1 + C2 * power) / (1 + C3 * power)) ** M2;
  }
  const scene = light ** (1 / HLG_GAMMA);
  return scene <= 1 / 12
    ? Math.sqrt(3 * scene)
    : A * Math.log(12 * scene - B) + C;
};

/** FFmpeg's names with their ITU-T H.273 codes. */
export const TRANSFER_CODES: Record<string, number | undefined> = {
  bt709: 1,
  bt470m: 4,
  bt470bg: 5,
  smpte170m: 6,
  smpte240m: 7,
  linear: 8,
  log100: 9,
  log316: 10,
  'iec61966-2-4': 11,
  bt1361e: 12,
  'iec61966-2-1': 13,
  'bt2020-10': 14,
  'bt2020-12': 15,
  [PQ]: 16,
  smpte428: 17,
  [HLG]: 18,
};

export const transferOfCode = (code: number) =>
  Object.keys(TRANSFER_CODES).find(name => TRANSFER_CODES[name] === code);
