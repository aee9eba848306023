import {useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import type {Size} from '../../media/model/picture';
import type {Point} from '../../media/picture/PictureReader';
import {
  FIT,
  fitScaleOf,
  movedBy,
  scaledTo,
  type Geometry,
  type Viewpoint,
} from './geometry';

/** How much of the frame a button or a key moves the picture by. */
const PAN_STEP = 0.4;

/**
 * The zoom and pan of a picture of this upright size. Any number of frames and
 * layers can share one.
 */
export const useZoom = (
  {width, height}: Size,
  displayAspect = width / height,
) => {
  const pixelAspect = displayAspect / (width / height);
  const density = useWindowDimensions().scale;
  const [frame, onFrameLayout] = useLayoutSize();
  /** Follows the fingers, with no React render. */
  const live = useSharedValue(FIT);
  /** Where they last came to rest. */
  const [view, settle] = useState(FIT);

  const geometry = useMemo(
    () => frame && {frame, picture: {width, height}, pixelAspect, density},
    [frame, width, height, pixelAspect, density],
  );

  return useMemo(() => {
    const change = (
      next: (known: Geometry) => Viewpoint,
      beforeLayout = FIT,
    ) => {
      const changed = geometry ? next(geometry) : beforeLayout;
      live.set(changed);
      settle(changed);
    };
    return {
      geometry,
      live,
      view,
      settle,
      onFrameLayout,
      isFitted: view.scale === undefined,
      scale: view.scale ?? (geometry ? fitScaleOf(geometry) : 1),
      fit: () => change(() => FIT),
      scaleTo: (scale: number, about?: Point) =>
        change(
          known =>
            scaledTo(
              known,
              view,
              scale,
              about ?? {x: known.frame.width / 2, y: known.frame.height / 2},
            ),
          {...FIT, scale},
        ),
      /** Looks one step further in a direction, such as `{x: -1, y: 0}`. */
      pan: ({x, y}: Point) =>
        change(known =>
          movedBy(known, view, {
            x: -x * PAN_STEP * known.frame.width,
            y: -y * PAN_STEP * known.frame.height,
          }),
        ),
    };
  }, [geometry, live, view, onFrameLayout]);
};

export type Zoom = ReturnType<typeof useZoom>;
