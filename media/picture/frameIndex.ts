import type {OpenFile} from '../core/Core';
import type {VideoClock} from '../core/pictureOperations';
import type {MediaInfo, Stream} from '../model/mediaInfo';
import {createTimeline} from './timeline';

/** For a stream that states no rate and whose frames aren't yet listed. */
const FALLBACK_FRAME_RATE = 25;

export const statedRateOf = ({exactFrameRate, frameRate}: Stream) =>
  (exactFrameRate ? exactFrameRate.num / exactFrameRate.den : frameRate) ||
  FALLBACK_FRAME_RATE;

export const msOfTicks = ({msPerTick, originMs}: VideoClock, ticks: number) =>
  ticks * msPerTick - originMs;

export const ticksOfMs = ({msPerTick, originMs}: VideoClock, timeMs: number) =>
  Math.round((timeMs + originMs) / msPerTick);

/** Reads the packets of a whole stream, and decodes none. */
export const listFrames = async (file: OpenFile, {index}: Stream) => {
  const {result, buffers} = await file.run('indexFrames', {stream: index});
  return {...result, ticks: new Float64Array(buffers[0])};
};

/** A stream as its decoder was opened. */
export interface Track {
  stream: Stream;
  clock: VideoClock;
  firstTicks: number;
}

export const listedTimeline = (
  {stream, clock, firstTicks}: Track,
  list: Awaited<ReturnType<typeof listFrames>>,
) => {
  // A stream can begin with frames that lean on others which it doesn't hold.
  const ticks = list.ticks.subarray(
    list.ticks.findIndex(value => value >= firstTicks),
  );
  const frameRate = statedRateOf(stream);
  const startOf = (index: number) => msOfTicks(clock, ticks[index]);
  const lastMs = list.lastDuration * clock.msPerTick || 1000 / frameRate;
  const frameCount = ticks.length;
  const endMs = startOf(frameCount - 1) + lastMs;
  return createTimeline(
    {isExact: true, frameCount, frameRate, endMs, startOf},
    stream.startTimecode,
  );
};

export const estimatedTimeline = (
  {stream, clock, firstTicks}: Track,
  info: MediaInfo,
) => {
  const frameRate = statedRateOf(stream);
  const startOf = (index: number) =>
    msOfTicks(clock, firstTicks) + (index * 1000) / frameRate;
  const durationMs = stream.durationMs ?? info.durationMs ?? 0;
  const frameCount = Math.max(Math.round((durationMs * frameRate) / 1000), 1);
  const endMs = startOf(frameCount);
  return createTimeline(
    {isExact: false, frameCount, frameRate, endMs, startOf},
    stream.startTimecode,
  );
};
