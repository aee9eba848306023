import type {OpenFile} from '../core/Core';
import type {FrameAddress} from '../core/pictureOperations';
import type {MediaInfo, Stream} from '../model/mediaInfo';
import {createTimeline, lastAtOrBefore, type Timeline} from './timeline';

/** A timeline, and how to ask the core for each of its frames. */
export interface FrameIndex {
  timeline: Timeline;
  by: FrameAddress['by'];
  placeOf(index: number): number;
  keyframeBefore?(index: number): number;
}

/** For a stream that states no rate and has no times to show one. */
const FALLBACK_FRAME_RATE = 25;

const GAPS_TO_SAMPLE = 101;

const statedRateOf = ({exactFrameRate, frameRate}: Stream) =>
  (exactFrameRate ? exactFrameRate.num / exactFrameRate.den : frameRate) ||
  FALLBACK_FRAME_RATE;

/** Goes through the packets of a whole stream, and decodes none. */
export const listFrames = async (file: OpenFile, stream: Stream) => {
  const mayCodeFields =
    stream.codec === 'h264' && stream.scanType === 'interlaced';
  const {result, buffers} = await file.run('listFrames', {
    stream: stream.index,
    fieldGapUs: mayCodeFields ? 0.75e6 / statedRateOf(stream) : undefined,
  });
  const [timesUs, keyframes] = buffers.map(bytes => new Float64Array(bytes));
  return {...result, timesUs, keyframes};
};

type FrameList = Awaited<ReturnType<typeof listFrames>>;

/** The whole rate at which most frames of a variable stream come. */
const usualRateOf = (timesUs: Float64Array) => {
  const gaps = Float64Array.from({length: GAPS_TO_SAMPLE}, (_, sample) => {
    const index = Math.floor((sample * (timesUs.length - 1)) / GAPS_TO_SAMPLE);
    return timesUs[index + 1] - timesUs[index];
  }).sort();
  return Math.max(Math.round(1e6 / gaps[GAPS_TO_SAMPLE >> 1]), 1);
};

export const timedIndex = (
  stream: Stream,
  list: FrameList,
  firstUs: number,
): FrameIndex => {
  const {keyframes, endUs} = list;
  // A stream can begin with frames that lean on others which it doesn't hold.
  const timesUs = list.timesUs.subarray(
    list.timesUs.findIndex(timeUs => timeUs >= firstUs),
  );
  const frameCount = timesUs.length;
  const isVariable = stream.frameRateMode === 'variable' || !stream.frameRate;
  const frameRate =
    isVariable && frameCount > 1 ? usualRateOf(timesUs) : statedRateOf(stream);
  const lastUs = timesUs[frameCount - 1];
  const endMs = (endUs > lastUs ? endUs : lastUs + 1e6 / frameRate) / 1000;
  const startOf = (index: number) => timesUs[index] / 1000;
  const keyframeUs = (keyframe: number) => keyframes[2 * keyframe] ?? firstUs;
  const timeline = createTimeline(
    {isExact: true, frameCount, frameRate, endMs, startOf},
    stream.startTimecode,
  );
  return {
    timeline,
    by: 'list',
    placeOf: index => timesUs[index],
    keyframeBefore: index => {
      const count = keyframes.length / 2;
      const keyframe = lastAtOrBefore(timesUs[index], count, keyframeUs);
      return timeline.indexAt(keyframeUs(keyframe) / 1000);
    },
  };
};

const evenTimeline = (
  stream: Stream,
  isExact: boolean,
  startMs: number,
  frameCount: number,
) => {
  const frameRate = statedRateOf(stream);
  const startOf = (index: number) => startMs + (index * 1000) / frameRate;
  return createTimeline(
    {isExact, frameCount, frameRate, endMs: startOf(frameCount), startOf},
    stream.startTimecode,
  );
};

/** Where timestamps are absent or wrong, only counting from the start is sure. */
export const countedIndex = (stream: Stream, list: FrameList): FrameIndex => ({
  timeline: evenTimeline(stream, true, 0, list.count),
  by: 'count',
  placeOf: index => index,
});

/** Serves until the frames of a large file are listed. */
export const estimatedIndex = (
  stream: Stream,
  info: MediaInfo,
  firstUs: number,
): FrameIndex => {
  const seconds = (stream.durationMs ?? info.durationMs ?? 0) / 1000;
  const count = Math.max(Math.round(seconds * statedRateOf(stream)), 1);
  const timeline = evenTimeline(stream, false, firstUs / 1000, count);
  return {
    timeline,
    by: 'time',
    placeOf: index => Math.round(1000 * timeline.middleOf(index)),
  };
};
