import type {OpenFile} from '../core/Core';
import {mainStream, streamsOf} from '../inspect/mainStream';
import type {JobOptions} from '../job';
import {MEASUREMENTS, type Measured, type Measurement} from '../model/measured';
import type {MediaInfo, Stream} from '../model/mediaInfo';
import {measureDecoded} from './decode';
import {merged, noted} from './GraphMeter';
import {messages} from './messages';
import {measurePackets} from './packetFacts';
import {programmeOf} from './programme';

export interface MeasureRequest {
  /** By default, all. */
  measurements?: readonly Measurement[];
  /** A stream's index. By default, the main video. */
  videoStream?: number;
  /** The audio tracks that are heard together, from 1. By default, the main one. */
  audioTracks?: readonly number[];
}

/** Of the progress, when a decode follows. */
const PACKETS_SHARE = 0.1;

/** Half of a stereo pair reads 3 LU too low. */
const loneMonoNote = (info: MediaInfo, [track]: Stream[]) =>
  streamsOf(info, 'audio').length > 1 && track.channels === 1
    ? noted(['loudness'], messages.oneOfSeveral())
    : {};

/** Reads a whole file. It takes long, so give it an `OpenFile` of its own. */
export const measure = async (
  file: OpenFile,
  info: MediaInfo,
  {measurements = MEASUREMENTS, videoStream, audioTracks}: MeasureRequest = {},
  options: JobOptions = {},
): Promise<Measured> => {
  const video =
    streamsOf(info, 'video').find(({index}) => index === videoStream) ??
    mainStream(info, 'video');
  const programme = programmeOf(info, audioTracks);
  const readsPackets = video && measurements.includes('packets');
  const decodes = measurements.some(name => name !== 'packets');
  const packetsEnd = readsPackets ? (decodes ? PACKETS_SHARE : 1) : 0;
  const between = (from: number, to: number): JobOptions => ({
    signal: options.signal,
    onProgress: done => options.onProgress?.(from + done * (to - from)),
  });
  return merged([
    {
      videoStream: video?.index,
      audioStreams: programme[0] && programme.map(({index}) => index),
    },
    measurements.includes('loudness') && !audioTracks?.length
      ? loneMonoNote(info, programme)
      : {},
    readsPackets
      ? await measurePackets(file, info, video, between(0, packetsEnd))
      : {},
    await measureDecoded(
      file,
      {video, programme},
      measurements,
      between(packetsEnd, 1),
    ),
  ]);
};
