import {View} from 'react-native';
import {themedLook} from '../helpers/theme';

/** Underlines a switch that is on, so that colour isn't the only sign. */
export const OnMark = () => <View style={useLook().mark} />;

const useLook = themedLook(colors => ({
  mark: {
    position: 'absolute',
    bottom: 2,
    width: 24,
    height: 3,
    backgroundColor: colors.accent,
  },
}));
