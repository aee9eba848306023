import {msPerTick, PACKET_FLAGS, type PacketTable} from '../inspect/packets';
import type {MediaInfo, Stream} from '../model/mediaInfo';

/** The shown frames of a video, on the player's clock. */
export interface FrameSeries {
  /** When each starts, in display order, and then when the last one ends. */
  edgesMs: Float64Array;
  /** The same starts on the stream's own clock. */
  ticks: Float64Array;
  /** The bits that come before each edge, in the order of delivery. */
  bitsBefore: Float64Array;
  /** Indexes into `edgesMs`. */
  keyframes: number[];
}

/** Players count these from 0, and others from their earliest stream. */
const OWN_CLOCK = ['mp4', 'mov', '3gp', 'matroska', 'webm'];

/** No encoder reorders frames this far, so the clock has started again. */
const MAX_REORDER_FRAMES = 64;

/** Without display times: B-frames that follow a keyframe are shown first. */
const displayedIndex = ({pts, dts}: PacketTable, key: number) => {
  let index = key;
  while (pts[key] !== dts[key] && pts[index + 1] - dts[index + 1] === 0) {
    index++;
  }
  return index;
};

/** A packet with no time of its own, such as a second field, takes the last. */
const filled = (ticks: Float64Array) => {
  let last = ticks.find(Number.isFinite) ?? NaN;
  return ticks.map(tick => (last = Number.isNaN(tick) ? last : tick));
};

/** Nothing when the timestamps are missing or start again midway. */
export const frameSeriesOf = (
  table: PacketTable,
  info: MediaInfo,
  video: Stream,
): FrameSeries | undefined => {
  const {pts, dts, flags, sizes, durations} = table;
  const hasPts = !pts.includes(NaN);
  const clock = hasPts ? pts : filled(dts);
  const ticks = new Float64Array(clock.length + 1);
  const bitsBefore = new Float64Array(clock.length + 1);
  const keyTicks = new Set<number>();
  let count = 0;
  for (let i = 0; i < clock.length; i++) {
    if (flags[i] & PACKET_FLAGS.hidden) {
      continue;
    }
    if (clock[i] < ticks[count - MAX_REORDER_FRAMES]) {
      return undefined;
    }
    if (flags[i] & PACKET_FLAGS.key) {
      keyTicks.add(clock[hasPts ? i : displayedIndex(table, i)]);
    }
    bitsBefore[count + 1] = bitsBefore[count] + 8 * sizes[i];
    ticks[count++] = clock[i];
  }
  ticks.subarray(0, count).sort();

  const [first, last] = [ticks[0], ticks[count - 1]];
  const tickMs = msPerTick(table);
  const lastTicks =
    video.frameRate && video.frameRateMode !== 'variable'
      ? 1000 / video.frameRate / tickMs
      : durations[clock.lastIndexOf(last)] || (last - first) / (count - 1);
  ticks[count] = last + lastTicks;
  if (!(ticks[count] > first)) {
    return undefined;
  }
  const originMs = OWN_CLOCK.includes(info.container)
    ? 0
    : first * tickMs - (video.delayMs ?? 0);
  const edgesMs = new Float64Array(count + 1);
  const keyframes: number[] = [];
  for (let i = 0; i <= count; i++) {
    if (keyTicks.delete(ticks[i])) {
      keyframes.push(i);
    }
    edgesMs[i] = ticks[i] * tickMs - originMs;
  }
  return {edgesMs, ticks: ticks.subarray(0, count), bitsBefore, keyframes};
};

/** Bits a second from one edge to a later one. */
export const bitrateBetween = (
  {edgesMs, bitsBefore}: FrameSeries,
  from: number,
  to: number,
) =>
  Math.round(
    (1000 * (bitsBefore[to] - bitsBefore[from])) /
      (edgesMs[to] - edgesMs[from]),
  );

/** A second, less the millisecond by which Matroska's times are rounded. */
export const WINDOW_MS = 999;
