import type {Hour} from './hours';
import {blend, brighten, type Light} from './light';
import {noise, ramp, random, roughNoise} from './noise';

// Places are in picture heights: `u` to the right of the sun, `v` above the shore.

const SUN_RADIUS = 0.022;
const TREE_SPACING = 0.007;

/** From the farthest to the nearest. */
const RANGES = [
  {height: 0.42, peaks: 2.1, haze: 0.62, pass: 0.42, snowLine: 0.2},
  {height: 0.27, peaks: 2.7, haze: 0.36, pass: 0.3, snowLine: 1},
  {height: 0.17, peaks: 1.9, haze: 0.15, pass: 0.14, snowLine: 1},
];

const crestAt = (u: number, index: number) => {
  const {height, peaks, pass} = RANGES[index];
  let ridges = 0;
  for (let scale = 1; scale < 200; scale *= 2.1) {
    const wave = noise(u * peaks * scale + 40, 7 * index + 3);
    ridges += (1 - Math.abs(2 * wave - 1)) / (2 * scale ** 1.1);
  }
  const valley = pass + (1 - pass) * ramp(0, 0.62, Math.abs(u + 0.06 * index));
  return height * (0.25 + 0.85 * ridges) * valley;
};

const skyAt = (hour: Hour, u: number, v: number, toSun: number) => {
  let light = blend(hour.horizon, hour.sky, ramp(0.05, 0.4, v));
  light = blend(light, hour.zenith, ramp(0.2, 0.62, v));
  if (hour.hasStars) {
    const star = random(Math.floor(u * 700), Math.floor(v * 700)) ** 900;
    light = brighten(light, hour.sun, star * v);
  }
  light = brighten(
    light,
    hour.sun,
    ramp(SUN_RADIUS + 0.003, SUN_RADIUS - 0.003, toSun),
  );
  const distance = 1 / (v + 0.16);
  const x = u * distance * 1.3 + 9;
  const cloud = roughNoise(x, distance * 4.2, 6);
  const underside = cloud - roughNoise(x, distance * 4.2 + 0.14, 4);
  return blend(
    light,
    blend(hour.cloudShade, hour.cloudLit, ramp(-0.05, 0.2, underside)),
    0.9 * ramp(0.48, 0.7, cloud) * ramp(0.17, 0.34, v),
  );
};

const slopeAt = (
  hour: Hour,
  u: number,
  v: number,
  index: number,
  crest: number,
) => {
  const {haze, snowLine} = RANGES[index];
  const x = (u + 0.09 * noise(u * 7, v * 13)) * 19 + 50 * index;
  const rock = roughNoise(x, v * 15, 5);
  const facing = ramp(-0.09, 0.09, rock - roughNoise(x + 0.2, v * 15, 5));
  const snow = ramp(0, 0.025, v - snowLine + 0.26 * (rock - 0.55));
  const mist = 0.4 * haze * ramp(crest, 0, v);
  return blend(
    blend(
      hour.rock,
      hour.haze,
      haze * (0.68 + 0.26 * facing * (v / crest)) + mist,
    ),
    hour.snow,
    snow * (0.2 + 0.55 * facing),
  );
};

/** The pines that can reach into one column. They grow taller towards the sides. */
const treesNear = (u: number) =>
  Array.from({length: 9}, (_, step) => {
    const place = Math.round(u / TREE_SPACING) + step - 4;
    const at = (place + random(place, 1)) * TREE_SPACING;
    const tallest = 0.012 + 0.14 * ramp(0.3, 1.1, Math.abs(at + 0.15));
    return {
      place,
      away: Math.abs(u - at),
      top: tallest * (0.4 + 0.6 * random(place, 2) ** 2),
    };
  });

/** The light of one column of the far shore: sky, mountains and forest. */
export const shoreColumn = (hour: Hour, u: number, pixel: number) => {
  const crests = RANGES.map((_, index) => crestAt(u, index));
  const trees = treesNear(u);

  const landAt = (v: number, toSun: number, index: number): Light => {
    if (index < 0) {
      return skyAt(hour, u, v, toSun);
    }
    const cover = ramp(pixel, -pixel, v - crests[index]);
    if (cover === 0) {
      return landAt(v, toSun, index - 1);
    }
    const slope = slopeAt(hour, u, v, index, crests[index]);
    return cover === 1
      ? slope
      : blend(landAt(v, toSun, index - 1), slope, cover);
  };

  return (v: number) => {
    const toSun = Math.sqrt(u * u + (v - hour.sunHeight) ** 2);
    const glare = 1.6 * Math.exp(-toSun * 22) + 0.3 * Math.exp(-toSun * 6);
    let light = brighten(landAt(v, toSun, RANGES.length - 1), hour.glow, glare);
    for (const {place, away, top} of trees) {
      if (v < top) {
        const boughs = noise(v * 420, place);
        const reach = (top - v) * (0.1 + 0.16 * boughs);
        const needles = blend(
          hour.forest,
          hour.rock,
          random(place, 3) * boughs,
        );
        light = blend(light, needles, ramp(pixel, -pixel, away - reach));
      }
    }
    return light;
  };
};
