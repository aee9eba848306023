import type {Notation, Unit} from './Field';

type Write = (value: number, notation: Notation) => string;

/** Three significant digits, with decimal prefixes. */
const scaled =
  (symbols: string[]): Write =>
  (value, notation) => {
    let step = 0;
    let amount = value;
    for (; amount >= 999.5 && step < symbols.length - 1; step++) {
      amount /= 1000;
    }
    const decimals = step === 0 || amount >= 100 ? 0 : amount >= 10 ? 1 : 2;
    return `${notation.number(amount, 0, decimals)} ${symbols[step]}`;
  };

const suffixed =
  (suffix: string, minDecimals = 0, maxDecimals = minDecimals): Write =>
  (value, notation) =>
    notation.number(value, minDecimals, maxDecimals) + suffix;

const padded = (value: number, digits = 2) =>
  String(Math.floor(value)).padStart(digits, '0');

/** 01:02:03.456 */
export const clockText = (timeMs: number) => {
  const ms = Math.round(Math.abs(timeMs));
  const clock = [ms / 3600000, (ms / 60000) % 60, (ms / 1000) % 60];
  const sign = timeMs < 0 && ms > 0 ? '-' : '';
  return `${sign}${clock.map(part => padded(part)).join(':')}.${padded(ms % 1000, 3)}`;
};

/** 1:02:03, or 2:03 within the first hour. */
export const shortClockText = (timeMs: number) =>
  clockText(timeMs).replace(/^00:0?|^0|\.\d+$/g, '');

const WRITERS: Record<Unit, Write> = {
  bytes: scaled(['B', 'kB', 'MB', 'GB', 'TB']),
  bitsPerSecond: scaled(['b/s', 'kb/s', 'Mb/s', 'Gb/s']),
  milliseconds: clockText,
  framesPerSecond: suffixed(' fps', 3),
  hertz: (value, notation) => `${notation.number(value / 1000, 0, 3)} kHz`,
  pixels: suffixed(' px'),
  bits: suffixed('-bit'),
  degrees: suffixed('°', 0, 2),
  nits: suffixed(' nits', 0, 4),
  percent: suffixed('%', 0, 2),
  lufs: suffixed(' LUFS', 1),
  lu: suffixed(' LU', 1),
  dbtp: suffixed(' dBTP', 1),
};

export const amountText = (
  value: number,
  unit: Unit | undefined,
  notation: Notation,
) => (unit ? WRITERS[unit](value, notation) : notation.number(value, 0, 3));
