import {createListeners} from '../../helpers/listeners';
import {DEFAULT_SWITCHES, SWITCHES_KEY, type Switches} from '../switches';

const listeners = createListeners<[]>();
let current: Switches = {
  ...DEFAULT_SWITCHES,
  ...JSON.parse(localStorage.getItem(SWITCHES_KEY) ?? '{}'),
};

/** The dev bar's switches, which outlast a reload. */
export const switches = {
  get: () => current,
  set: (changes: Partial<Switches>) => {
    current = {...current, ...changes};
    localStorage.setItem(SWITCHES_KEY, JSON.stringify(current));
    listeners.emit();
  },
  subscribe: listeners.add,
};
