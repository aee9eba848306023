import {createListeners} from '../../helpers/listeners';
import type {Spec as System} from '../../modules/system/spec/NativeNitpickSystem';
import type {Inbox, IncomingFile} from '../../services/Files';
import type {Incoming} from './arrivals';

/** Arrivals stay in the native queue until a screen listens. */
export const createInbox = (system: System, incoming: Incoming): Inbox => {
  const screens = createListeners<[IncomingFile[]]>();
  const collect = async () => {
    const arrivals = screens.isEmpty() ? [] : await system.takeArrivals();
    if (arrivals.length > 0) {
      screens.emit(arrivals.map(incoming));
    }
  };
  system.onArrival(collect);
  return {
    onFiles: listener => {
      const stopListening = screens.add(listener);
      collect();
      return stopListening;
    },
    onDragChange: listener => {
      const subscription = system.onDragChange(listener);
      return () => subscription.remove();
    },
  };
};
