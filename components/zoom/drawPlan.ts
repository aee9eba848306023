import {clamp} from '../../media/clamp';
import type {Picture, Rectangle, Size} from '../../media/model/picture';
import {FIT, placeOf, type Geometry, type Viewpoint} from './geometry';

export interface PictureRequest {
  /** Never more than the pixels that it shows. */
  size: Size;
  /** In the upright picture's own pixels. Without it, the whole picture. */
  crop?: Rectangle;
}

export type DrawPicture = (request: PictureRequest) => Promise<Picture>;

/** The part of a picture that is in view, at the screen's full sharpness. */
export interface CloseUp {
  request: Required<PictureRequest>;
  /** The fractions of the picture that the crop covers. */
  part: Rectangle;
  isPixelated: boolean;
}

const drawnSize = (shown: Size, density: number, source: Size): Size => ({
  width: clamp(Math.round(shown.width * density), 1, source.width),
  height: clamp(Math.round(shown.height * density), 1, source.height),
});

export const overviewOf = (geometry: Geometry): PictureRequest => ({
  size: drawnSize(placeOf(geometry, FIT), geometry.density, geometry.picture),
});

/** Keeps a rounding error from adding a row or a column that is out of view. */
const SLIVER = 1e-6;

const visibleSpan = (start: number, step: number, room: number, of: number) => {
  const first = clamp(Math.floor(SLIVER - start / step), 0, of);
  return [
    first,
    clamp(Math.ceil((room - start) / step - SLIVER), 0, of) - first,
  ];
};

export const closeUpOf = (
  geometry: Geometry,
  view: Viewpoint,
): CloseUp | undefined => {
  const {frame, density, picture: size} = geometry;
  const place = placeOf(geometry, view);
  const stepX = place.width / size.width;
  const stepY = place.height / size.height;
  const [x, width] = visibleSpan(place.x, stepX, frame.width, size.width);
  const [y, height] = visibleSpan(place.y, stepY, frame.height, size.height);
  if (view.scale === undefined || width === 0 || height === 0) {
    return undefined;
  }
  const crop = {x, y, width, height};
  const shown = {width: width * stepX, height: height * stepY};
  const drawn = drawnSize(shown, density, crop);
  return {
    request: {crop, size: drawn},
    part: {
      x: x / size.width,
      y: y / size.height,
      width: width / size.width,
      height: height / size.height,
    },
    isPixelated: drawn.height === height,
  };
};
