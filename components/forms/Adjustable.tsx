import {useState, type PropsWithChildren} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useKeys} from '../../helpers/useKeys';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {clamp} from '../../media/clamp';

const DRAG_SLOP = 4;
const STEPS_WITH_SHIFT = 10;
const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** A value from 0 to `max`. */
export interface Range {
  value: number;
  max: number;
  /** The value as a screen reader should say it. */
  valueText: string;
  onChange(value: number): void;
  /** From an arrow key or a screen reader's swipe. */
  onStep(steps: number): void;
  onDragChange?(isDragging: boolean): void;
}

export interface AdjustableProps extends Range {
  label: string;
  style?: StyleProp<ViewStyle>;
}

export const rangeKeys = ({
  max,
  onChange,
  onStep,
}: Pick<Range, 'max' | 'onChange' | 'onStep'>): Parameters<
  typeof useKeys
>[0] => ({
  ArrowLeft: ({shift}) => onStep(shift ? -STEPS_WITH_SHIFT : -1),
  ArrowRight: ({shift}) => onStep(shift ? STEPS_WITH_SHIFT : 1),
  Home: () => onChange(0),
  End: () => onChange(max),
});

/** Mounted on focus, so that it hears the keys before the screen does. */
const FocusedKeys = (range: Range) => {
  useKeys(rangeKeys(range));
  return null;
};

/** Makes its width a range, set by a tap, a drag, keys or a screen reader. */
export const Adjustable = ({
  label,
  style,
  children,
  ...range
}: PropsWithChildren<AdjustableProps>) => {
  const {value, max, valueText, onChange, onStep, onDragChange} = range;
  const [size, onLayout] = useLayoutSize();
  const [isFocused, setFocused] = useState(false);
  const moveTo = ({x}: {x: number}) =>
    size && onChange(clamp(x / size.width, 0, 1) * max);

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
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.round(max)}
        aria-valuenow={Math.round(value)}
        aria-valuetext={valueText}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onLayout={onLayout}
        collapsable={false}
        style={style}>
        {children}
        {isFocused && <FocusedKeys {...range} />}
      </View>
    </GestureDetector>
  );
};
