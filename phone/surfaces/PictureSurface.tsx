import {
  AlphaType,
  Canvas,
  ColorType,
  FilterMode,
  Image,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import {useImperativeHandle, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';
import type {Picture} from '../../media/model/picture';
import type {PictureSurfaceProps} from '../../services/Surfaces';

const imageOf = ({width, height, rgba}: Picture) => {
  const pixels = Skia.Data.fromBytes(new Uint8Array(rgba));
  const image = Skia.Image.MakeImage(
    {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    },
    pixels,
    width * 4,
  );
  pixels.dispose();
  return image;
};

/** During playback, frames would pile up faster than they are collected. */
const replace = (shown: SharedValue<SkImage | null>, next: SkImage | null) => {
  'worklet';
  const previous = shown.get();
  shown.set(next);
  previous?.dispose();
};

export const PictureSurface = ({
  ref,
  pixelated,
  ...view
}: PictureSurfaceProps) => {
  const image = useSharedValue<SkImage | null>(null);
  const bounds = useSharedValue({x: 0, y: 0, width: 0, height: 0});
  useImperativeHandle(
    ref,
    () => ({
      draw: picture =>
        scheduleOnUI(replace, image, picture ? imageOf(picture) : null),
    }),
    [image],
  );
  // Skia records the scene anew whenever it is given another element.
  const scene = useMemo(
    () => (
      <Image
        image={image}
        rect={bounds}
        fit="fill"
        sampling={{
          filter: pixelated ? FilterMode.Nearest : FilterMode.Linear,
          mipmap: MipmapMode.None,
        }}
      />
    ),
    [image, bounds, pixelated],
  );
  return (
    <View
      {...view}
      onLayout={({nativeEvent: {layout}}) =>
        bounds.set({...layout, x: 0, y: 0})
      }>
      <Canvas colorSpace="srgb" style={look.canvas}>
        {scene}
      </Canvas>
    </View>
  );
};

const look = StyleSheet.create({canvas: {flex: 1, pointerEvents: 'none'}});
