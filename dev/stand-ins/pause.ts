/** Sets no timer for no time, so that it also passes under fake timers. */
export const pause = async (ms: number) => {
  if (ms > 0) {
    await new Promise(resolve => setTimeout(resolve, ms));
  }
};
