import type {ColorTags} from './ColorDescription';

/** All that gives a code its place on a scope. */
export interface CodeScale extends Omit<ColorTags, 'primaries'> {
  bitDepth: number;
}

/** The codes that BT.2100 gives to black, white and no colour. */
export const levelsOf = ({
  bitDepth,
  range,
}: Pick<CodeScale, 'bitDepth' | 'range'>) => {
  const unit = 2 ** (bitDepth - 8);
  const top = 2 ** bitDepth - 1;
  const neutral = 128 * unit;
  return range === 'full'
    ? {black: 0, white: top, neutral, chromaSpan: top}
    : {black: 16 * unit, white: 235 * unit, neutral, chromaSpan: 224 * unit};
};

/** 0 at black and 1 at white; an illegal code lies beyond them. */
export const signalOfCode = (scale: CodeScale, code: number) => {
  const {black, white} = levelsOf(scale);
  return (code - black) / (white - black);
};

export const codeOfSignal = (scale: CodeScale, signal: number) => {
  const {black, white} = levelsOf(scale);
  return Math.round(black + signal * (white - black));
};

export const codeOfChroma = (scale: CodeScale, chroma: number) => {
  const {neutral, chromaSpan} = levelsOf(scale);
  return Math.min(Math.round(neutral + chroma * chromaSpan), 2 * neutral - 1);
};
