import {Gesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import type {Point} from '../../media/picture/PictureReader';
import {fitScaleOf, movedBy, pixelAt, scaledTo} from './geometry';
import type {Zoom} from './useZoom';

const SWIPE_DISTANCE = 60;
const TAP_SLOP = 10;

export interface ZoomTouches {
  /** With the pixel touched, if any. It takes the place of the double tap. */
  onTap?(pixel: Point | undefined, inFrame: Point): void;
  /** A swipe over the fitted picture: 1 for the next, -1 for the one before. */
  onSwipe?(step: 1 | -1): void;
}

export const zoomGesture = (zoom: Zoom, {onTap, onSwipe}: ZoomTouches) => {
  const {geometry, live, settle, isFitted} = zoom;
  const rest = () => {
    'worklet';
    scheduleOnRN(settle, live.get());
  };

  const pinch = Gesture.Pinch()
    .onChange(({scaleChange, focalX, focalY}) => {
      if (geometry) {
        const view = live.get();
        const scale = (view.scale ?? fitScaleOf(geometry)) * scaleChange;
        live.set(scaledTo(geometry, view, scale, {x: focalX, y: focalY}));
      }
    })
    .onEnd(rest);

  const pan = Gesture.Pan()
    .enabled(!isFitted)
    .averageTouches(true)
    .onChange(({changeX, changeY}) => {
      if (geometry) {
        live.set(movedBy(geometry, live.get(), {x: changeX, y: changeY}));
      }
    })
    .onEnd(rest);

  const swipe = Gesture.Pan()
    .enabled(isFitted && onSwipe !== undefined)
    .maxPointers(1)
    .runOnJS(true)
    .onEnd(({translationX}, isDone) => {
      if (isDone && Math.abs(translationX) > SWIPE_DISTANCE) {
        onSwipe?.(translationX < 0 ? 1 : -1);
      }
    });

  const tap = Gesture.Tap()
    .numberOfTaps(onTap ? 1 : 2)
    .maxDistance(TAP_SLOP)
    .runOnJS(true)
    .onEnd(({x, y}, isDone) => {
      if (!isDone || !geometry) {
        return;
      }
      if (onTap) {
        onTap(pixelAt(geometry, zoom.view, {x, y}), {x, y});
      } else if (isFitted) {
        zoom.scaleTo(zoom.scale < 1 ? 1 : Math.ceil(zoom.scale * 2), {x, y});
      } else {
        zoom.fit();
      }
    });

  return Gesture.Simultaneous(pinch, pan, swipe, tap);
};
