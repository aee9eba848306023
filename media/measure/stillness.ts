import type {Measurement} from '../model/measured';
import type {Stream} from '../model/mediaInfo';
import type {GraphMeter} from './GraphMeter';
import {MIN_STRETCH_SECONDS, stretchesOf, timesOf} from './stretches';

const BLACK_START = 'lavfi.black_start';
const BLACK_END = 'lavfi.black_end';
const FREEZE_START = 'lavfi.freezedetect.freeze_start';
const FREEZE_LENGTH = 'lavfi.freezedetect.freeze_duration';

/** Finds black and frozen stretches. */
export const stillnessMeter = (
  video: Stream,
  measurements: Measurement[],
): GraphMeter => {
  const wantsBlack = measurements.includes('black');
  const wantsFrozen = measurements.includes('frozen');
  const filters = [
    wantsFrozen && `freezedetect=noise=0.001:d=${MIN_STRETCH_SECONDS}`,
    // Older releases of blackdetect take most pictures for limited range.
    wantsBlack &&
      video.colorRange === 'full' &&
      'scale=in_range=pc:out_range=tv:flags=neighbor,format=yuv420p',
    wantsBlack && 'blackdetect=d=0:pix_th=0.05:pic_th=0.999',
  ];
  return {
    measurements,
    request: {
      streams: [video.index],
      graph: `[in0]${filters.filter(Boolean).join(',')}`,
      series: [BLACK_START, BLACK_END, FREEZE_START, FREEZE_LENGTH],
      summaries: [],
    },
    read: ({series}, [{endMs}]) => {
      const thaws = series[FREEZE_LENGTH];
      // A start is stated to six digits, so count back from the end if known.
      const freezes = series[FREEZE_START].map(({value}, index) =>
        thaws[index]
          ? thaws[index].timeMs - thaws[index].value * 1000
          : value * 1000,
      );
      const [blacks, fades] = [series[BLACK_START], series[BLACK_END]];
      return {
        blackStretches: wantsBlack
          ? stretchesOf(timesOf(blacks), timesOf(fades), endMs)
          : undefined,
        frozenStretches: wantsFrozen
          ? stretchesOf(freezes, timesOf(thaws), endMs)
          : undefined,
      };
    },
  };
};
