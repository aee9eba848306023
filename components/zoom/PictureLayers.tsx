import {useImperativeHandle, useRef, useState, type Ref} from 'react';
import {StyleSheet} from 'react-native';
import type {Picture} from '../../media/model/picture';
import {useServices} from '../../services/context';
import type {PictureCanvas} from '../../services/Surfaces';
import {
  closeUpOf,
  overviewOf,
  type CloseUp,
  type DrawPicture,
} from './drawPlan';
import type {Viewpoint} from './geometry';
import type {Zoom} from './useZoom';
import {ZoomLayer} from './ZoomLayer';

export interface PictureTarget {
  /**
   * Fetches what the zoom needs, and gives the function that shows it, so that
   * several pictures can change in the same instant.
   */
  prepare(draw: DrawPicture): Promise<() => void>;
  clear(): void;
}

interface Props {
  /** It is given a new target whenever the picture needs drawing again. */
  ref: Ref<PictureTarget>;
  zoom: Zoom;
  testID?: string;
}

/** A close-up's surface, which holds its picture until it is mounted. */
const createSlot = (view: Viewpoint, closeUp: CloseUp) => {
  let canvas: PictureCanvas | null = null;
  let held: Picture | undefined;
  return {
    ...closeUp,
    key: JSON.stringify([view, closeUp]),
    view,
    draw: (picture: Picture | undefined) => {
      held = picture;
      canvas?.draw(held);
    },
    attach: (mounted: PictureCanvas | null) => {
      canvas = mounted;
      canvas?.draw(held);
    },
  };
};

type Slot = ReturnType<typeof createSlot>;

/** The whole picture at its fitted size and, over it, the part in view. */
export const PictureLayers = ({
  ref,
  zoom: {geometry, live, view},
  testID = 'picture',
}: Props) => {
  const {PictureSurface} = useServices().surfaces;
  const overview = useRef<PictureCanvas>(null);
  const isEmpty = useRef(true);
  const latestSlot = useRef<Slot>(undefined);
  const [slot, setSlot] = useState<Slot>();

  useImperativeHandle(ref, () => {
    const show = (whole?: Picture, next?: Slot, part?: Picture) => {
      if (whole || !isEmpty.current) {
        overview.current?.draw(whole);
      }
      isEmpty.current = !whole;
      if (next?.key !== latestSlot.current?.key) {
        latestSlot.current = next;
        setSlot(next);
      }
      latestSlot.current?.draw(part);
    };
    return {
      prepare: async draw => {
        if (!geometry) {
          return () => {};
        }
        const closeUp = closeUpOf(geometry, view);
        const [whole, part] = await Promise.all([
          draw(overviewOf(geometry)),
          closeUp && draw(closeUp.request),
        ]);
        return () => show(whole, closeUp && createSlot(view, closeUp), part);
      },
      clear: () => show(),
    };
  }, [geometry, view]);

  if (!geometry) {
    return null;
  }
  return (
    <>
      <ZoomLayer geometry={geometry} live={live} hiddenAt={slot?.view}>
        <PictureSurface
          ref={overview}
          testID={testID}
          style={StyleSheet.absoluteFill}
        />
      </ZoomLayer>
      {slot && (
        <ZoomLayer
          key={slot.key}
          geometry={geometry}
          live={live}
          part={slot.part}
          sharpAt={slot.view}>
          <PictureSurface
            ref={slot.attach}
            pixelated={slot.isPixelated}
            testID={`${testID}-close-up`}
            style={StyleSheet.absoluteFill}
          />
        </ZoomLayer>
      )}
    </>
  );
};
