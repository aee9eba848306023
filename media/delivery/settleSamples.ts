import {mainStream} from '../inspect/mainStream';
import type {Measured} from '../model/measured';
import type {MediaInfo, Stream} from '../model/mediaInfo';
import type {SpecRule} from './DeliverySpec';

const SETTLED_BY_PACKETS = ['bitrate', 'frameRateMode'];

/** Whether a verdict would rest on a sample where all packets can be read. */
export const restsOnSample = (rules: SpecRule[], info: MediaInfo | undefined) =>
  mainStream(info, 'video')?.sampled?.some(
    key =>
      SETTLED_BY_PACKETS.includes(key) &&
      rules.some(({field}) => field === key),
  );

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
