import type {Core, OpenFile} from '../core/Core';
import {Cancelled, Failure} from '../failure';
import {refuseEncrypted} from '../inspect/encryption';
import {mainStream} from '../inspect/mainStream';
import type {MediaInfo} from '../model/mediaInfo';
import {
  countedIndex,
  estimatedIndex,
  listFrames,
  timedIndex,
  type FrameIndex,
} from './frameIndex';
import type {FrameStamp, SeekOptions, VideoFacts} from './FrameProbe';
import {areTagsAlike, displayAspectOf, readFrames} from './frameReader';
import {messages} from './messages';
import type {PictureReader} from './PictureReader';

export interface VideoFrame {
  stamp: FrameStamp;
  reader: PictureReader;
  /** The frame can't be decoded, so the picture is that of another. */
  isMissing: boolean;
}

type FrameWork<Result> = (frame: VideoFrame) => Promise<Result>;

/** The main video stream of a file, with a decoder of its own. */
export interface Video {
  facts(): Promise<VideoFacts>;
  exactIndex(): Promise<FrameIndex>;
  /** The frame stays the current picture until `work` is done. */
  withFrame<Result>(
    timeMs: number,
    work: FrameWork<Result>,
    options?: SeekOptions,
  ): Promise<Result>;
  close(): Promise<void>;
}

/** These list their frames; other containers must be read through for them. */
const LISTING_CONTAINERS = ['mp4', 'mov'];
const MAX_BYTES_TO_WAIT_FOR = 128 * 2 ** 20;

const startVideo = async (open: () => Promise<OpenFile>, info: MediaInfo) => {
  const {itemId} = info;
  const stream = mainStream(info, 'video');
  if (!stream) {
    throw new Failure(messages.noVideo());
  }
  refuseEncrypted(stream);
  const file = await open();
  const decoding = file.run('openVideo', {stream: stream.index});
  let exactIndex: FrameIndex | undefined;
  let listing: Promise<FrameIndex> | undefined;

  const list = async () => {
    const listFile = await open();
    const frames = await listFrames(listFile, stream).finally(listFile.close);
    const {isTimed, first} = (await decoding).result;
    const bytes = new Uint8Array(frames.keyframes.buffer);
    await file.run('adoptKeyframes', {}, {bytes});
    exactIndex =
      isTimed && frames.isTimed
        ? timedIndex(stream, frames, first.place)
        : countedIndex(stream, frames);
    return exactIndex;
  };
  const listOnce = () => (listing ??= list());

  const isQuickToList =
    LISTING_CONTAINERS.includes(info.container) ||
    file.sizeBytes <= MAX_BYTES_TO_WAIT_FOR;
  const [{result}] = await Promise.all([decoding, isQuickToList && listOnce()]);
  const {isTimed, first} = result;
  const earlyIndex = isTimed
    ? estimatedIndex(stream, info, first.place)
    : await listOnce();
  let {tags} = first;
  let reader = await readFrames(file, stream, tags);

  const decode = async (
    timeMs: number,
    {keyframeOnly, signal}: SeekOptions = {},
  ): Promise<VideoFrame> => {
    const {timeline, placeOf, keyframeBefore, ...way} =
      exactIndex ?? earlyIndex;
    const {isExact, indexAt, frameRate} = timeline;
    const wanted = indexAt(timeMs);
    let index =
      keyframeOnly && keyframeBefore ? keyframeBefore(wanted) : wanted;
    const place = placeOf(index);
    const by = keyframeOnly && !isExact ? 'keyframe' : way.by;
    const {result: frame} = await file.run(
      'decodeFrame',
      {by, place},
      {signal},
    );
    if (by === 'keyframe') {
      index = indexAt(frame.place / 1000 + 500 / frameRate);
    }
    if (!areTagsAlike(frame.tags, tags)) {
      reader = await readFrames(file, stream, first.tags, frame.tags);
      tags = frame.tags;
    }
    const isMissing = isExact ? frame.place !== place : frame.place > place;
    const damage = isMissing ? 'missing' : frame.isDamaged && 'concealed';
    const stamp = {
      itemId,
      index,
      timeMs: timeline.timeOf(index),
      timecode: timeline.timecodeOf(index),
      isKeyframe: frame.isKeyframe && !isMissing,
      isEstimated: !isExact,
      damage: damage ? messages[damage]() : undefined,
    };
    return {stamp, reader, isMissing};
  };

  const facts = (): VideoFacts => {
    const {width, height, bitDepth} = reader.shape;
    return {
      itemId,
      size: {width, height},
      displayAspect: displayAspectOf(stream, reader.shape),
      bitDepth,
      color: reader.color,
      timeline: (exactIndex ?? earlyIndex).timeline,
    };
  };
  return {decode, facts, listOnce};
};

/** Returns at once, so that it can be closed while it is still opening. */
export const openVideo = (core: Core, uri: string, info: MediaInfo): Video => {
  const files: Promise<OpenFile>[] = [];
  let isClosed = false;
  const starting = startVideo(() => {
    const file = isClosed ? Promise.reject(new Cancelled()) : core.open(uri);
    files.push(file);
    return file;
  }, info);
  let lastTurn: Promise<unknown> = starting.catch(() => {});

  return {
    facts: async () => (await starting).facts(),
    exactIndex: async () => (await starting).listOnce(),
    withFrame: (timeMs, work, options) => {
      const turn = lastTurn.then(async () =>
        work(await (await starting).decode(timeMs, options)),
      );
      lastTurn = turn.catch(() => {});
      return turn;
    },
    close: async () => {
      isClosed = true;
      await Promise.allSettled(files.map(async file => (await file).close()));
    },
  };
};
