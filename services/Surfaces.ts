import type {ComponentType, PropsWithChildren, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Picture} from '../media/model/picture';

export interface PictureCanvas {
  /** Stretches the picture over the surface, with no React render. */
  draw(picture: Picture | undefined): void;
}

export interface PictureSurfaceProps {
  ref?: Ref<PictureCanvas>;
  /** Shows enlarged pixels as sharp squares. */
  pixelated?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export interface WebSurfaceProps {
  /** A whole document. It runs no script and can't navigate. */
  html: string;
  label: string;
  style?: StyleProp<ViewStyle>;
}

export type GradientProps = PropsWithChildren<{
  /** From top to bottom. */
  colors: string[];
  style?: StyleProp<ViewStyle>;
}>;

/** The views that each platform draws in its own way. */
export interface Surfaces {
  PictureSurface: ComponentType<PictureSurfaceProps>;
  WebSurface: ComponentType<WebSurfaceProps>;
  Gradient: ComponentType<GradientProps>;
}
