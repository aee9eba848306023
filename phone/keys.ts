import {TextInput} from 'react-native';
import {createListeners} from '../helpers/listeners';
import type {Spec as System} from '../modules/system/spec/NativeNitpickSystem';
import type {Device, KeyPress} from '../services/Device';

export const followKeys = (system: System): Device['onKey'] => {
  const listeners = createListeners<[KeyPress]>();
  system.onKey(press => {
    // iOS passes keys on even while they are being typed into a field.
    if (!TextInput.State.currentlyFocusedInput()) {
      listeners.offer(press);
    }
  });
  return listeners.add;
};
