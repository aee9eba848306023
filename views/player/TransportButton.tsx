import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useAction, type Action} from '../../components/Action';
import {Touchable} from '../../components/Touchable';
import {RADIUS, useColors} from '../../helpers/theme';

const SPEAKER = 'M3 10h3l5-4v12l-5-4H3Z';

/** Ant's set has no solid pause and no muted speaker, so these are drawn. */
const GLYPHS = {
  play: {solid: 'M7 4l13 8-13 8Z', lines: ''},
  pause: {solid: 'M6 5h3v14H6ZM15 5h3v14h-3Z', lines: ''},
  back: {solid: 'M13 8l-7 4 7 4Z', lines: 'M17.5 7.5v9'},
  forward: {solid: 'M11 8l7 4-7 4Z', lines: 'M6.5 7.5v9'},
  sound: {solid: SPEAKER, lines: 'M15 9a4 4 0 0 1 0 6M17.5 6a8 8 0 0 1 0 12'},
  muted: {solid: SPEAKER, lines: 'M16 9.5l5 5M21 9.5l-5 5'},
};

export const TransportButton = ({
  glyph,
  ...action
}: Action & {glyph: keyof typeof GLYPHS}) => {
  const {ink} = useColors();
  const {control} = useAction(action);
  return (
    <Touchable {...control} style={look.button}>
      <Svg
        aria-hidden
        width={24}
        height={24}
        stroke={ink}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Path d={GLYPHS[glyph].solid} fill={ink} />
        <Path d={GLYPHS[glyph].lines} fill="none" />
      </Svg>
    </Touchable>
  );
};

const look = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
});
