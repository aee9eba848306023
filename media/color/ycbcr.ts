import type {Matrix} from './matrix';

const weighted = (kr: number, kb: number): Matrix => {
  const kg = 1 - kr - kb;
  return [
    [kr, kg, kb],
    [-kr / (2 - 2 * kb), -kg / (2 - 2 * kb), 0.5],
    [0.5, -kg / (2 - 2 * kr), -kb / (2 - 2 * kr)],
  ];
};

const MATRICES: Record<string, Matrix> = {
  bt709: weighted(0.2126, 0.0722),
  bt470bg: weighted(0.299, 0.114),
  smpte170m: weighted(0.299, 0.114),
  bt2020nc: weighted(0.2627, 0.0593),
  smpte240m: weighted(0.212, 0.087),
  fcc: weighted(0.3, 0.11),
  ycgco: [
    [0.25, 0.5, 0.25],
    [-0.25, 0.5, -0.25],
    [0.5, 0, -0.5],
  ],
};

export const isKnownMatrix = (name: string) => name in MATRICES;

/** From R′G′B′ to Y′, from 0 to 1, and Cb and Cr, from -0.5 to 0.5. */
export const ycbcrMatrix = (name: string) => MATRICES[name] ?? MATRICES.bt709;
