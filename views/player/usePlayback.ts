import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import type {OnLoadData} from 'react-native-video';
import {useLivePart} from '../../helpers/live';
import {useIsInFront} from '../../helpers/useIsInFront';
import type {Ruler} from './ruler';
import {createTransport, isRolling, TICK_MS} from './transport';

interface SystemStatus {
  /** It is playing, with a picture of its own. */
  showsPicture?: boolean;
  /** It can't play this file, or not its sound. */
  isSilent?: boolean;
  /** The tracks that it can switch between. */
  audioTracks?: OnLoadData['audioTracks'];
}

/** A running clock, with the choices and the state of its system player. */
export const usePlayback = (ruler: Ruler, firstMs = 0) => {
  const [transport] = useState(() => createTransport(firstMs, ruler));
  const [system, setSystem] = useState<SystemStatus>({});
  const [isMuted, setMuted] = useState(false);
  const [audioTrack, setAudioTrack] = useState<number>();
  const isInFront = useIsInFront();
  const isMoving = useLivePart(transport, isRolling);

  useEffect(() => transport.setSpan(ruler), [transport, ruler]);

  useEffect(() => {
    if (!isInFront) {
      transport.pause();
    }
  }, [transport, isInFront]);

  useEffect(() => {
    if (!isMoving) {
      return undefined;
    }
    let last = Date.now();
    const timer = setInterval(() => {
      const elapsedMs = Date.now() - last;
      last += elapsedMs;
      transport.advance(elapsedMs);
    }, TICK_MS);
    const watch = AppState.addEventListener('change', transport.pause);
    return () => {
      clearInterval(timer);
      watch.remove();
    };
  }, [transport, isMoving]);

  return {
    transport,
    ruler,
    step: (steps: number) =>
      transport.stopAt(ruler.stepFrom(transport.get().timeMs, steps)),
    system,
    setSystem,
    isMuted,
    setMuted,
    audioTrack,
    setAudioTrack,
  };
};

export type Playback = ReturnType<typeof usePlayback>;
