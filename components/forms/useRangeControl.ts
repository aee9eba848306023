import {useState} from 'react';
import type {ViewProps} from 'react-native';
import {useKeys} from '../../helpers/useKeys';
import {clamp} from '../../media/clamp';

const STEPS_WITH_SHIFT = 10;
const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

export interface Range {
  value: number;
  min?: number;
  max: number;
  /** The value as a screen reader should say it. */
  valueText: string;
  onChange(value: number): void;
  /** From an arrow key or a screen reader's swipe. */
  onStep(steps: number): void;
  onDragChange?(isDragging: boolean): void;
}

/** How far along its range a value is, as a style takes it. */
export const percentAlong = ({value, min = 0, max}: Range) =>
  `${clamp((value - min) / (max - min || 1), 0, 1) * 100}%` as const;

export const rangeKeys = ({
  min = 0,
  max,
  onChange,
  onStep,
}: Pick<Range, 'min' | 'max' | 'onChange' | 'onStep'>): Parameters<
  typeof useKeys
>[0] => ({
  ArrowLeft: ({shift}) => onStep(shift ? -STEPS_WITH_SHIFT : -1),
  ArrowRight: ({shift}) => onStep(shift ? STEPS_WITH_SHIFT : 1),
  Home: () => onChange(min),
  End: () => onChange(max),
});

/** The props that make a view a slider to a keyboard and a screen reader. */
export const useRangeControl = (label: string, range: Range): ViewProps => {
  const [isFocused, setFocused] = useState(false);
  useKeys(rangeKeys(range), isFocused);
  return {
    accessible: true,
    role: 'slider',
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': Math.round(range.min ?? 0),
    'aria-valuemax': Math.round(range.max),
    'aria-valuenow': Math.round(range.value),
    'aria-valuetext': range.valueText,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({nativeEvent}) =>
      range.onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
    onFocus: () => setFocused(true),
    onBlur: () => setFocused(false),
  };
};
