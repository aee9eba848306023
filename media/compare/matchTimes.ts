import type {Timeline} from '../picture/timeline';

/** Matroska rounds times to milliseconds, at the start and at each frame. */
const ROUNDING_MS = 1.5;

/** What to add to a time on A's clock for the same moment on B's. */
export const clockShiftMs = (a: Timeline, b: Timeline, offsetFrames = 0) => {
  const within = b.indexAt(b.timeOf(offsetFrames));
  const beyondMs = ((offsetFrames - within) * 1000) / b.frameRate;
  return b.timeOf(within) + beyondMs - a.timeOf(0);
};

/** The frame of B that is showing when a frame of A starts. */
export const frameMatcher = (a: Timeline, b: Timeline, offsetFrames = 0) => {
  const shiftMs = clockShiftMs(a, b, offsetFrames);
  return (indexOfA: number) => {
    const startMs = a.timeOf(indexOfA);
    const timeMs =
      Math.min(startMs + ROUNDING_MS, a.middleOf(indexOfA)) + shiftMs;
    return {
      index: b.indexAt(timeMs),
      isOutside: timeMs < b.timeOf(0) || timeMs >= b.endMs,
    };
  };
};
