import {colorOfStream} from '../color/ColorDescription';
import {colorTables} from '../color/colorTables';
import {isHdr} from '../color/transfer';
import type {PictureRequest} from '../core/measureOperations';
import type {Measured, Measurement} from '../model/measured';
import type {Stream} from '../model/mediaInfo';
import {merged, noted} from './GraphMeter';
import {messages} from './messages';

/** EBU R 103's preferred range is codes 5 to 246, where 16 is black and 235 white. */
const R103 = {low: (5 - 16) / 219, high: (246 - 16) / 219};

const MAX_LIGHT_POINTS = 300;

/** The numbers that the core gives for each frame. */
const [TIME, PEAK, AVERAGE, ILLEGAL, COLUMNS] = [0, 1, 2, 3, 4];

/** The first frame that has a column's highest value, from `first` up to `end`. */
const highest = (
  frames: Float64Array,
  column: number,
  first = 0,
  end = frames.length / COLUMNS,
) => {
  let best = first * COLUMNS;
  for (let row = best; row < end * COLUMNS; row += COLUMNS) {
    if (frames[row + column] > frames[best + column]) {
      best = row;
    }
  }
  return {value: frames[best + column], atMs: frames[best + TIME]};
};

const lightOf = (frames: Float64Array): Measured => {
  const count = frames.length / COLUMNS;
  const length = Math.min(count, MAX_LIGHT_POINTS);
  const [peak, average] = [highest(frames, PEAK), highest(frames, AVERAGE)];
  const pointAt = (point: number) => {
    const [first, end] = [point, point + 1].map(edge =>
      Math.floor((edge * count) / length),
    );
    const nits = (column: number) =>
      Number(highest(frames, column, first, end).value.toPrecision(4));
    return {
      timeMs: frames[first * COLUMNS + TIME],
      peakNits: nits(PEAK),
      averageNits: nits(AVERAGE),
    };
  };
  return {
    maxCLL: Math.round(peak.value),
    maxCLLAtMs: peak.atMs,
    maxFALL: Math.round(average.value),
    maxFALLAtMs: average.atMs,
    lightOverTime: Array.from({length}, (_, point) => pointAt(point)),
  };
};

const levelsOf = (frames: Float64Array): Measured => {
  const {value, atMs} = highest(frames, ILLEGAL);
  // Rounded up, so that a few stray pixels don't read as none.
  const illegalLevelsPercent = Math.ceil(value * 1e4 - 1e-6) / 100 + 0;
  return {
    illegalLevelsPercent,
    illegalLevelsAtMs: value > 0 ? atMs : undefined,
  };
};

/** Measures light and video levels, from every pixel of every frame. */
export const pictureMeter = (video: Stream, measurements: Measurement[]) => {
  const color = colorOfStream(video);
  const isAssumed = color.assumed?.some(tag => /matrix|range/.test(tag));
  const wantsLight = measurements.includes('light');
  const light = wantsLight && isHdr(color.transfer);
  const levels = measurements.includes('levels')
    ? {...R103, isInterlaced: video.scanType === 'interlaced'}
    : undefined;
  const request: PictureRequest | undefined =
    (light || levels) && !color.unreadable
      ? {stream: video.index, colors: colorTables(color), light, levels}
      : undefined;

  const read = (buffer = new ArrayBuffer(0)) => {
    const frames = new Float64Array(buffer);
    const values =
      frames.length === 0
        ? [noted(measurements, color.unreadable ?? messages.noFrames())]
        : [
            light ? lightOf(frames) : {},
            levels ? levelsOf(frames) : {},
            isAssumed ? noted(measurements, messages.assumedColor()) : {},
          ];
    const sdr = wantsLight && !light ? noted(['light'], messages.notHdr()) : {};
    return merged([...values, sdr]);
  };
  return {request, read};
};
