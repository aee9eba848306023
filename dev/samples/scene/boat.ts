import type {Hour} from './hours';
import {blend} from './light';
import {ramp} from './noise';

/** A sloop, `size` pixels from waterline to masthead, as its covered pixels. */
export const boatPixels = (hour: Hour, size: number) => {
  const pixels = [];
  for (let up = 0; up < size; up++) {
    for (let right = -size; right < size; right++) {
      const x = right / size;
      const y = up / size;
      // Each shape is how far the point lies inside it.
      const hull = Math.min(0.08 + 0.03 * x - y, 0.3 + y - Math.abs(x + 0.02));
      const mast = 0.007 - Math.abs(x);
      const mainsail = Math.min(y - 0.15, -x, x + 0.38 * (1 - y ** 1.5) - 0.01);
      const jib = Math.min(y - 0.12, x - 0.025, 0.4 * (0.92 - y) - x);
      const wood = Math.max(hull, mast);
      const cloth = Math.max(mainsail, jib);
      const cover = ramp(-0.8, 0.8, Math.max(wood, cloth) * size);
      const shade = wood > cloth ? 1 : 0.5 - 1.3 * Math.abs(x);
      if (cover > 0) {
        pixels.push({
          right,
          up,
          cover,
          light: blend(hour.sail, hour.rock, shade),
        });
      }
    }
  }
  return pixels;
};
