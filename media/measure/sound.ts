import type {GraphReadings} from '../core/measureOperations';
import {
  LOUDNESS_GATE_LUFS,
  type Measured,
  type Measurement,
} from '../model/measured';
import type {Stream} from '../model/mediaInfo';
import {roundTo} from '../numbers';
import {merged, noted, type GraphMeter} from './GraphMeter';
import {messages} from './messages';
import {oversamplingFor} from './oversampling';
import {channelCount} from './programme';
import {routingOf} from './routing';
import {MIN_STRETCH_SECONDS, stretchesOf} from './stretches';

const INTEGRATED = 'lavfi.r128.I';
const RANGE = 'lavfi.r128.LRA';
const SHORT_TERM = 'lavfi.r128.S';
const SILENCE_START = 'lavfi.silence_start';
const SILENCE_LENGTH = 'lavfi.silence_duration';

const BLOCK_MS = 400;
const SHORT_TERM_MS = 3000;
/** With only a few short-term readings, libavfilter gives a range of 20 LU. */
const MIN_RANGE_MS = 4000;

/** EBU Tech 3341 reads to a tenth, so what is judged is what is shown. */
const tenths = (decibels: number) => roundTo(decibels, 1);

const loudnessOf = ({summaries}: GraphReadings, lengthMs: number): Measured => {
  const integrated = summaries[INTEGRATED]?.last;
  const range = summaries[RANGE]?.last;
  const {highest, highestAtMs = 0} = summaries[SHORT_TERM] ?? {};
  if (integrated === undefined || lengthMs < BLOCK_MS) {
    return noted(['loudness'], messages.tooShort());
  }
  if (integrated <= LOUDNESS_GATE_LUFS) {
    return {isSilent: true};
  }
  const loudnessLufs = tenths(integrated);
  return lengthMs < MIN_RANGE_MS || range === undefined || highest === undefined
    ? {loudnessLufs}
    : {
        loudnessLufs,
        loudnessRangeLu: tenths(range),
        maxShortTermLufs: tenths(highest),
        maxShortTermAtMs: Math.max(highestAtMs - SHORT_TERM_MS, 0),
      };
};

const truePeakOf = ({summaries}: GraphReadings): Measured => {
  const {highest, highestAtMs = 0} = summaries.peak ?? {};
  return highest === undefined
    ? noted(['truePeak'], messages.silent())
    : {truePeakDbtp: tenths(highest), truePeakAtMs: Math.max(highestAtMs, 0)};
};

const silenceOf = ({series}: GraphReadings, endMs: number): Measured => {
  const starts = series[SILENCE_START].map(({value}) => value * 1000);
  const ends = series[SILENCE_LENGTH].map(
    ({value}, index) => starts[index] + value * 1000,
  );
  return {silentStretches: stretchesOf(starts, ends, endMs)};
};

/** Measures loudness, true peak and silence of tracks that are heard together. */
export const soundMeter = (
  programme: Stream[],
  measurements: Measurement[],
): GraphMeter => {
  const wants = (name: Measurement) => measurements.includes(name);
  const {isRouted, isWeighed, note, ...routing} = routingOf(programme);
  const {sampleRate = 48000} = programme[0];
  const filters = [
    routing.filters,
    // Each frame gets readings of its own, so fewer frames cost less.
    `asetnsamples=n=${Math.ceil(sampleRate / 10)}:p=0`,
    wants('loudness') && isWeighed && 'ebur128=metadata=1',
    wants('silence') && `silencedetect=n=-60dB:d=${MIN_STRETCH_SECONDS}`,
    wants('truePeak') && 'aformat=fltp',
  ];
  return {
    measurements,
    request: {
      streams: programme.map(({index}) => index),
      graph: filters.filter(Boolean).join(','),
      series: [SILENCE_START, SILENCE_LENGTH],
      summaries: [INTEGRATED, RANGE, SHORT_TERM],
      oversampling: wants('truePeak') ? oversamplingFor(sampleRate) : undefined,
    },
    read: (readings, streams) => {
      if (isRouted && channelCount(streams) !== channelCount(programme)) {
        return noted(measurements, messages.changes());
      }
      const endMs = Math.max(...streams.map(stream => stream.endMs));
      const lengthMs = Math.max(...streams.map(stream => stream.lengthMs));
      return merged([
        wants('loudness') && note ? noted(['loudness'], note) : {},
        wants('loudness') && isWeighed ? loudnessOf(readings, lengthMs) : {},
        wants('truePeak') ? truePeakOf(readings) : {},
        wants('silence') ? silenceOf(readings, endMs) : {},
      ]);
    },
  };
};
