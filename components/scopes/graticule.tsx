import {Text, type TextProps} from 'react-native-svg';
import {COLORS, FONTS} from '../../helpers/theme';
import type {CodeScale} from '../../media/color/levels';
import type {Rectangle, Size} from '../../media/model/picture';
import type {ScopeKind} from '../../media/scopes/Scopes';
import type {Channels} from './useScopeChoices';

export const LABEL_SIZE = 11;
const AXIS_WIDTH = 42;
const AXIS_HEIGHT = 20;
const MARGIN = 8;

export interface GraticuleProps {
  plot: Rectangle;
  scale: CodeScale;
  channels: Channels;
}

/** Where a scope's trace goes, leaving room for its labels. */
export const plotIn = (
  {width, height}: Size,
  {kind, magnification}: {kind: ScopeKind; magnification: number},
): Rectangle => {
  const inset = (left: number, right: number, bottom: number) => ({
    x: left,
    y: MARGIN,
    width: Math.floor(width - left - right),
    height: Math.floor(height - MARGIN - bottom),
  });
  if (kind === 'waveform') {
    return inset(AXIS_WIDTH, MARGIN, MARGIN);
  }
  if (kind === 'histogram') {
    return inset(2 * MARGIN, 2 * MARGIN, AXIS_HEIGHT);
  }
  const side = magnification * Math.floor(Math.min(width, height) - 2 * MARGIN);
  const [x, y] = [width, height].map(room => Math.round((room - side) / 2));
  return {x, y, width: side, height: side};
};

export const GraticuleLabel = (props: TextProps) => (
  <Text
    fill={COLORS.dark.muted}
    fontFamily={FONTS.mono}
    fontSize={LABEL_SIZE}
    textAnchor="middle"
    {...props}
  />
);
