import type {GraphReadings} from '../core/measureOperations';
import type {Stretch} from '../model/measured';
import {roundTo} from '../numbers';

/** Shorter silences and freezes are only pauses and repeated frames. */
export const MIN_STRETCH_SECONDS = 0.5;

const MAX_LISTED = 100;

/** To the microsecond, as the player's clock is. */
export const tidyMs = (timeMs: number) => roundTo(timeMs, 3);

/** The last stretch has no end when it runs to the end of the stream. */
export const stretchesOf = (
  startsMs: number[],
  endsMs: number[],
  streamEndMs: number,
): Stretch[] =>
  startsMs
    .map((startMs, index) => ({
      startMs: tidyMs(Math.max(startMs, 0)),
      endMs: tidyMs(endsMs[index] ?? streamEndMs),
    }))
    .filter(({startMs, endMs}) => endMs > startMs)
    .sort((a, b) => b.endMs - b.startMs - (a.endMs - a.startMs))
    .slice(0, MAX_LISTED)
    .sort((a, b) => a.startMs - b.startMs);

export const timesOf = (points: GraphReadings['series'][string]) =>
  points.map(({timeMs}) => timeMs);
