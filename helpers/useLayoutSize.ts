import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from '../media/model/picture';

/** A view's size once it has one, and the `onLayout` that finds it. */
export const useLayoutSize = () => {
  const [size, setSize] = useState<Size>();
  const onLayout = useCallback(({nativeEvent}: LayoutChangeEvent) => {
    const {width, height} = nativeEvent.layout;
    // A covered screen can be laid out at no size at all.
    if (width > 0 && height > 0) {
      setSize(known =>
        known?.width === width && known.height === height
          ? known
          : {width, height},
      );
    }
  }, []);
  return [size, onLayout] as const;
};
