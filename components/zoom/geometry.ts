import {clamp} from '../../media/clamp';
import type {Rectangle, Size} from '../../media/model/picture';
import type {Point} from '../../media/picture/PictureReader';

export interface Geometry {
  /** The window on the picture, in points. */
  frame: Size;
  /** In its own pixels, upright. */
  picture: Size;
  /** A pixel's width over its height. */
  pixelAspect: number;
  /** Device pixels to a point. */
  density: number;
}

/** `x` and `y` are the fractions of the picture that lie at the frame's centre. */
export interface Viewpoint extends Point {
  /** Device pixels to one row of the picture. Without it, the picture fits. */
  scale?: number;
}

export const FIT: Viewpoint = {x: 0.5, y: 0.5};
export const WHOLE: Rectangle = {x: 0, y: 0, width: 1, height: 1};
const MAX_SCALE = 32;

export const fitScaleOf = ({
  frame,
  picture,
  pixelAspect,
  density,
}: Geometry) => {
  'worklet';
  const across = frame.width / (picture.width * pixelAspect);
  return Math.min(across, frame.height / picture.height) * density;
};

const shownSize = (geometry: Geometry, scale: number | undefined): Size => {
  'worklet';
  const points = (scale ?? fitScaleOf(geometry)) / geometry.density;
  return {
    width: geometry.picture.width * geometry.pixelAspect * points,
    height: geometry.picture.height * points,
  };
};

/** Keeps the picture's edges from coming into the frame. */
const bounded = (geometry: Geometry, view: Viewpoint): Viewpoint => {
  'worklet';
  const {width, height} = shownSize(geometry, view.scale);
  const marginX = Math.min(geometry.frame.width / width, 1) / 2;
  const marginY = Math.min(geometry.frame.height / height, 1) / 2;
  return {
    scale: view.scale,
    x: clamp(view.x, marginX, 1 - marginX),
    y: clamp(view.y, marginY, 1 - marginY),
  };
};

/** Where the picture lies in the frame, starting on a device pixel. */
export const placeOf = (geometry: Geometry, view: Viewpoint): Rectangle => {
  'worklet';
  const {frame, density} = geometry;
  const {x, y} = bounded(geometry, view);
  const {width, height} = shownSize(geometry, view.scale);
  const left = frame.width / 2 - x * width;
  const top = frame.height / 2 - y * height;
  return {
    x: Math.round(left * density) / density,
    y: Math.round(top * density) / density,
    width,
    height,
  };
};

export const movedBy = (geometry: Geometry, view: Viewpoint, by: Point) => {
  'worklet';
  const {x, y, scale} = bounded(geometry, view);
  const {width, height} = shownSize(geometry, scale);
  return bounded(geometry, {scale, x: x - by.x / width, y: y - by.y / height});
};

/** Scales the picture about a point of the frame, which stays where it is. */
export const scaledTo = (
  geometry: Geometry,
  view: Viewpoint,
  wanted: number,
  about: Point,
): Viewpoint => {
  'worklet';
  const fit = fitScaleOf(geometry);
  const scale = clamp(wanted, Math.min(fit, 1), Math.max(fit, MAX_SCALE));
  if (scale === fit && scale !== 1) {
    return FIT;
  }
  const before = placeOf(geometry, view);
  const {width, height} = shownSize(geometry, scale);
  const {frame} = geometry;
  return bounded(geometry, {
    scale,
    x:
      (about.x - before.x) / before.width + (frame.width / 2 - about.x) / width,
    y:
      (about.y - before.y) / before.height +
      (frame.height / 2 - about.y) / height,
  });
};

/** The picture's pixel under a point of the frame, if there is one. */
export const pixelAt = (geometry: Geometry, view: Viewpoint, point: Point) => {
  const place = placeOf(geometry, view);
  const {width, height} = geometry.picture;
  const x = Math.floor(((point.x - place.x) / place.width) * width);
  const y = Math.floor(((point.y - place.y) / place.height) * height);
  return x >= 0 && x < width && y >= 0 && y < height ? {x, y} : undefined;
};
