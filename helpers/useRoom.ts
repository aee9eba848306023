import {createContext, useContext} from 'react';
import type {Size} from '../media/model/picture';

const WIDE_FROM = 760;

export const RoomContext = createContext<Size>({width: 0, height: 0});

/** The size of this screen, which in a sheet is less than the window's. */
export const useRoom = () => {
  const {width, height} = useContext(RoomContext);
  const isLandscape = width > height;
  return {width, height, isLandscape, isWide: width >= WIDE_FROM};
};
