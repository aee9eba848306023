import type {Rational} from '../model/mediaInfo';
import {quotientOf} from '../ratio';

const NTSC_RATES = [12, 15, 24, 30, 48, 60, 120, 240];

/** The whole rate and the NTSC rate beside a measured one, the nearer first. */
export const usualRatesNear = (rate: number): Rational[] => {
  const ntsc = Math.round(rate * 1.001);
  const distance = (usual: Rational) => Math.abs(quotientOf(usual) - rate);
  return [
    {num: Math.round(rate), den: 1},
    ...(NTSC_RATES.includes(ntsc) ? [{num: 1000 * ntsc, den: 1001}] : []),
  ].sort((a, b) => distance(a) - distance(b));
};

/** FFmpeg approximates some rates, giving 19001/317 for 60000/1001. */
export const tidyRate = (stated: Rational) => {
  const [usual] = usualRatesNear(quotientOf(stated));
  const error = Math.abs(quotientOf(usual) / quotientOf(stated) - 1);
  const isDecimal = 1e6 % stated.den === 0;
  return error < 2e-5 && !isDecimal ? usual : stated;
};
