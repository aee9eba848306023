import type {ColorDescription} from './ColorDescription';
import {invert, tripleOf, type Matrix, type Triple} from './matrix';
import {srgbMatrix} from './primaries';
import {
  curveOf,
  HLG,
  hlgGain,
  isHdr,
  PEAK_NITS,
  REFERENCE_WHITE_NITS,
  srgbCurve,
  srgbSignal,
} from './transfer';
import {ycbcrMatrix} from './ycbcr';

/** A function's values at even steps from 0 to 1. The core interpolates. */
type Table = number[];

/** Colour as the core takes it. cpp/picture/ColorTables.h reads this. */
export interface ColorTables {
  isFullRange: boolean;
  toRgb: Matrix;
  toYcbcr: Matrix;
  /** Absent when the signal can go to an sRGB screen as it is. */
  light?: {
    /** From signal to light: one for all channels, or one for each. */
    curves: Table[];
    peakNits?: number;
    /** A factor, by the fourth root of luminance. */
    systemGain?: {weights: Triple; table: Table};
    toScreen: Matrix;
    /** A factor, by the fourth root of the largest channel. */
    toneGain?: Table;
    /** The screen's signal, by the square root of light. */
    screenSignal: Table;
  };
}

const STEPS = 1024;

/** So close to sRGB that players show them unconverted. */
const SCREEN_PRIMARIES = ['bt709', 'bt470bg', 'smpte170m', 'smpte240m'];

/** As a share of the screen's white: light below it is left as it is. */
const KNEE = 0.5;

const tableOf = (valueAt: (position: number) => number) =>
  Array.from({length: STEPS + 1}, (_, step) => valueAt(step / STEPS));

/** One curve for every file, so that two grades can be compared by eye. */
const toneGain = (light: number, peakNits: number) => {
  const scale = peakNits / REFERENCE_WHITE_NITS;
  const excess = (light * scale - KNEE) / (1 - KNEE);
  return excess <= 0
    ? scale
    : (KNEE + ((1 - KNEE) * excess) / (1 + excess)) / light;
};

const lightTables = ({transfer, primaries, profile}: ColorDescription) => ({
  curves: (profile?.curves ?? [curveOf(transfer)]).map(tableOf),
  peakNits: PEAK_NITS[transfer],
  systemGain:
    transfer === HLG
      ? {
          weights: ycbcrMatrix('bt2020nc')[0],
          table: tableOf(root => hlgGain(root ** 4)),
        }
      : undefined,
  toScreen: srgbMatrix(profile?.toXyzD50 ?? primaries),
  toneGain: isHdr(transfer)
    ? tableOf(root => toneGain(root ** 4, PEAK_NITS[transfer]))
    : undefined,
  screenSignal: tableOf(root => srgbSignal(root ** 2)),
});

export const colorTables = (color: ColorDescription): ColorTables => {
  const toYcbcr = ycbcrMatrix(color.matrix);
  const suitsScreen =
    !color.profile &&
    curveOf(color.transfer) === srgbCurve &&
    SCREEN_PRIMARIES.includes(color.primaries);
  return {
    isFullRange: color.range === 'full',
    toRgb: color.unreadable
      ? tripleOf((): Triple => [1, 0, 0])
      : invert(toYcbcr),
    toYcbcr,
    light: suitsScreen ? undefined : lightTables(color),
  };
};
