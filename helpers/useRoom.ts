import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import type {Size} from '../media/model/picture';

const WIDE_FROM = 760;
/** In points at the normal text size. */
const CRAMPED_BELOW = 290;

export const RoomContext = createContext<Size>({width: 0, height: 0});

/** The size of this screen, which in a sheet is less than the window's. */
export const useRoom = () => {
  const {width, height} = useContext(RoomContext);
  const {fontScale} = useWindowDimensions();
  const isWide = width >= WIDE_FROM;
  const isLandscape = width > height;
  return {
    width,
    height,
    isLandscape,
    isWide,
    hasTwoColumns: isWide || isLandscape,
    hasLargeText: fontScale > 1.2,
    /** Large text leaves room for only a few words on a line. */
    isCramped: fontScale > 1 && width / fontScale < CRAMPED_BELOW,
  };
};
