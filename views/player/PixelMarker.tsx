import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {placeOf, WHOLE} from '../../components/zoom/geometry';
import type {Zoom} from '../../components/zoom/useZoom';
import {COLORS} from '../../helpers/theme';
import type {Point} from '../../media/picture/PictureReader';

const SIZE = 28;
const CROSS = 'M14 1v9M14 18v9M1 14h9M18 14h9';

/** Cross-hairs that stay on a pixel, and keep their size at any zoom. */
export const PixelMarker = ({zoom, pixel}: {zoom: Zoom; pixel: Point}) => {
  const {geometry, live} = zoom;
  const motion = useAnimatedStyle(() => {
    const place = geometry ? placeOf(geometry, live.get()) : WHOLE;
    const {width, height} = geometry?.picture ?? WHOLE;
    return {
      transform: [
        {translateX: place.x + ((pixel.x + 0.5) * place.width) / width},
        {translateY: place.y + ((pixel.y + 0.5) * place.height) / height},
      ],
    };
  });
  return (
    <Animated.View style={[look.marker, motion]}>
      <Svg width={SIZE} height={SIZE}>
        <Path d={CROSS} stroke={COLORS.dark.stage} strokeWidth={4} />
        <Path d={CROSS} stroke={COLORS.dark.ink} strokeWidth={2} />
      </Svg>
    </Animated.View>
  );
};

const look = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: -SIZE / 2,
    top: -SIZE / 2,
    pointerEvents: 'none',
  },
});
