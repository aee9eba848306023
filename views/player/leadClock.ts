import type {VideoRef} from 'react-native-video';
import type {Transport} from './transport';

const POLL_MS = 10;
const STALL_MS = 4000;
const SEEK_SLACK_MS = 250;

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

  const poll = async () => {
    const positionMs =
      1000 * (await player.getCurrentPosition().catch(() => NaN)) - shiftMs;
    if (isStopped) {
      return;
    }
    const waitedMs = Date.now() - movedAt;
    // Until its seek lands, a player still reports where it was before.
    const hasLanded = positionMs < timeMs + waitedMs * rate + SEEK_SLACK_MS;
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
    setTimeout(() => isStopped || poll(), POLL_MS);
  };

  player.seek((timeMs + shiftMs) / 1000, 0);
  poll();
  return () => {
    isStopped = true;
    lead.release();
  };
};
