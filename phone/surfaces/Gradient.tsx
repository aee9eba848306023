import {StyleSheet, View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../../services/Surfaces';

/**
 * The gradient lies behind the children rather than around them. On iOS, a view
 * of the old architecture doesn't show a child that is added before another.
 */
export const Gradient = ({colors, style, children}: GradientProps) => (
  <View style={style}>
    <LinearGradient colors={colors} style={StyleSheet.absoluteFill} />
    {children}
  </View>
);
