import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {Stage} from '../Stage';
import {PanArrows} from './PanArrows';
import type {Zoom} from './useZoom';
import {zoomGesture, type ZoomTouches} from './zoomGesture';

export interface ZoomFrameProps extends ZoomTouches {
  zoom: Zoom;
  /** What the picture is, for a screen reader. */
  label: string;
}

/** Fills its parent, takes the pinch, pan and taps, and clips its layers. */
export const ZoomFrame = ({
  zoom,
  label,
  children,
  ...touches
}: PropsWithChildren<ZoomFrameProps>) => (
  <Stage style={look.frame} onLayout={zoom.onFrameLayout}>
    <GestureDetector gesture={zoomGesture(zoom, touches)}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
    <PanArrows zoom={zoom} />
  </Stage>
);

const look = StyleSheet.create({frame: {flex: 1, overflow: 'hidden'}});
