import type {ColorTables} from '../color/colorTables';
import type {Triple} from '../color/matrix';
import type {Stream} from '../model/mediaInfo';
import type {Rectangle, Size} from '../model/picture';
import type {ScopeKind} from '../scopes/Scopes';
import type {Nothing} from './fileOperations';

export interface PictureShape extends Size {
  bitDepth: number;
  hasAlpha: boolean;
}

export interface LumaCounts {
  pixels: number;
  min: number;
  max: number;
  sum: number;
  belowBlack: number;
  atBlack: number;
  atWhite: number;
  aboveWhite: number;
}

export interface FrameAddress {
  /**
   * - `list`: the place is a frame's own time, in microseconds.
   * - `count`: it is a number of frames from the first.
   * - `time`: it is any time, and means the frame that is showing then.
   * - `keyframe`: as `time`, but a keyframe before it will do.
   */
  by: 'list' | 'count' | 'time' | 'keyframe';
  place: number;
}

export interface DecodedFrame {
  place: number;
  isKeyframe: boolean;
  isDamaged: boolean;
  tags: Pick<Stream, 'colorSpace' | 'colorRange' | 'transfer' | 'primaries'>;
}

/** Sizes and points are those of the upright picture. */
export interface PictureOperations {
  /** Makes the first frame the current picture. */
  openVideo: {
    params: {stream: number};
    /** Without `isTimed`, timestamps can't tell the frames apart. */
    result: {isTimed: boolean; first: DecodedFrame};
  };
  /** Answers with sorted Float64Arrays: frames' times; keyframes' times and offsets. */
  listFrames: {
    /** A packet this near to the one before is that frame's second field. */
    params: {stream: number; fieldGapUs?: number};
    result: {isTimed: boolean; count: number; endUs: number};
  };
  /** Takes the second of those arrays, which lets the decoder seek exactly. */
  adoptKeyframes: {params: Nothing; result: Nothing};
  /** Makes the frame that is showing there the current picture. */
  decodeFrame: {params: FrameAddress; result: DecodedFrame};
  /** Says how the operations below are to read the handle's pictures. */
  interpretPicture: {
    params: {colors: ColorTables; orientation: number};
    result: PictureShape;
  };
  /** Answers with one RGBA buffer. */
  drawPicture: {
    params: {
      size?: Size;
      crop?: Rectangle;
      bands?: {from: number; to: number; color: number}[];
    };
    result: Size;
  };
  /** Answers with an RGBA buffer for each of `kinds`. */
  scopePicture: {
    params: {kinds: readonly ScopeKind[]; isRgb: boolean; gain: number};
    result: {bitDepth: number; luma: LumaCounts; sizes: Size[]};
  };
  readPixel: {
    params: {x: number; y: number};
    result: {bitDepth: number; isRgb: boolean; codes: Triple; alpha?: number};
  };
  /** Answers with whole IDAT chunks of RGB or RGBA, in 16 bits if above 8. */
  compressPicture: {params: Nothing; result: PictureShape};
  /** Answers with a Float32Array of at most `count` peaks. */
  readPeaks: {
    params: {stream: number; count: number};
    result: {durationMs: number};
  };
}
