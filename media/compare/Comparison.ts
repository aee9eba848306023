import type {JobOptions} from '../job';
import type {Picture, Rectangle} from '../model/picture';
import type {Report} from '../model/report';
import type {Phrase} from '../phrase';
import type {FrameStamp, SeekOptions, VideoFacts} from '../picture/FrameProbe';
import type {View} from '../picture/PictureReader';
import type {Timeline} from '../picture/timeline';

export interface ComparedFile {
  uri: string;
  report: Report;
}

export interface SideFacts extends Omit<VideoFacts, 'itemId' | 'timeline'> {
  /** Absent for a photo. */
  timeline?: Timeline;
}

export interface ComparisonFacts {
  a: SideFacts;
  b: SideFacts;
  /** Where B lies, fitted and undistorted, in A's upright pixels. */
  place: Rectangle;
  /** Says that B is scaled. */
  scalingNotice?: Phrase;
  /** What could make a figure or the difference mislead. */
  cautions: Phrase[];
}

export type Layer = 'a' | 'b' | 'difference';

export interface Shift {
  /** B's frame of this index meets A's first. It can be negative. */
  offsetFrames?: number;
}

export interface PairOptions
  extends Omit<View, 'falseColor'>, SeekOptions, Shift {
  layers?: readonly Layer[];
  /** Multiplies the difference. */
  gain?: number;
  withScore?: boolean;
}

/** Of luma, where B covers A. */
export interface Score {
  /** In dB, and Infinity when the two are the same. */
  psnr: number;
  /** Absent for a picture of less than 8×8. */
  ssim?: number;
}

export interface Pair {
  /** All of one size, in A's layout, so that they lie exactly over each other. */
  pictures: Partial<Record<Layer, Picture>>;
  /** Absent for photos. */
  stamps: {a?: FrameStamp; b?: FrameStamp};
  /** B has ended or not begun, so its nearest frame stands in, with no score. */
  isOutsideB: boolean;
  score?: Score;
}

/** Frames of A, from `first` to `last` inclusive. */
export interface ChangedStretch {
  first: number;
  last: number;
  startMs: number;
  startTimecode: string;
  endTimecode: string;
  /** Absent where there is no score: B has no frame there, or one is damaged. */
  lowestPsnr?: number;
}

export interface VideoScores extends Score {
  /** A's, which gives each score its time. */
  timeline: Timeline;
  comparedFrames: number;
  /** For each frame of A, with NaN where there is no score. */
  series: {psnr: Float64Array; ssim: Float64Array};
  changes: ChangedStretch[];
}

/** Two videos or two photos. A failure names the file that it is about. */
export interface Comparison {
  /** With `isExact`, it waits for the exact timelines of large videos. */
  facts(options?: {isExact?: boolean}): Promise<ComparisonFacts>;
  /** `timeMs` is on A's clock, and means nothing to photos. */
  pairAt(timeMs: number, options?: PairOptions): Promise<Pair>;
  /** Starts two more decoders, unless it may hold up `pairAt` with `holdsPairs`. */
  scoreVideos(
    options?: Shift & JobOptions & {holdsPairs?: boolean},
  ): Promise<VideoScores>;
  close(): Promise<void>;
}
