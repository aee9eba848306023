import type {Notation} from './Field';

/** The same in every region: for exports and the command. */
export const PLAIN: Notation = {
  number: (value, minDecimals = 0, maxDecimals = minDecimals) => {
    const rounded = Number(value.toFixed(maxDecimals));
    const padded = rounded.toFixed(minDecimals);
    return Number(padded) === rounded ? padded : String(rounded);
  },
  date: iso => iso,
};
