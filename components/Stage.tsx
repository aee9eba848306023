import {StyleSheet, View, type ViewProps} from 'react-native';
import {COLORS, ShadeContext} from '../helpers/theme';

/** A black ground. Whatever is inside takes the dark colours. */
export const Stage = ({style, ...rest}: ViewProps) => (
  <ShadeContext value="dark">
    <View {...rest} style={[look.stage, style]} />
  </ShadeContext>
);

const look = StyleSheet.create({stage: {backgroundColor: COLORS.dark.stage}});
