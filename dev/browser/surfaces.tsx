import {useImperativeHandle, useRef, useState} from 'react';
import {View} from 'react-native';
import type {Picture} from '../../media/model/picture';
import type {
  GradientProps,
  PictureSurfaceProps,
  Surfaces,
  WebSurfaceProps,
} from '../../services/Surfaces';

const paint = (canvas: HTMLCanvasElement, picture: Picture | undefined) => {
  const context = canvas.getContext('2d')!;
  if (!picture) {
    context.clearRect(0, 0, canvas.width, canvas.height);
    return;
  }
  const {width, height, rgba} = picture;
  if (canvas.width !== width || canvas.height !== height) {
    Object.assign(canvas, {width, height});
  }
  const pixels = new Uint8ClampedArray(rgba, 0, width * height * 4);
  context.putImageData(new ImageData(pixels, width, height), 0, 0);
};

const PictureSurface = ({
  ref,
  pixelated,
  style,
  testID,
}: PictureSurfaceProps) => {
  const canvas = useRef<HTMLCanvasElement>(null);
  useImperativeHandle(
    ref,
    () => ({draw: picture => canvas.current && paint(canvas.current, picture)}),
    [],
  );
  return (
    <View style={style}>
      <canvas
        ref={canvas}
        data-testid={testID}
        className={pixelated ? 'surface pixelated' : 'surface'}
      />
    </View>
  );
};

const Frame = ({html, label}: WebSurfaceProps) => {
  const [attempt, setAttempt] = useState(0);
  const loaded = useRef<EventTarget>(null);
  return (
    <iframe
      key={attempt}
      className="surface"
      title={label}
      sandbox=""
      srcDoc={html}
      onLoad={({target}) => {
        // A second load is the error page of a link that was refused.
        if (loaded.current === target) {
          setAttempt(attempt + 1);
        }
        loaded.current = target;
      }}
    />
  );
};

const WebSurface = ({style, ...frame}: WebSurfaceProps) => (
  <View style={style}>
    <Frame key={frame.html} {...frame} />
  </View>
);

const Gradient = ({colors, style, children}: GradientProps) => (
  <View style={style}>
    <div
      className="surface"
      style={{background: `linear-gradient(${colors.join()})`}}
    />
    {children}
  </View>
);

export const surfaces: Surfaces = {PictureSurface, WebSurface, Gradient};
