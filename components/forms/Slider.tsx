import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {themedLook, TOUCH_SIZE} from '../../helpers/theme';
import {Adjustable, type AdjustableProps} from './Adjustable';
import {percentAlong} from './useRangeControl';

/**
 * ui-lib's slider has no value for a screen reader and no keys; this does. Its
 * children are laid over the track.
 */
export const Slider = ({
  style,
  children,
  ...range
}: PropsWithChildren<AdjustableProps>) => {
  const look = useLook();
  const percent = percentAlong(range);
  return (
    <Adjustable {...range} style={[look.slider, style]}>
      <View style={look.track}>
        <View style={[look.filled, {width: percent}]} />
        {children}
        <View style={[look.thumb, {left: percent}]} />
      </View>
    </Adjustable>
  );
};

const useLook = themedLook(colors => ({
  slider: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    justifyContent: 'center',
  },
  track: {height: 2, backgroundColor: colors.outline, pointerEvents: 'none'},
  filled: {height: 2, backgroundColor: colors.accent},
  thumb: {
    position: 'absolute',
    top: -8,
    width: 6,
    height: 18,
    marginLeft: -3,
    borderRadius: 2,
    backgroundColor: colors.ink,
  },
}));
