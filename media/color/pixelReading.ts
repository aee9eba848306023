import {
  codeOfChroma,
  codeOfSignal,
  levelsOf,
  signalOfCode,
  type CodeScale,
} from './levels';
import {invert, transform, tripleOf, type Triple} from './matrix';
import {isHdr, luminanceOf, nitsOfSignals} from './transfer';
import {ycbcrMatrix} from './ycbcr';

export interface PixelReading {
  bitDepth: number;
  /** Which of the two the file holds. The other is worked out from it. */
  stored: 'ycbcr' | 'rgb';
  ycbcr: Triple;
  /** Full range at `bitDepth`. An illegal colour lies outside that range. */
  rgb: Triple;
  alpha?: number;
  /** Luma, from 0 at black to 100 at white. */
  percent: number;
  /** Luminance, for PQ and HLG only. */
  nits?: number;
}

export const readingOfCodes = (
  {codes, isRgb, alpha}: {codes: Triple; isRgb: boolean; alpha?: number},
  scale: CodeScale,
): PixelReading => {
  const {bitDepth, transfer} = scale;
  const {neutral, chromaSpan} = levelsOf(scale);
  const signals = tripleOf(i =>
    isRgb || i === 0
      ? signalOfCode(scale, codes[i])
      : (codes[i] - neutral) / chromaSpan,
  );
  const toYcbcr = ycbcrMatrix(scale.matrix);
  const rgb = isRgb ? signals : transform(invert(toYcbcr), signals);
  const ycbcr = isRgb ? transform(toYcbcr, signals) : signals;
  return {
    bitDepth,
    stored: isRgb ? 'rgb' : 'ycbcr',
    ycbcr: tripleOf(i => (i ? codeOfChroma : codeOfSignal)(scale, ycbcr[i])),
    // Adding 0 turns a rounded -0 into 0.
    rgb: tripleOf(i => codeOfSignal({...scale, range: 'full'}, rgb[i]) + 0),
    alpha,
    percent: 100 * ycbcr[0],
    nits: isHdr(transfer)
      ? luminanceOf(nitsOfSignals(transfer, rgb))
      : undefined,
  };
};
