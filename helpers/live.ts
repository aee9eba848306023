import {useSyncExternalStore} from 'react';
import {createListeners} from './listeners';

/** A value that changes with each frame, so that only its readers render. */
export interface Live<Value> {
  get(): Value;
  subscribe(listener: () => void): () => void;
}

export const createLive = <Value>(first: Value) => {
  let value = first;
  const listeners = createListeners<[]>();
  return {
    get: () => value,
    set: (next: Value) => {
      if (next !== value) {
        value = next;
        listeners.emit();
      }
    },
    subscribe: listeners.add,
  };
};

export const useLive = <Value>(live: Live<Value>) =>
  useSyncExternalStore(live.subscribe, live.get);

/** Renders only when the picked part changes. */
export const useLivePart = <Value, Part>(
  live: Live<Value>,
  pick: (value: Value) => Part,
) => useSyncExternalStore(live.subscribe, () => pick(live.get()));
