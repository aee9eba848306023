import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {themedLook, TOUCH_SIZE} from '../helpers/theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped: thumb-sized, and it shows the press. */
export const Touchable = ({style, ...rest}: Props) => {
  const look = useLook();
  return (
    <Pressable
      role="button"
      {...rest}
      style={({pressed}) => [
        look.target,
        style,
        pressed && look.pressed,
        rest.disabled && look.disabled,
      ]}
    />
  );
};

const useLook = themedLook(colors => ({
  target: {minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE},
  pressed: {backgroundColor: colors.pressed},
  disabled: {opacity: 0.45},
}));
