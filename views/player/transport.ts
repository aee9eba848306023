import {createLive} from '../../helpers/live';
import {clamp} from '../../media/clamp';
import type {Stretch} from '../../media/model/measured';

/** How often a rolling clock is moved on: within any frame up to 100 a second. */
export const TICK_MS = 10;

const MAX_RATE = 8;

/** Play starts over from this close to the end. */
const END_MARGIN_MS = 50;

interface TransportState {
  timeMs: number;
  /** 0 when paused, and negative backwards. */
  rate: number;
  /** The clock stands still under a finger, and goes on when it lifts. */
  isScrubbing: boolean;
  /** Counts every change other than time passing. */
  epoch: number;
}

export const isRolling = ({rate, isScrubbing}: TransportState) =>
  rate !== 0 && !isScrubbing;

/** The clock of a clip: its own, or a system player's while one leads it. */
export const createTransport = (firstMs: number, firstSpan: Stretch) => {
  let {startMs, endMs} = firstSpan;
  let isLed = false;
  const {get, set, subscribe} = createLive<TransportState>({
    timeMs: Math.max(firstMs, startMs),
    rate: 0,
    isScrubbing: false,
    epoch: 0,
  });

  const change = (changes: Partial<TransportState>) =>
    set({...get(), ...changes, epoch: get().epoch + 1});
  const pause = () => {
    if (get().rate !== 0) {
      change({rate: 0});
    }
  };
  const play = (rate: number) => {
    const isAtEnd = rate > 0 && get().timeMs >= endMs - END_MARGIN_MS;
    change(isAtEnd ? {rate, timeMs: startMs} : {rate});
  };
  const rollTo = (timeMs: number) => {
    if (!isRolling(get())) {
      return;
    }
    if (timeMs < startMs || timeMs >= endMs) {
      change({rate: 0, timeMs: clamp(timeMs, startMs, endMs)});
    } else {
      set({...get(), timeMs});
    }
  };

  return {
    get,
    subscribe,
    pause,
    toggle: () => (get().rate === 0 ? play(1) : pause()),
    /** J and L: each press in the same direction doubles the speed. */
    shuttle: (direction: 1 | -1) =>
      play(direction * clamp(2 * direction * get().rate, 1, MAX_RATE)),
    seek: (timeMs: number) => change({timeMs: clamp(timeMs, startMs, endMs)}),
    stopAt: (timeMs: number) =>
      change({rate: 0, timeMs: clamp(timeMs, startMs, endMs)}),
    setScrubbing: (isScrubbing: boolean) => change({isScrubbing}),
    setSpan: (span: Stretch) => {
      ({startMs, endMs} = span);
      if (get().timeMs < startMs) {
        change({timeMs: startMs});
      }
    },
    advance: (elapsedMs: number) => {
      if (!isLed) {
        rollTo(get().timeMs + elapsedMs * get().rate);
      }
    },
    /** Until it is released, only the leader's reports move the clock. */
    lead: () => {
      const {epoch} = get();
      isLed = true;
      return {
        report: (timeMs: number) => {
          if (get().epoch === epoch) {
            rollTo(timeMs);
          }
        },
        release: () => {
          isLed = false;
        },
      };
    },
  };
};

export type Transport = ReturnType<typeof createTransport>;
