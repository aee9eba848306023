import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';

const light = {
  ground: '#ffffff',
  stripe: '#f3f3f3',
  pressed: '#e4e4e4',
  rule: '#dadada',
  outline: '#858585',
  ink: '#151515',
  muted: '#595959',
  accent: '#006878',
  onAccent: '#ffffff',
  pass: '#126b2f',
  caution: '#7d5200',
  fail: '#b3201a',
  /** Behind pictures and the top bar. */
  stage: '#000000',
  /** Behind labels over a picture, and around dialogs. */
  scrim: '#000000b8',
};

export type Colors = typeof light;
export type ColorToken = keyof Colors;

const dark: Colors = {
  ...light,
  ground: '#161616',
  stripe: '#212121',
  pressed: '#333333',
  rule: '#383838',
  outline: '#7c7c7c',
  ink: '#f1f1f1',
  muted: '#ababab',
  accent: '#4fd6e3',
  onAccent: '#000000',
  pass: '#63d68a',
  caution: '#f2c14e',
  fail: '#ff8f86',
};

export const COLORS = {light, dark};
export type Shade = keyof typeof COLORS;

/** The fonts' PostScript names, which are also their file names on Android. */
export const FONTS = {
  text: 'AtkinsonHyperlegibleNext-Regular',
  strong: 'AtkinsonHyperlegibleNext-SemiBold',
  mono: 'AtkinsonHyperlegibleMono-Regular',
  monoStrong: 'AtkinsonHyperlegibleMono-SemiBold',
};

export const GUTTER = 16;
export const RADIUS = 4;
export const TOUCH_SIZE = 44;
/** Keeps forms and prose to a width that can be read. */
export const READING_COLUMN = {
  width: '100%',
  maxWidth: 720,
  alignSelf: 'center',
} as const;

export const ShadeContext = createContext<Shade>('light');

export const useColors = () => COLORS[useContext(ShadeContext)];

/** Builds a style sheet for each shade, and gives the hook that picks one. */
export const themedLook = <Sheet extends StyleSheet.NamedStyles<Sheet>>(
  describe: (colors: Colors) => Sheet,
) => {
  const sheets = {
    light: StyleSheet.create(describe(light)),
    dark: StyleSheet.create(describe(dark)),
  };
  const useLook = () => sheets[useContext(ShadeContext)];
  return useLook;
};
