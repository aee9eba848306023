import type {ColorDescription} from '../color/ColorDescription';
import type {PixelReading} from '../color/pixelReading';
import type {JobOptions} from '../job';
import type {MediaInfo} from '../model/mediaInfo';
import type {Picture, Size} from '../model/picture';
import type {Phrase} from '../phrase';
import type {ScopeOptions, Scopes} from '../scopes/Scopes';
import type {Point, View} from './PictureReader';
import type {Timeline} from './timeline';

/** Which frame a result comes from. */
export interface FrameStamp {
  itemId: string;
  index: number;
  /** When the frame starts. Asking for this time gives the same frame again. */
  timeMs: number;
  timecode: string;
  isKeyframe: boolean;
  /** The index is reckoned from the rate, since the timeline isn't exact yet. */
  isEstimated: boolean;
  /** Says what is wrong with a damaged frame. */
  damage?: Phrase;
}

export interface SeekOptions extends JobOptions {
  /** Takes the keyframe before, which is quick enough for scrubbing. */
  keyframeOnly?: boolean;
}

export interface VideoFacts {
  itemId: string;
  /** Upright, in stored pixels: the space of crops, points and stills. */
  size: Size;
  /** Width over height as shown, after rotation and pixel aspect. */
  displayAspect: number;
  bitDepth: number;
  color: ColorDescription;
  timeline: Timeline;
}

export type Frame = FrameStamp & {picture: Picture};

type ScopeSample = FrameStamp & Scopes;

export interface CapturedStill extends FrameStamp, Size {
  uri: string;
  /** The source's. The PNG has 16 bits when this is above 8. */
  bitDepth: number;
  sizeBytes: number;
}

export interface AudioOverview {
  itemId: string;
  /** The loudest sample of any channel in each equal stretch, from 0 to 1. */
  peaks: Float32Array;
  durationMs: number;
}

/**
 * The frames of an item that was acquired or lately probed. `timeMs` is
 * fractional, and means the frame that is showing then. Calls for one frame
 * share its decode. Readings reject when the colour is `unreadable`.
 */
export interface FrameProbe {
  /**
   * Keeps the item's decoder open until every holder has called the function
   * that it got. Without a holder, each call opens the file anew.
   */
  acquire(localUri: string, info: MediaInfo): () => void;
  /** Quick at any size. The timeline of a large file is at first an estimate. */
  videoFacts(itemId: string): Promise<VideoFacts>;
  /** Lists every frame of a large file, which holds up no other call. */
  exactTimeline(itemId: string): Promise<Timeline>;
  frameAt(
    itemId: string,
    timeMs: number,
    options?: View & SeekOptions,
  ): Promise<Frame>;
  scopeSample(
    itemId: string,
    timeMs: number,
    options?: ScopeOptions & SeekOptions,
  ): Promise<ScopeSample>;
  pixelAt(
    itemId: string,
    timeMs: number,
    point: Point,
  ): Promise<FrameStamp & PixelReading>;
  /** Writes the frame as a new PNG file at `uri`. */
  captureStill(
    itemId: string,
    timeMs: number,
    uri: string,
    options?: JobOptions,
  ): Promise<CapturedStill>;
  /** Decodes a whole audio stream: the first, unless told. */
  audioOverview(
    itemId: string,
    options?: JobOptions & {streamIndex?: number; peakCount?: number},
  ): Promise<AudioOverview>;
}
