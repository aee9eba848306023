import {useState, type PropsWithChildren} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useKeys} from '../../helpers/useKeys';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {clamp} from '../../media/clamp';

const DRAG_SLOP = 4;
const STEPS_WITH_SHIFT = 10;
const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

export interface AdjustableProps {
  label: string;
  value: number;
  min?: number;
  max: number;
  /** How far an arrow key or a screen reader's swipe moves the value. */
  step: number;
  /** The value as a screen reader should say it. */
  valueText: string;
  onChange(value: number): void;
  onDragChange?(isDragging: boolean): void;
  style?: StyleProp<ViewStyle>;
}

/** Mounted on focus, so that it hears the keys before the screen does. */
const FocusedKeys = ({keys}: {keys: Parameters<typeof useKeys>[0]}) => {
  useKeys(keys);
  return null;
};

/** Makes its width a range, set by a tap, a drag, keys or a screen reader. */
export const Adjustable = ({
  label,
  value,
  min = 0,
  max,
  step,
  valueText,
  onChange,
  onDragChange,
  style,
  children,
}: PropsWithChildren<AdjustableProps>) => {
  const [size, onLayout] = useLayoutSize();
  const [isFocused, setFocused] = useState(false);
  const moveBy = (steps: number) =>
    onChange(clamp(value + steps * step, min, max));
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
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={Math.round(min)}
        aria-valuemax={Math.round(max)}
        aria-valuenow={Math.round(value)}
        aria-valuetext={valueText}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          moveBy(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onLayout={onLayout}
        collapsable={false}
        style={style}>
        {children}
        {isFocused && (
          <FocusedKeys
            keys={{
              ArrowLeft: ({shift}) => moveBy(shift ? -STEPS_WITH_SHIFT : -1),
              ArrowRight: ({shift}) => moveBy(shift ? STEPS_WITH_SHIFT : 1),
              Home: () => onChange(min),
              End: () => onChange(max),
            }}
          />
        )}
      </View>
    </GestureDetector>
  );
};
