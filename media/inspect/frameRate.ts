import type {Rational} from '../model/mediaInfo';
import {quotientOf, ratioOf} from '../ratio';
import {PACKET_FLAGS, type PacketTable} from './packets';
import {tidyRate, usualRatesNear} from './usualRates';

/** How far a decoder may hold a frame back. */
const MAX_REORDERED_FRAMES = 16;
const MIN_FRAMES_TO_FORGIVE = 6;
const FILM = {num: 24000, den: 1001};

export interface Cadence {
  isConstant: boolean;
  /** Frames a second, on average. */
  rate: number;
  exactRate?: Rational;
  minRate?: number;
  maxRate?: number;
  /** The time, in ticks, of the first frame whose length is not like the first's. */
  firstChange?: number;
}

/**
 * A cut, or a sample's end, can fall between a frame and the later packets that
 * are shown before it. The times stop at such a hole.
 */
const inDisplayOrder = (times: Float64Array) => {
  if (times.every((time, i) => i === 0 || time >= times[i - 1])) {
    return times;
  }
  const tail = times.subarray(-MAX_REORDERED_FRAMES);
  const lastGroup = tail.length - tail.indexOf(Math.max(...tail));
  const sorted = times.slice().sort();
  const from = Math.max(1, sorted.length - lastGroup - 2);
  const gaps = sorted.slice(from).map((time, i) => time - sorted[from + i - 1]);
  const shortest = Math.min(...gaps);
  const hole = gaps.findIndex((gap, i) => i > 0 && gap > 1.5 * shortest);
  return hole < 0 ? sorted : sorted.subarray(0, from + hole);
};

/** The times of a table's shown frames, in stretches with no unknown or restart in them. */
export const frameRunsOf = (table: PacketTable, column: 'pts' | 'dts') => {
  const {[column]: times, flags} = table;
  const runs: Float64Array[] = [];
  for (let start = 0, end = 0; end <= times.length; end++) {
    const isSkipped =
      !(times[end] > -Infinity) || flags[end] & PACKET_FLAGS.hidden;
    const isSplice = column === 'dts' && times[end] < times[end - 1];
    if (isSkipped || isSplice) {
      if (end - start > 1) {
        runs.push(inDisplayOrder(times.subarray(start, end)));
      }
      start = isSkipped ? end + 1 : end;
    }
  }
  return runs;
};

const gapsOf = (runs: Float64Array[]) => {
  let [count, total, shortest, longest] = [0, 0, Infinity, 0];
  for (const times of runs) {
    count += times.length - 1;
    total += times[times.length - 1] - times[0];
    for (let i = 1; i < times.length; i++) {
      const gap = times[i] - times[i - 1];
      shortest = gap < shortest ? gap : shortest;
      longest = gap > longest ? gap : longest;
    }
  }
  return {count, total, shortest, longest};
};

const keepsStep = (runs: Float64Array[], step: number, slack: number) =>
  runs.every(times =>
    times.every((time, i) => Math.abs(time - times[0] - i * step) <= slack),
  );

const firstChangeOf = (runs: Float64Array[], slack: number) => {
  const firstGap = runs[0][1] - runs[0][0];
  return runs
    .map(times =>
      times.find((time, i) => Math.abs(times[i + 1] - time - firstGap) > slack),
    )
    .find(time => time !== undefined);
};

const judge = (
  runs: Float64Array[],
  timeBase: Rational,
  statedRates: Rational[],
): Cadence | undefined => {
  const {count, total, shortest, longest} = gapsOf(runs);
  if (!(total > 0)) {
    return undefined;
  }
  const ticksPerSecond = 1 / quotientOf(timeBase);
  const ticksPerMs = ticksPerSecond / 1000;
  const rate = (count * ticksPerSecond) / total;
  const wasInMs = [shortest, longest].every(
    gap => Math.abs(gap - ticksPerMs * Math.round(gap / ticksPerMs)) < 1,
  );
  const grain = wasInMs && ticksPerMs > 1 ? Math.ceil(ticksPerMs) + 1 : 1;
  const slack = grain <= shortest / 2 ? grain : 0;
  const isEven = shortest === longest;
  // Film on a DVD holds its frames for two and three fields in turn.
  const field = (ticksPerSecond * 1001) / 60000;
  const isPulldown =
    Math.abs(shortest - 2 * field) + Math.abs(longest - 3 * field) <=
      2 * slack && keepsStep(runs, 2.5 * field, field);
  if (isPulldown) {
    return {isConstant: true, rate: quotientOf(FILM), exactRate: FILM};
  }
  if (
    !isEven &&
    (longest - shortest > slack || !keepsStep(runs, total / count, 2 * slack))
  ) {
    return {
      isConstant: false,
      rate,
      minRate: ticksPerSecond / longest,
      maxRate: ticksPerSecond / shortest,
      firstChange: firstChangeOf(runs, slack),
    };
  }
  // Rounding shifts each end of a run by up to half the slack.
  const fits = (candidate: Rational) =>
    Math.abs((count * ticksPerSecond) / quotientOf(candidate) - total) <
    slack * runs.length + 1e-6;
  const exactRate =
    [...statedRates.map(tidyRate), ...usualRatesNear(rate)].find(fits) ??
    (isEven ? ratioOf(timeBase.den, timeBase.num * shortest) : undefined);
  return {
    isConstant: true,
    rate: exactRate ? quotientOf(exactRate) : rate,
    exactRate,
  };
};

/**
 * Judges a frame rate by the frames' times. Gaps that differ only because the
 * clock is coarse, or was once Matroska's milliseconds, are still constant.
 */
export const cadenceOf = (
  runs: Float64Array[],
  timeBase: Rational,
  statedRates: Rational[] = [],
) => {
  const cadence = judge(runs, timeBase, statedRates);
  if (cadence?.isConstant !== false || runs[0].length < MIN_FRAMES_TO_FORGIVE) {
    return cadence;
  }
  // Some muxers hold the first frame until the sound's run-in has passed.
  const afterFirst = judge(
    [runs[0].subarray(1), ...runs.slice(1)],
    timeBase,
    statedRates,
  );
  return afterFirst?.isConstant ? afterFirst : cadence;
};
