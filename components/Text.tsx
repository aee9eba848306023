import {StyleSheet, Text as NativeText, type TextProps} from 'react-native';
import {FONTS, useColors, type ColorToken} from '../helpers/theme';

export const TYPE = StyleSheet.create({
  display: {fontFamily: FONTS.strong, fontSize: 24},
  title: {fontFamily: FONTS.strong, fontSize: 18},
  strong: {fontFamily: FONTS.strong, fontSize: 16},
  body: {fontFamily: FONTS.text, fontSize: 16},
  label: {fontFamily: FONTS.strong, fontSize: 14},
  small: {fontFamily: FONTS.text, fontSize: 14},
  caption: {fontFamily: FONTS.text, fontSize: 12},
  value: {fontFamily: FONTS.mono, fontSize: 14},
  badge: {fontFamily: FONTS.monoStrong, fontSize: 12},
  readout: {fontFamily: FONTS.monoStrong, fontSize: 16},
});

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorToken;
}

export const Text = ({
  variant = 'body',
  color = 'ink',
  style,
  ...rest
}: Props) => {
  const colors = useColors();
  return (
    <NativeText
      {...rest}
      style={[TYPE[variant], {color: colors[color]}, style]}
    />
  );
};
