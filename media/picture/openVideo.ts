import {colorOfStream} from '../color/ColorDescription';
import type {Core, OpenFile} from '../core/Core';
import type {DecodedFrame} from '../core/pictureOperations';
import {Failure} from '../failure';
import type {MediaInfo, Stream} from '../model/mediaInfo';
import {
  estimatedTimeline,
  listedTimeline,
  listFrames,
  msOfTicks,
  ticksOfMs,
} from './frameIndex';
import type {FrameStamp, SeekOptions, VideoFacts} from './FrameProbe';
import {messages} from './messages';
import {readCurrentPicture, type PictureReader} from './PictureReader';
import type {Timeline} from './timeline';

export interface VideoFrame {
  stamp: FrameStamp;
  reader: PictureReader;
  /** The picture is that of another frame. */
  isMissing: boolean;
}

export interface Video {
  facts(): Promise<VideoFacts>;
  exactTimeline(): Promise<Timeline>;
  /** The frame stays the current picture until `work` is done. */
  withFrame<Result>(
    timeMs: number,
    work: (frame: VideoFrame) => Promise<Result>,
    options?: SeekOptions,
  ): Promise<Result>;
  close(): Promise<void>;
}

const ORIENTATION_OF_TURNS = [1, 6, 3, 8];

const start = async (file: OpenFile, stream: Stream, info: MediaInfo) => {
  const {result} = await file.run('openVideo', {stream: stream.index});
  const track = {stream, clock: result, firstTicks: result.first.ticks};
  const turns = Math.round((stream.rotation ?? 0) / 90) & 3;
  const reader = await readCurrentPicture(
    file,
    colorOfStream({...result.first.tags, ...stream}),
    ORIENTATION_OF_TURNS[turns],
  );
  const timeline = result.hasTimestamps
    ? listedTimeline(track, await listFrames(file, stream))
    : estimatedTimeline(track, info);
  return {track, reader, timeline, turns};
};

export const openVideo = (core: Core, uri: string, info: MediaInfo): Video => {
  const {itemId} = info;
  const stream = info.streams.find(({type}) => type === 'video');
  if (!stream) {
    throw new Failure(messages.noVideo());
  }
  const opening = core.open(uri);
  const starting = opening.then(file => start(file, stream, info));
  let turn: Promise<unknown> = starting.catch(() => {});
  return {
    facts: async () => {
      const {reader, timeline, turns} = await starting;
      const {width, height, bitDepth} = reader.shape;
      const {num, den} = stream.pixelAspect ?? {num: 1, den: 1};
      const displayAspect =
        (width / height) * (turns % 2 ? den / num : num / den);
      return {
        itemId,
        size: {width, height},
        displayAspect,
        bitDepth,
        color: reader.color,
        timeline,
      };
    },
    exactTimeline: async () => (await starting).timeline,
    withFrame: (timeMs, work, {keyframeOnly, signal} = {}) => {
      const done = turn.then(async () => {
        const {track, reader, timeline} = await starting;
        const ticks = ticksOfMs(
          track.clock,
          timeline.timeOf(timeline.indexAt(timeMs)),
        );
        const frame: DecodedFrame = (
          await reader.file.run('decodeFrame', {ticks, keyframeOnly}, {signal})
        ).result;
        const index = timeline.indexAt(msOfTicks(track.clock, frame.ticks));
        return work({
          reader,
          isMissing: frame.damage === 'missing',
          stamp: {
            itemId,
            index,
            timeMs: timeline.timeOf(index),
            timecode: timeline.timecodeOf(index),
            isKeyframe: frame.isKeyframe,
            isEstimated: !timeline.isExact,
            damage: frame.damage && messages[frame.damage](),
          },
        });
      });
      turn = done.catch(() => {});
      return done;
    },
    close: () =>
      opening.then(
        file => file.close(),
        () => {},
      ),
  };
};
