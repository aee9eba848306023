/** A set of listeners. `add` gives the function that removes one again. */
export const createListeners = <Args extends unknown[]>() => {
  type Listener = (...args: Args) => unknown;
  const listeners = new Set<Listener>();
  return {
    add: (listener: Listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (...args: Args) =>
      Array.from(listeners).forEach(listener => listener(...args)),
    /** Asks from the newest back until one takes it, and says whether one did. */
    offer: (...args: Args) =>
      Array.from(listeners)
        .reverse()
        .some(listener => listener(...args)),
    isEmpty: () => listeners.size === 0,
  };
};
