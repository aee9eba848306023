import type {Phrase} from '../phrase';
import {messages} from './messages';
import {isHdr, signalOfNits} from './transfer';

/** Luma from `from` up to `to` is painted in `color`; the rest stays grey. */
export interface ExposureBand {
  label: Phrase;
  /** #rrggbb */
  color: string;
  /** Absent at an open end. */
  from?: number;
  to?: number;
}

const PURPLE = '#8e3bd9';
const BLUE = '#2b6bff';
const GREEN = '#2fbf4f';
const PINK = '#ff8fb8';
const CYAN = '#35dbe0';
const YELLOW = '#ffe030';
const RED = '#ff2d20';

const SDR_BANDS: ExposureBand[] = [
  {label: messages.black(), color: PURPLE, to: 1},
  {label: messages.nearBlack(), color: BLUE, from: 1, to: 5},
  {label: messages.middleGray(), color: GREEN, from: 38, to: 45},
  {label: messages.skin(), color: PINK, from: 60, to: 70},
  {label: messages.nearWhite(), color: YELLOW, from: 94, to: 99},
  {label: messages.white(), color: RED, from: 99},
];

const HDR_BANDS: ExposureBand[] = [
  {label: messages.black(), color: PURPLE, to: 0.01},
  {label: messages.nearBlack(), color: BLUE, from: 0.01, to: 0.5},
  {label: messages.middleGray(), color: GREEN, from: 22, to: 30},
  {label: messages.skin(), color: PINK, from: 65, to: 110},
  {label: messages.referenceWhite(), color: CYAN, from: 185, to: 225},
  {label: messages.highlight(), color: YELLOW, from: 400, to: 950},
  {label: messages.peak(), color: RED, from: 950},
];

/** The key to the false-colour view. */
export const exposureKey = (transfer: string) =>
  isHdr(transfer)
    ? {unit: 'nits' as const, bands: HDR_BANDS}
    : {unit: 'percent' as const, bands: SDR_BANDS};

/** The same bands as the core takes them: in signal, with 0xrrggbb colours. */
export const exposureSignals = (transfer: string) => {
  const signalOf = (level: number) =>
    isHdr(transfer) ? signalOfNits(transfer, level) : level / 100;
  return exposureKey(transfer).bands.map(({from, to, color}) => ({
    from: from === undefined ? -1 : signalOf(from),
    to: to === undefined ? 2 : signalOf(to),
    color: parseInt(color.slice(1), 16),
  }));
};
