import type {Rational} from './model/mediaInfo';

const commonDivisor = (a: number, b: number): number =>
  b === 0 ? a : commonDivisor(b, a % b);

/** Two whole numbers in lowest terms, or nothing unless both are positive. */
export const ratioOf = (num = 0, den = 0): Rational | undefined => {
  if (!(num > 0 && den > 0 && Number.isFinite(num + den))) {
    return undefined;
  }
  const divisor = commonDivisor(num, den);
  return {num: num / divisor, den: den / divisor};
};

export const quotientOf = ({num, den}: Rational) => num / den;
