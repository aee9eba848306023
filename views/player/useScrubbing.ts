import type {Range} from '../../components/forms/useRangeControl';
import {useLivePart} from '../../helpers/live';
import {isRolling} from './transport';
import type {Playback} from './usePlayback';

/** A playhead needs no render until it would move by about a point. */
const PLAYHEAD_STEPS = 1000;
const MIN_PLAYHEAD_STEP_MS = 50;

/** The clip's time as the range of a slider or a chart. */
export const useScrubbing = ({transport, ruler, step}: Playback): Range => {
  const grainMs = Math.max(
    (ruler.endMs - ruler.startMs) / PLAYHEAD_STEPS,
    MIN_PLAYHEAD_STEP_MS,
  );
  const timeMs = useLivePart(transport, state =>
    isRolling(state) ? state.timeMs - (state.timeMs % grainMs) : state.timeMs,
  );
  return {
    value: timeMs,
    min: ruler.startMs,
    max: ruler.endMs,
    valueText: ruler.textAt(timeMs),
    onChange: transport.seek,
    onStep: step,
    onDragChange: transport.setScrubbing,
  };
};
