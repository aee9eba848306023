import {clamp} from '../clamp';
import {
  frameOfTimecode,
  framesInDay,
  timecodeBase,
  timecodeOfFrame,
} from '../timecode/timecode';

/** A video's frames, counted from 0 in display order, on the player's clock. */
export interface Timeline {
  /** False while the frames of a large file are reckoned from its rate. */
  isExact: boolean;
  frameCount: number;
  /** Frames a second; the nominal rate when it varies. */
  frameRate: number;
  /** When the last frame stops showing. */
  endMs: number;
  /** When a frame starts. An index outside the video means its nearer end. */
  timeOf(index: number): number;
  /** The safest time at which to ask a system player for a frame. */
  middleOf(index: number): number;
  /** The frame that is showing; before the first one, that one. */
  indexAt(timeMs: number): number;
  timecodeOf(index: number): string;
  /** Nothing for text that isn't a timecode within this video. */
  indexOfTimecode(text: string): number | undefined;
}

interface Frames extends Pick<Timeline, 'frameCount' | 'frameRate' | 'endMs'> {
  isExact: boolean;
  startOf(index: number): number;
}

/** System players count in microseconds, and round a frame's start to them. */
const CLOCK_TOLERANCE_MS = 0.001;

/** Searches rising values, and gives 0 when all of them lie past `limit`. */
export const lastAtOrBefore = (
  limit: number,
  count: number,
  valueAt: (index: number) => number,
) => {
  let low = 0;
  for (let high = count - 1; low < high;) {
    const middle = Math.ceil((low + high) / 2);
    if (valueAt(middle) <= limit) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
};

export const createTimeline = (
  {startOf, ...frames}: Frames,
  startTimecode = '',
): Timeline => {
  const {frameCount, frameRate, endMs} = frames;
  const last = frameCount - 1;
  const within = (index: number) => clamp(index, 0, last);
  const timeOf = (index: number) => startOf(within(index));
  const indexAt = (timeMs: number) =>
    lastAtOrBefore(timeMs + CLOCK_TOLERANCE_MS, frameCount, startOf);

  const base = timecodeBase(frameRate, startTimecode);
  const firstLabel = frameOfTimecode(startTimecode, base) ?? 0;
  const slotAt = (timeMs: number) =>
    Math.round(((timeMs - startOf(0)) * frameRate) / 1000);
  // Where frames stray from the rate, timecode follows the clock instead.
  const keepsRate = Math.abs(slotAt(startOf(last)) - last) <= 1;

  return {
    ...frames,
    timeOf,
    middleOf: index =>
      (timeOf(index) + (index < last ? timeOf(within(index) + 1) : endMs)) / 2,
    indexAt,
    timecodeOf: index =>
      timecodeOfFrame(
        firstLabel + (keepsRate ? within(index) : slotAt(timeOf(index))),
        base,
      ),
    indexOfTimecode: text => {
      const label = frameOfTimecode(text, base);
      if (label === undefined) {
        return undefined;
      }
      const slot = (label - firstLabel + framesInDay(base)) % framesInDay(base);
      if (slot >= (keepsRate ? frameCount : slotAt(endMs))) {
        return undefined;
      }
      return keepsRate
        ? slot
        : indexAt(startOf(0) + ((slot + 0.499) * 1000) / frameRate);
    },
  };
};
