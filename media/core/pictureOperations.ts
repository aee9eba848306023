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

export interface DecodedFrame {
  /** In the stream's own time base. */
  ticks: number;
  isKeyframe: boolean;
  /** `missing` means that an earlier frame stands in for the wanted one. */
  damage?: 'concealed' | 'missing';
  tags: Pick<Stream, 'colorSpace' | 'colorRange' | 'transfer' | 'primaries'>;
}

/** A frame's time is `ticks * msPerTick - originMs`. */
export interface VideoClock {
  msPerTick: number;
  originMs: number;
}

export interface VideoChoice {
  stream: number;
  /** Ignores the timestamps: the frames are counted, and last this long. */
  countedFrameMs?: number;
}

/** Sizes and points are those of the upright picture. */
export interface PictureOperations {
  /** Makes the first frame the current picture. */
  openVideo: {
    params: VideoChoice;
    result: VideoClock & {first: DecodedFrame; hasTimestamps: boolean};
  };
  /** Answers with a Float64Array of every frame's ticks, in display order. */
  indexFrames: {
    params: {stream: number};
    result: {hasTimestamps: boolean; lastDuration: number};
  };
  /** Makes the frame that is showing at `ticks` the current picture. */
  decodeFrame: {
    params: {ticks: number; keyframeOnly?: boolean};
    result: DecodedFrame;
  };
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
