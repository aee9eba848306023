export const mix = (from: number, to: number, amount: number) =>
  from + (to - from) * amount;

/** Eases from 0 at `from` to 1 at `to`. */
export const ramp = (from: number, to: number, value: number) => {
  const t = Math.min(Math.max((value - from) / (to - from), 0), 1);
  return t * t * (3 - 2 * t);
};

/** From 0 to 1, and always the same for the same whole numbers. */
export const random = (x: number, y: number) => {
  const seed = Math.imul(x, 374761393) + Math.imul(y, 668265263);
  const mixed = Math.imul(seed ^ (seed >>> 13), 1274126177);
  return ((mixed ^ (mixed >>> 16)) & 0xffffff) / 0x1000000;
};

export const noise = (x: number, y: number) => {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const across = ramp(0, 1, x - column);
  return mix(
    mix(random(column, row), random(column + 1, row), across),
    mix(random(column, row + 1), random(column + 1, row + 1), across),
    ramp(0, 1, y - row),
  );
};

/** Noise with ever finer detail, as clouds and rock have. */
export const roughNoise = (x: number, y: number, octaves: number) => {
  let sum = 0;
  for (let octave = 0, scale = 1; octave < octaves; octave++, scale *= 2) {
    sum += noise(x * scale + 17.3 * octave, y * scale) / (2 * scale);
  }
  return sum;
};
