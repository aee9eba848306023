import type {Words} from '../phrase';

/** What can be measured apart from the rest. Any number share one decode. */
export const MEASUREMENTS = [
  'packets',
  'loudness',
  'truePeak',
  'silence',
  'light',
  'levels',
  'black',
  'frozen',
  'errors',
] as const;

export type Measurement = (typeof MEASUREMENTS)[number];

export const SOUND_MEASUREMENTS: Measurement[] = [
  'loudness',
  'truePeak',
  'silence',
];

/** BS.1770's absolute gate: sound below it does not count. */
export const LOUDNESS_GATE_LUFS = -70;

export interface Stretch {
  startMs: number;
  endMs: number;
}

/** The brightest pixel and the brightest frame from `timeMs` to the next point. */
export interface LightPoint {
  timeMs: number;
  peakNits: number;
  averageNits: number;
}

/** What is really in the file, found by reading or decoding all of it. */
export interface Measured {
  /** The indexes of the streams that were measured. */
  videoStream?: number;
  audioStreams?: number[];

  longestGopFrames?: number;
  longestGopMs?: number;
  longestGopAtMs?: number;
  averageBitrate?: number;
  /** Of the video's busiest second. */
  peakBitrate?: number;
  peakBitrateAtMs?: number;
  constantFrameRate?: boolean;
  frameRateChangeAtMs?: number;

  loudnessLufs?: number;
  /** Nothing passes the meter's gate, so there is no loudness to give. */
  isSilent?: boolean;
  loudnessRangeLu?: number;
  maxShortTermLufs?: number;
  maxShortTermAtMs?: number;
  truePeakDbtp?: number;
  truePeakAtMs?: number;

  maxCLL?: number;
  maxCLLAtMs?: number;
  maxFALL?: number;
  maxFALLAtMs?: number;
  lightOverTime?: LightPoint[];
  /** The share of the worst frame that is outside EBU R 103's range. */
  illegalLevelsPercent?: number;
  illegalLevelsAtMs?: number;

  /** Each list holds the hundred longest, in the order of time. */
  blackStretches?: Stretch[];
  frozenStretches?: Stretch[];
  silentStretches?: Stretch[];

  decodeErrors?: number;
  decodeErrorAtMs?: number;

  /** Why a measurement gave no value, or what was assumed to get one. */
  notes?: Partial<Record<Measurement, Words>>;
}
