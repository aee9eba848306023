import {newestWins} from '../../helpers/newestWins';
import {Cancelled, reasonOf} from '../../media/failure';
import type {Words} from '../../media/phrase';
import type {SeekOptions} from '../../media/picture/FrameProbe';
import {isRolling, TICK_MS, type Transport} from './transport';

/** When a frame takes this long, play aims ahead and scrubbing takes keyframes. */
const SLOW_MS = 120;
const MAX_LEAD_MS = 1000;
const LATE_MS = 500;
const REST_MS = 200;

export interface FrameSource {
  indexAt(timeMs: number): number;
  /** Fetches all that belongs to a frame, and gives the function that shows it. */
  prepare(timeMs: number, options: SeekOptions): Promise<() => void>;
  onFailure(reason: Words): void;
  /** Skipping frames is not enough to keep up with the clock. */
  onLate?(): void;
}

const sleep = (ms: number) =>
  new Promise<void>(resolve => setTimeout(resolve, ms));

/** Shows the frame at the transport's time, with one request in flight. */
export const createFramePump = (transport: Transport) => {
  const request = newestWins();
  let source: FrameSource | undefined;
  let shown: {source: FrameSource; index: number} | undefined;
  let played: {epoch: number; controller: AbortController} | undefined;
  let costMs = 0;
  let restTimer: ReturnType<typeof setTimeout> | undefined;

  const fetchFrame = async (from: FrameSource, hasRested: boolean) => {
    const state = transport.get();
    const isSlow = costMs > SLOW_MS;
    const rate = isRolling(state) ? state.rate : 0;
    const timeMs =
      state.timeMs + (isSlow ? rate * Math.min(costMs, MAX_LEAD_MS) : 0);
    const index = from.indexAt(timeMs);
    if (shown?.source === from && shown.index === index) {
      return;
    }
    const keyframeOnly = state.isScrubbing && isSlow && !hasRested;
    const controller = new AbortController();
    const {signal} = controller;
    const aheadMs = () => (rate ? (timeMs - transport.get().timeMs) / rate : 0);
    played = rate ? {epoch: state.epoch, controller} : undefined;

    const startedAt = Date.now();
    const show = await from
      .prepare(timeMs, {keyframeOnly, signal})
      .catch(error =>
        error instanceof Cancelled
          ? undefined
          : () => from.onFailure(reasonOf(error)),
      );
    costMs = keyframeOnly ? costMs : Date.now() - startedAt;
    while (aheadMs() > 0 && !signal.aborted) {
      await sleep(TICK_MS);
    }
    if (!show || signal.aborted || !source) {
      return;
    }
    show();
    shown = keyframeOnly ? undefined : {source: from, index};
    if (keyframeOnly) {
      restTimer = setTimeout(() => update(true), REST_MS);
    } else if (aheadMs() < -LATE_MS) {
      from.onLate?.();
    }
  };

  const update = (hasRested = false) => {
    clearTimeout(restTimer);
    if (played?.epoch !== transport.get().epoch) {
      played?.controller.abort();
      // A seek's cost says nothing about the play that follows it.
      costMs = isRolling(transport.get()) ? 0 : costMs;
    }
    request(async () => source && fetchFrame(source, hasRested));
  };

  /** Feeds from a source until the function that it gives is called. */
  return (next: FrameSource) => {
    source = next;
    update();
    const stopListening = transport.subscribe(() => update());
    return () => {
      source = undefined;
      played?.controller.abort();
      clearTimeout(restTimer);
      stopListening();
    };
  };
};
