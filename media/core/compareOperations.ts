import type {Rectangle, Size} from '../model/picture';
import type {Nothing} from './fileOperations';
import type {FrameAddress} from './pictureOperations';

/** The handle is A's. B is stretched over `place`, in A's upright pixels. */
export interface PairParams {
  otherHandle: number;
  place: Rectangle;
}

type ViewParams = PairParams & {size?: Size; crop?: Rectangle};

export interface CompareOperations {
  /** Answers with B as RGBA, laid out as A's picture is for the same view. */
  drawFitted: {params: ViewParams; result: Size};
  drawDifference: {params: ViewParams & {gain: number}; result: Size};
  /** Answers with a buffer for media/compare/scores.ts. */
  scorePictures: {params: PairParams; result: Nothing};
  /** The same for many frames. It takes a Float64Array of places: A's, then B's. */
  scoreVideos: {
    params: PairParams & {by: FrameAddress['by']; otherBy: FrameAddress['by']};
    result: Nothing;
  };
}
