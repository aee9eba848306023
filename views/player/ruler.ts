import {clockText} from '../../media/fields/units';
import type {Timeline} from '../../media/picture/timeline';

export const AUDIO_STEP_SECONDS = 5;

/** How the times of a clip are written, typed and stepped through. */
export interface Ruler {
  unit: 'frame' | 'time';
  endMs: number;
  textAt(timeMs: number): string;
  /** Nothing for text that names no time in the clip. */
  timeOfText(text: string): number | undefined;
  stepFrom(timeMs: number, steps: number): number;
  /** A chapter's time can fall just short of the frame that it means. */
  timeOfMark(timeMs: number): number;
}

/** The sound can last longer than the frames. */
export const frameRuler = (timeline: Timeline, durationMs = 0): Ruler => ({
  unit: 'frame',
  endMs: Math.max(timeline.endMs, durationMs),
  textAt: timeMs => timeline.timecodeOf(timeline.indexAt(timeMs)),
  timeOfText: text => {
    const index = timeline.indexOfTimecode(text);
    return index === undefined ? undefined : timeline.middleOf(index);
  },
  stepFrom: (timeMs, steps) =>
    timeline.middleOf(timeline.indexAt(timeMs) + steps),
  timeOfMark: timeMs => {
    const index = timeline.indexAt(timeMs);
    const nextMs = timeline.timeOf(index + 1);
    const isJustShort =
      timeMs > timeline.middleOf(index) &&
      (nextMs - timeMs) * timeline.frameRate < 500;
    return isJustShort ? Math.max(nextMs, timeMs) : timeMs;
  },
});

export const timeRuler = (endMs: number): Ruler => ({
  unit: 'time',
  endMs,
  textAt: clockText,
  timeOfText: text => {
    const typed = text.trim().replace(',', '.');
    const seconds = typed
      .split(':')
      .reduce((sum, part) => sum * 60 + Number(part), 0);
    const isTime = /^\d+(:[0-5]?\d){0,2}(\.\d+)?$/.test(typed);
    return isTime && seconds * 1000 <= endMs ? seconds * 1000 : undefined;
  },
  stepFrom: (timeMs, steps) => timeMs + steps * AUDIO_STEP_SECONDS * 1000,
  timeOfMark: timeMs => timeMs,
});
