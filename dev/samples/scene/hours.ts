import {lightOf} from './light';

export const SUNSET = {
  zenith: lightOf(0x1f4274),
  sky: lightOf(0x9a7f9f),
  horizon: lightOf(0xffa060),
  glow: lightOf(0xffa040, 1.5),
  sun: lightOf(0xfff0cf, 9),
  /** Above the shore, in picture heights. */
  sunHeight: 0.19,
  cloudLit: lightOf(0xffa878, 1.2),
  cloudShade: lightOf(0x54466a),
  haze: lightOf(0x8f7398),
  rock: lightOf(0x1b2140),
  snow: lightOf(0xf2b4a4),
  forest: lightOf(0x0d161f),
  water: lightOf(0x0c2438),
  sail: lightOf(0xffe3c4),
  hasStars: false,
};

/** The light over the lake at one time of day. */
export type Hour = typeof SUNSET;

export const MORNING: Hour = {
  zenith: lightOf(0x2468bd),
  sky: lightOf(0x72aee3),
  horizon: lightOf(0xdcebf2),
  glow: lightOf(0xfff0d2, 0.4),
  sun: lightOf(0xffffff, 4),
  sunHeight: 0.8,
  cloudLit: lightOf(0xffffff, 1.3),
  cloudShade: lightOf(0xb4c4da),
  haze: lightOf(0x86abd0),
  rock: lightOf(0x1f3536),
  snow: lightOf(0xffffff, 1.2),
  forest: lightOf(0x142c20),
  water: lightOf(0x0b5560),
  sail: lightOf(0xe5432b),
  hasStars: false,
};

export const DAWN: Hour = {
  ...MORNING,
  zenith: lightOf(0x1b6878),
  sky: lightOf(0x8dbab0),
  horizon: lightOf(0xffd998),
  glow: lightOf(0xffc978, 0.9),
  sunHeight: 0.3,
  cloudLit: lightOf(0xffe2b0, 1.3),
  cloudShade: lightOf(0x728f94),
  haze: lightOf(0x7ba3a4),
  rock: lightOf(0x143338),
  snow: lightOf(0xffe6c2),
  forest: lightOf(0x10271f),
};

export const NIGHT: Hour = {
  zenith: lightOf(0x060d24),
  sky: lightOf(0x142c56),
  horizon: lightOf(0x38658e),
  glow: lightOf(0x8fb4e6, 0.35),
  sun: lightOf(0xf3f6ff, 1.6),
  sunHeight: 0.27,
  cloudLit: lightOf(0x6f8db8),
  cloudShade: lightOf(0x121f3c),
  haze: lightOf(0x274670),
  rock: lightOf(0x08122a),
  snow: lightOf(0x8aa6cf),
  forest: lightOf(0x050b14),
  water: lightOf(0x040d1c),
  sail: lightOf(0xf0c070),
  hasStars: true,
};
