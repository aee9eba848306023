import {clockText} from '../../media/fields/units';
import {mainStream} from '../../media/inspect/mainStream';
import type {Stretch} from '../../media/model/measured';
import type {MediaInfo} from '../../media/model/mediaInfo';
import type {Timeline} from '../../media/picture/timeline';

export const AUDIO_STEP_SECONDS = 5;

/** How the times of a clip are written, typed and stepped through. */
export interface Ruler extends Stretch {
  unit: 'frame' | 'time';
  textAt(timeMs: number): string;
  /** Nothing for text that names no time in the clip. */
  timeOfText(text: string): number | undefined;
  stepFrom(timeMs: number, steps: number): number;
  /** A chapter's time can fall just short of the frame that it means. */
  timeOfMark(timeMs: number): number;
}

/** A file's clock need not start at 0, and its sound can outlast its frames. */
export const frameRuler = (timeline: Timeline, info?: MediaInfo): Ruler => ({
  unit: 'frame',
  startMs: Math.max(
    timeline.timeOf(0) - (mainStream(info, 'video')?.delayMs ?? 0),
    0,
  ),
  endMs: Math.max(timeline.endMs, timeRuler(info).endMs),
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

export const timeRuler = ({
  startMs = 0,
  durationMs = 0,
}: Pick<MediaInfo, 'startMs' | 'durationMs'> = {}): Ruler => ({
  unit: 'time',
  startMs,
  endMs: startMs + durationMs,
  textAt: clockText,
  timeOfText: text => {
    const typed = text.trim().replace(',', '.');
    const seconds = typed
      .split(':')
      .reduce((sum, part) => sum * 60 + Number(part), 0);
    const isTime = /^\d+(:[0-5]?\d){0,2}(\.\d+)?$/.test(typed);
    const timeMs = seconds * 1000;
    return isTime &&
      timeMs >= Math.floor(startMs) &&
      timeMs <= startMs + durationMs
      ? timeMs
      : undefined;
  },
  stepFrom: (timeMs, steps) => timeMs + steps * AUDIO_STEP_SECONDS * 1000,
  timeOfMark: timeMs => timeMs,
});
