import type {OpenFile} from '../core/Core';
import {cadenceOf, frameRunsOf} from '../inspect/frameRate';
import {rounded} from '../inspect/known';
import {readPackets, type PacketTable} from '../inspect/packets';
import type {JobOptions} from '../job';
import type {Measured} from '../model/measured';
import type {MediaInfo, Stream} from '../model/mediaInfo';
import {
  bitrateBetween,
  frameSeriesOf,
  WINDOW_MS,
  type FrameSeries,
} from './frameSeries';
import {noted} from './GraphMeter';
import {messages} from './messages';
import {tidyMs} from './stretches';

/** The busiest run of frames that lasts a second, wherever it starts. */
const peakOf = (series: FrameSeries): Measured => {
  const {edgesMs} = series;
  const count = edgesMs.length - 1;
  let peakBitrate = bitrateBetween(series, 0, count);
  let peakFrom = 0;
  for (let from = 0, to = 1; to <= count;) {
    if (edgesMs[to] - edgesMs[from] < WINDOW_MS) {
      to++;
      continue;
    }
    const bitrate = bitrateBetween(series, from, to);
    if (bitrate > peakBitrate) {
      [peakBitrate, peakFrom] = [bitrate, from];
    }
    from++;
  }
  return {peakBitrate, peakBitrateAtMs: tidyMs(edgesMs[peakFrom])};
};

const longestGopOf = ({edgesMs, keyframes}: FrameSeries, video: Stream) => {
  const ends = [...keyframes, edgesMs.length - 1];
  let [longestMs, longestFrom, mostPackets, from] = [0, 0, 0, 0];
  for (const to of ends) {
    const lengthMs = Math.round(edgesMs[to] - edgesMs[from]);
    if (lengthMs > longestMs) {
      [longestMs, longestFrom] = [lengthMs, from];
    }
    mostPackets = Math.max(mostPackets, to - from);
    from = to;
  }
  return {
    longestGopMs: longestMs,
    // Interlaced video can have a packet for each field.
    longestGopFrames:
      video.scanType === 'interlaced' && video.frameRate
        ? Math.round((longestMs * video.frameRate) / 1000)
        : mostPackets,
    longestGopAtMs: tidyMs(edgesMs[longestFrom]),
  };
};

const constancyOf = (
  table: PacketTable,
  {ticks, edgesMs}: FrameSeries,
): Measured => {
  const {isConstant, firstChange = NaN} =
    cadenceOf([ticks], table.timeBase) ?? {};
  // These runs forgive the hole that a cut can leave before the last frame.
  const runs = () =>
    frameRunsOf(table, table.pts.includes(NaN) ? 'dts' : 'pts');
  if (isConstant || cadenceOf(runs(), table.timeBase)?.isConstant) {
    return {constantFrameRate: true};
  }
  return {
    constantFrameRate: isConstant,
    frameRateChangeAtMs: rounded(edgesMs[ticks.indexOf(firstChange)], 3),
  };
};

/** What the sizes and times of all of a video's packets tell, with no decode. */
export const measurePackets = async (
  file: OpenFile,
  info: MediaInfo,
  video: Stream,
  options?: JobOptions,
): Promise<Measured> => {
  const {tables} = await readPackets(file, {streamIndex: video.index}, options);
  const series = tables[0] && frameSeriesOf(tables[0], info, video);
  if (!series) {
    return noted(['packets'], messages.noTimes());
  }
  return {
    ...longestGopOf(series, video),
    ...peakOf(series),
    ...constancyOf(tables[0], series),
    averageBitrate: bitrateBetween(series, 0, series.edgesMs.length - 1),
  };
};
