/** Also a worklet, since gestures use it on the UI thread. */
export const clamp = (value: number, low: number, high: number) => {
  'worklet';
  return Math.min(Math.max(value, low), high);
};
