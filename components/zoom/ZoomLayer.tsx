import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type {Rectangle} from '../../media/model/picture';
import {FIT, placeOf, WHOLE, type Geometry, type Viewpoint} from './geometry';

interface Props {
  geometry: Geometry;
  live: SharedValue<Viewpoint>;
  /** The fractions of the picture that the layer covers. */
  part?: Rectangle;
  /** The view for which it is laid out, and so needs no scaling. */
  sharpAt?: Viewpoint;
  hiddenAt?: Viewpoint;
}

/** Moves its children with the picture, on the UI thread. */
export const ZoomLayer = ({
  geometry,
  live,
  part = WHOLE,
  sharpAt = FIT,
  hiddenAt,
  children,
}: PropsWithChildren<Props>) => {
  const laidOut = placeOf(geometry, sharpAt);
  const width = laidOut.width * part.width;
  const height = laidOut.height * part.height;
  const motion = useAnimatedStyle(() => {
    const view = live.get();
    const place = placeOf(geometry, view);
    const scale = place.width / laidOut.width;
    // A transform scales about the centre.
    const growth = (scale - 1) / 2;
    const isHidden =
      hiddenAt?.x === view.x &&
      hiddenAt.y === view.y &&
      hiddenAt.scale === view.scale;
    return {
      opacity: isHidden ? 0 : 1,
      transform: [
        {translateX: place.x + part.x * place.width + growth * width},
        {translateY: place.y + part.y * place.height + growth * height},
        {scale},
      ],
    };
  });
  return (
    <Animated.View style={[look.layer, {width, height}, motion]}>
      {children}
    </Animated.View>
  );
};

const look = StyleSheet.create({
  layer: {position: 'absolute', left: 0, top: 0, pointerEvents: 'none'},
});
