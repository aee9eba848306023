import {clamp} from '../clamp';

/** BS.1770 looks for peaks at four times the usual rates, or 176.4 kHz and up. */
const PEAK_RATE = 176400;
const MAX_FACTOR = 24;
const TAPS = 32;
const KAISER_BETA = 9;

/** The modified Bessel function of order 0, by its series. */
const bessel = (x: number) => {
  let sum = 1;
  for (let k = 1, term = 1; term > 1e-12; k++) {
    term *= (x / 2 / k) ** 2;
    sum += term;
  }
  return sum;
};

/** A sinc in a Kaiser window, for a sample this far from the wanted place. */
const weightAt = (distance: number) => {
  const sinc = Math.sin(Math.PI * distance) / (Math.PI * distance);
  const reach = Math.sqrt(1 - ((2 * distance) / TAPS) ** 2);
  return (sinc * bessel(KAISER_BETA * reach)) / bessel(KAISER_BETA);
};

/** For each place between two samples, the weights of the 32 samples around it. */
export const oversamplingFor = (sampleRate: number) => {
  const factor = clamp(Math.ceil(PEAK_RATE / sampleRate), 1, MAX_FACTOR);
  return Array.from({length: factor - 1}, (_, place) =>
    Array.from({length: TAPS}, (__, tap) =>
      weightAt(TAPS / 2 - 1 + (place + 1) / factor - tap),
    ),
  );
};
