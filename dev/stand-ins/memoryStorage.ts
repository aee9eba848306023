import type {KeyValueStorage} from '../../services/Device';

export const createMemoryStorage = (
  initial: Record<string, string> = {},
): KeyValueStorage => {
  const values = new Map(Object.entries(initial));
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
  };
};
