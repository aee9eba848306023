import type {Notation, Unit} from '../fields/Field';
import {PLAIN} from '../fields/notation';

interface Scale {
  /** The first is the one that we write. */
  symbols: string[];
  factor: number;
  /** People write it with decimals, so that 23,976 is not 23976. */
  isFractional?: boolean;
}

const whole = (factor: number, ...symbols: string[]) => ({symbols, factor});
const fractional = (factor: number, ...symbols: string[]): Scale => ({
  symbols,
  factor,
  isFractional: true,
});
const bitsASecond = (prefix: string) =>
  ['b/s', 'bps', 'bit/s', 'bits/s', 'bit', ''].map(unit => prefix + unit);

/** Largest first. The last also serves a number that has no unit. */
const SCALES: Record<Unit | 'none', Scale[]> = {
  bitsPerSecond: [
    fractional(1e9, ...bitsASecond('G')),
    fractional(1e6, ...bitsASecond('M')),
    whole(1e3, ...bitsASecond('k')),
    whole(1, ...bitsASecond('')),
  ],
  bytes: [
    fractional(1e12, 'TB'),
    fractional(1e9, 'GB'),
    fractional(2 ** 30, 'GiB'),
    whole(1e6, 'MB'),
    whole(2 ** 20, 'MiB'),
    whole(1e3, 'kB'),
    whole(2 ** 10, 'KiB'),
    whole(1, 'B', 'bytes'),
  ],
  milliseconds: [
    fractional(3600000, 'h', 'hr', 'hour', 'hours'),
    fractional(60000, 'min', 'm', 'mins', 'minute', 'minutes'),
    fractional(1000, 's', 'sec', 'secs', 'second', 'seconds'),
    whole(1, 'ms'),
  ],
  hertz: [fractional(1000, 'kHz', 'k'), whole(1, 'Hz')],
  framesPerSecond: [fractional(1, 'fps', 'p')],
  pixels: [whole(1, 'px', 'pixels')],
  bits: [whole(1, 'bit', 'bits', '-bit')],
  degrees: [fractional(1, '°', 'deg', 'degrees')],
  nits: [whole(1, 'nits', 'nit', 'cd/m²', 'cd/m2')],
  percent: [fractional(1, '%')],
  lufs: [fractional(1, 'LUFS', 'LKFS')],
  lu: [fractional(1, 'LU')],
  dbtp: [fractional(1, 'dBTP', 'dB')],
  none: [fractional(1, '', 'frames', 'channels', 'ch')],
};

const THOUSANDS = /^[1-9]\d{0,2}([.,\s'’])\d{3}(\1\d{3})*(?!\1)([.,]\d+)?$/;
const CLOCK = /^(?:(\d+):)?(\d+):([0-5]\d(?:[.,]\d+)?)$/;
const AMOUNT = /^([-+]?)\s*([\d.,\s'’]*\d)(?:\s*[/:]\s*([\d.,]+))?\s*(\D.*)?$/;

const numberOf = (digits: string, isFractional = true) => {
  const [, mark, more, decimals] = THOUSANDS.exec(digits) ?? [];
  const isDecimal = isFractional && !more && !decimals && /[.,]/.test(mark);
  const plain = mark && !isDecimal ? digits.split(mark).join('') : digits;
  return Number(plain.replace(',', '.'));
};

/** Whatever the case, except that MB/s means bytes and is not a bitrate. */
const scaleOf = (symbol: string, scales: Scale[]) =>
  /B(\/s|ps)$/.test(symbol)
    ? undefined
    : scales.find(({symbols}) =>
        symbols.some(known => known.toLowerCase() === symbol.toLowerCase()),
      );

/** Drops the error that multiplying binary fractions leaves. */
const tidied = (value: number) => Number(value.toPrecision(15)) + 0;

/** Reads `29,97`, `30000/1001`, `8 Mb/s`, `48 000`, `1:30` or `−23 LUFS`. */
export const parseNumber = (typed: string, unit: Unit | undefined) => {
  const text = typed.trim().replace(/^[−–‑]/, '-');
  if (unit === 'milliseconds' && text.includes(':')) {
    const [, hours = 0, minutes, seconds] = CLOCK.exec(text) ?? [];
    const total = seconds && (+hours * 60 + +minutes) * 60 + numberOf(seconds);
    return typeof total === 'number'
      ? {value: tidied(total * 1000), hasUnit: true}
      : undefined;
  }
  const [, sign, digits, divisor = '1', symbol] = AMOUNT.exec(text) ?? [];
  const scales = SCALES[unit ?? 'none'];
  const scale = symbol ? scaleOf(symbol, scales) : scales.at(-1);
  if (!digits || !scale) {
    return undefined;
  }
  const size =
    (numberOf(digits, scale.isFractional === true) * scale.factor) /
    numberOf(divisor);
  return Number.isFinite(size)
    ? {value: tidied(sign === '-' ? -size : size), hasUnit: Boolean(symbol)}
    : undefined;
};

/** Writes a number so that `parseNumber` gives it back, unrounded. */
export const exactText = (
  value: number,
  unit: Unit | undefined,
  notation: Notation,
) => {
  const scales = SCALES[unit ?? 'none'];
  const write = ({factor, symbols}: Scale, style: Notation, decimals: number) =>
    `${style.number(value / factor, 0, decimals)} ${symbols[0]}`.trim();
  const base = scales[scales.length - 1];
  const fitting = scales.filter(
    scale => scale === base || Math.abs(value) >= scale.factor,
  );
  const readsBack = (text: string) =>
    parseNumber(text, unit)?.value === tidied(value);
  for (const style of [notation, PLAIN]) {
    const scale = fitting.find(each => readsBack(write(each, style, 3)));
    if (scale) {
      return write(scale, style, 3);
    }
  }
  const fractions = [3, 9, 16, 1001].map(over =>
    `${Math.round(value * over)}/${over} ${base.symbols[0]}`.trim(),
  );
  return (
    fractions.find(readsBack) ??
    // A fourth decimal keeps 1.234 from being read as thousands.
    write(base, PLAIN, 12).replace(/\.\d{3}\b/, '$&0')
  );
};
