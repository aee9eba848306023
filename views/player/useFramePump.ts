import {useEffect, useMemo} from 'react';
import {createFramePump, type FrameSource} from './framePump';
import type {Transport} from './transport';

/** Keeps a memoized source at the transport's time. */
export const useFramePump = (transport: Transport, source: FrameSource) => {
  const feedFrom = useMemo(() => createFramePump(transport), [transport]);
  useEffect(() => feedFrom(source), [feedFrom, source]);
};
