import {mainStream} from '../inspect/mainStream';
import type {Measured} from '../model/measured';
import type {MediaInfo, Stream} from '../model/mediaInfo';
import type {SpecRule} from './DeliverySpec';

const SETTLED_BY_PACKETS = ['bitrate', 'frameRateMode'];

const LEAST_DOUBT = 0.1;

/** Whether reading every packet could overturn what a sample makes of a rule. */
export const restsOnSample = (
  rules: SpecRule[],
  info: MediaInfo | undefined,
) => {
  const {
    sampled = [],
    bitrate = 0,
    frameRateMode,
  } = mainStream(info, 'video') ?? {};
  // The file's own rate is exact, and the sample tells only the video's share.
  const doubt = Math.max(
    LEAST_DOUBT * bitrate,
    (info?.overallBitrate ?? Infinity) - bitrate,
  );
  const isNear = (limit: unknown) => Math.abs(Number(limit) - bitrate) <= doubt;
  return rules.some(
    ({field, value}) =>
      sampled.some(key => key === field) &&
      ((field === 'bitrate' && [value].flat().some(isNear)) ||
        (field === 'frameRateMode' && frameRateMode === 'constant')),
  );
};

/** A stream with measured values in place of its sampled ones. */
export const settled = (stream: Stream, measured: Measured = {}): Stream => {
  const {videoStream, averageBitrate, constantFrameRate} = measured;
  if (videoStream !== stream.index || constantFrameRate === undefined) {
    return stream;
  }
  const {sampled = []} = stream;
  return {
    ...stream,
    ...(sampled.includes('bitrate') && {bitrate: averageBitrate}),
    ...(sampled.includes('frameRateMode') && {
      frameRateMode: constantFrameRate ? 'constant' : 'variable',
    }),
    sampled: sampled.filter(key => !SETTLED_BY_PACKETS.includes(key)),
  };
};
