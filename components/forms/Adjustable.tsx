import type {PropsWithChildren} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {clamp} from '../../media/clamp';
import {useRangeControl, type Range} from './useRangeControl';

const DRAG_SLOP = 4;

export interface AdjustableProps extends Range {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Makes its width a range, set by a tap, a drag, keys or a screen reader. */
export const Adjustable = ({
  label,
  style,
  children,
  ...range
}: PropsWithChildren<AdjustableProps>) => {
  const {min = 0, max, onChange, onDragChange} = range;
  const [size, onLayout] = useLayoutSize();
  const control = useRangeControl(label, range);
  const moveTo = ({x}: {x: number}) =>
    size && onChange(min + clamp(x / size.width, 0, 1) * (max - min));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .onStart(() => onDragChange?.(true))
    .onUpdate(moveTo)
    .onEnd(event => {
      moveTo(event);
      onDragChange?.(false);
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_SLOP * 2)
    .onStart(moveTo);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        {...control}
        onLayout={onLayout}
        collapsable={false}
        style={[style, !size && look.unmeasured]}>
        {children}
      </View>
    </GestureDetector>
  );
};

const look = StyleSheet.create({unmeasured: {pointerEvents: 'none'}});
