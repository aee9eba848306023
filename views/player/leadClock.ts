import type {VideoRef} from 'react-native-video';
import {TICK_MS, type Transport} from './transport';

const STALL_MS = 4000;
const NEAR_MS = 60;

/** A player that is still playing elsewhere after this long is followed there. */
const SEEK_MS = 1000;

/**
 * Sends a system player to the transport's time, then moves the transport by
 * the player's position, which its progress events report too seldom. It gives
 * the function that stops this.
 */
export const leadClock = (
  player: Pick<VideoRef, 'seek' | 'getCurrentPosition'>,
  transport: Transport,
  shiftMs: number,
  onChange: (state: 'rolling' | 'stalled') => void,
) => {
  const {timeMs, rate} = transport.get();
  const lead = transport.lead();
  let reachedMs = timeMs;
  let movedAt = Date.now();
  let hasStarted = false;
  let isStopped = false;

  const poll = async (polledMs?: number) => {
    const positionMs =
      1000 * (await player.getCurrentPosition().catch(() => NaN)) - shiftMs;
    if (isStopped) {
      return;
    }
    // A seek costs a decode from the keyframe, which resuming doesn't need.
    if (polledMs === undefined && !(Math.abs(positionMs - timeMs) < NEAR_MS)) {
      player.seek((timeMs + shiftMs) / 1000, 0);
    }
    const waitedMs = Date.now() - movedAt;
    // Until its seek lands, a player still reports where it was before.
    const hasLanded =
      positionMs < timeMs + waitedMs * rate + NEAR_MS ||
      (waitedMs > SEEK_MS && positionMs !== polledMs);
    if (positionMs > reachedMs + 1 && (hasStarted || hasLanded)) {
      if (!hasStarted) {
        hasStarted = true;
        onChange('rolling');
      }
      reachedMs = positionMs;
      movedAt = Date.now();
      lead.report(positionMs);
    } else if (waitedMs > STALL_MS) {
      onChange('stalled');
      return;
    }
    setTimeout(() => isStopped || poll(positionMs), TICK_MS);
  };

  poll();
  return () => {
    isStopped = true;
    lead.release();
  };
};
