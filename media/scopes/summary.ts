import {signalOfCode, type CodeScale} from '../color/levels';
import {isHdr, nitsOfGray} from '../color/transfer';
import type {LumaCounts} from '../core/pictureOperations';
import type {LumaLevel, ScopeSummary} from './Scopes';

const levelOf = (code: number, scale: CodeScale): LumaLevel => {
  const {transfer} = scale;
  const signal = signalOfCode(scale, code);
  const nits = isHdr(transfer) ? nitsOfGray(transfer, signal) : undefined;
  return {code, percent: 100 * signal, nits};
};

export const summaryOf = (luma: LumaCounts, scale: CodeScale): ScopeSummary => {
  const percentOf = (count: number) => (100 * count) / luma.pixels;
  const clippedBlack = luma.belowBlack + luma.atBlack;
  const clippedWhite = luma.aboveWhite + luma.atWhite;
  return {
    minLuma: levelOf(luma.min, scale),
    maxLuma: levelOf(luma.max, scale),
    averageLuma: levelOf(luma.sum / luma.pixels, scale),
    clippedPercent: percentOf(clippedBlack + clippedWhite),
    clippedBlackPercent: percentOf(clippedBlack),
    clippedWhitePercent: percentOf(clippedWhite),
    belowLegalPercent: percentOf(luma.belowBlack),
    aboveLegalPercent: percentOf(luma.aboveWhite),
  };
};
