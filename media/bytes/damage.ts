/** Readers meet damage as a `RangeError`, when they read past their bytes. */
export const rethrowUnlessDamage = (error: unknown) => {
  if ((error as Error).name !== 'RangeError') {
    throw error;
  }
};

/** For a header whose damage should cost only its own facts. */
export const ignoringDamage = (read: () => void) => {
  try {
    read();
  } catch (error) {
    rethrowUnlessDamage(error);
  }
};
