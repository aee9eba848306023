import {useGate} from '../helpers/useGate';
import {useTranslate} from '../helpers/useTranslate';
import type {ProFeature} from '../services/proFeatures';
import type {IconName} from './icons/Icon';
import {messages} from './messages';

export interface Action {
  label: string;
  onPress(): void;
  icon?: IconName;
  disabled?: boolean;
  /** Makes the control a switch. */
  isOn?: boolean;
  /** For a free user the control shows a lock, and leads to Upgrade. */
  pro?: ProFeature;
}

/** Whether an action is locked, and the props of the control that runs it. */
export const useAction = ({label, onPress, disabled, isOn, pro}: Action) => {
  const t = useTranslate();
  const {isLocked, guard} = useGate(pro);
  return {
    isLocked,
    control: {
      ...(isOn !== undefined &&
        !isLocked && {role: 'switch' as const, 'aria-checked': isOn}),
      'aria-label': isLocked ? t(messages.locked({label})) : label,
      disabled: disabled && !isLocked,
      onPress: guard(onPress),
    },
  };
};
