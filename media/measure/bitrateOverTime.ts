import type {OpenFile} from '../core/Core';
import {readPackets} from '../inspect/packets';
import type {JobOptions} from '../job';
import type {MediaInfo, Stream} from '../model/mediaInfo';
import {bitrateBetween, frameSeriesOf, WINDOW_MS} from './frameSeries';

const MAX_POINTS = 600;

interface BitrateOverTime {
  /** One for each second; in a long video, for the busiest of a few. */
  points: {timeMs: number; bitrate: number}[];
  keyframesMs: number[];
  endMs: number;
}

/** From packets alone. Nothing when their timestamps can't be used. */
export const readBitrateOverTime = async (
  file: OpenFile,
  info: MediaInfo,
  video: Stream,
  options?: JobOptions,
): Promise<BitrateOverTime | undefined> => {
  const {tables} = await readPackets(file, {streamIndex: video.index}, options);
  const series = tables[0] && frameSeriesOf(tables[0], info, video);
  if (!series) {
    return undefined;
  }
  const {edgesMs, keyframes} = series;
  const count = edgesMs.length - 1;
  const endMs = edgesMs[count];
  const seconds: BitrateOverTime['points'] = [];
  for (let from = 0, to = 1; to <= count; to++) {
    // A few frames left over at the end would look like a spike.
    const shorter = Math.min(edgesMs[to] - edgesMs[from], endMs - edgesMs[to]);
    if (shorter >= WINDOW_MS || to === count) {
      const bitrate = bitrateBetween(series, from, to);
      seconds.push({timeMs: edgesMs[from], bitrate});
      from = to;
    }
  }
  const step = Math.ceil(seconds.length / MAX_POINTS);
  const points = Array.from(
    {length: Math.ceil(seconds.length / step)},
    (_, i) => ({
      timeMs: seconds[i * step].timeMs,
      bitrate: Math.max(
        ...seconds.slice(i * step, (i + 1) * step).map(({bitrate}) => bitrate),
      ),
    }),
  );
  return {points, keyframesMs: keyframes.map(index => edgesMs[index]), endMs};
};
