import type {Notation} from '../../media/fields/Field';
import {amountText} from '../../media/fields/units';

/** Three significant digits, or whole nits from 100 up. */
const nitsText = (nits: number, notation: Notation) =>
  amountText(
    nits >= 100 ? Math.round(nits) : Number(nits.toPrecision(3)),
    'nits',
    notation,
  );

/** Light for HDR, and otherwise the signal in percent. */
export const levelText = (
  {percent, nits}: {percent: number; nits?: number},
  notation: Notation,
) =>
  nits === undefined
    ? amountText(Number(percent.toFixed(1)) + 0, 'percent', notation)
    : nitsText(nits, notation);

const SMALLEST_SHARE = 0.01;

/** A few clipped pixels must not be rounded to none. */
export const shareText = (percent: number, notation: Notation) =>
  percent > 0 && percent < SMALLEST_SHARE
    ? `<${amountText(SMALLEST_SHARE, 'percent', notation)}`
    : amountText(percent, 'percent', notation);
