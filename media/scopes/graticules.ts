import {codeOfChroma, codeOfSignal, type CodeScale} from '../color/levels';
import {transform, tripleOf, type Triple} from '../color/matrix';
import {HLG, isHdr, PQ, signalOfNits} from '../color/transfer';
import {ycbcrMatrix} from '../color/ycbcr';

/** A vectorscope trace is this many points each way. */
const VECTOR_CELLS = 256;

/** A waveform has a row, and a histogram a bar, for each code up to this many. */
const MAX_LEVELS = 512;

const PERCENT_MARKS = [0, 25, 50, 75, 100];
const NIT_MARKS: Record<string, number[]> = {
  [PQ]: [0, 1, 10, 100, 203, 1000, 4000, 10000],
  [HLG]: [0, 10, 50, 100, 203, 500, 1000],
};

const BARS = {
  R: [1, 0, 0],
  Mg: [1, 0, 1],
  B: [0, 0, 1],
  Cy: [0, 1, 1],
  G: [0, 1, 0],
  Yl: [1, 1, 0],
} satisfies Record<string, Triple>;

const SKIN_TONE_RADIANS = (123 * Math.PI) / 180;

/** The middle of the cell in which a code is counted, from 0 to 1. */
const placeOfCode = (code: number, bitDepth: number, cells: number) =>
  (Math.floor((code * cells) / 2 ** bitDepth) + 0.5) / cells;

const placeOfSignal = (scale: CodeScale, signal: number) =>
  placeOfCode(
    codeOfSignal(scale, signal),
    scale.bitDepth,
    Math.min(2 ** scale.bitDepth, MAX_LEVELS),
  );

/**
 * The level axis, which spans every code. A position runs from 0 to 1: up from
 * the bottom of a waveform, or from the left of a histogram.
 */
export const levelGraticule = (scale: CodeScale) => {
  const {transfer, range} = scale;
  const signalOf = (value: number) =>
    isHdr(transfer) ? signalOfNits(transfer, value) : value / 100;
  return {
    unit: isHdr(transfer) ? ('nits' as const) : ('percent' as const),
    marks: (NIT_MARKS[transfer] ?? PERCENT_MARKS).map(value => ({
      value,
      position: placeOfSignal(scale, signalOf(value)),
    })),
    /** Absent in full range, where no code is illegal. */
    legalRange:
      range === 'limited'
        ? {from: placeOfSignal(scale, 0), to: placeOfSignal(scale, 1)}
        : undefined,
  };
};

/** Points run from 0 to 1, from the top left of the square trace. */
export const vectorGraticule = (scale: CodeScale) => {
  const placeOf = (chroma: number) =>
    placeOfCode(codeOfChroma(scale, chroma), scale.bitDepth, VECTOR_CELLS);
  const pointOf = (cb: number, cr: number) => ({
    x: placeOf(cb),
    y: 1 - placeOf(cr),
  });
  return {
    center: pointOf(0, 0),
    /** The skin-tone line runs from the centre to here. */
    skinTone: pointOf(
      Math.cos(SKIN_TONE_RADIANS) / 2,
      Math.sin(SKIN_TONE_RADIANS) / 2,
    ),
    targets: ([75, 100] as const).flatMap(percent =>
      (Object.keys(BARS) as (keyof typeof BARS)[]).map(name => {
        const [, cb, cr] = transform(
          ycbcrMatrix(scale.matrix),
          tripleOf(i => (BARS[name][i] * percent) / 100),
        );
        return {name, percent, ...pointOf(cb, cr)};
      }),
    ),
  };
};
