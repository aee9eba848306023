import {useEffect, useState} from 'react';
import {useKeys} from '../../helpers/useKeys';
import {useNavigator} from '../../services/context';

/** In full screen a tap bares the picture of its controls, and Back leaves. */
export const useFullScreen = () => {
  const navigator = useNavigator();
  const [isFull, setFull] = useState(false);
  const [isBare, setBare] = useState(false);
  const toggle = () => {
    setFull(!isFull);
    setBare(false);
  };
  useKeys({f: toggle});
  useEffect(
    () => (isFull ? navigator.interceptBack(() => setFull(false)) : undefined),
    [navigator, isFull],
  );
  return {
    isFull,
    toggle,
    isBare: isFull && isBare,
    toggleBare: () => setBare(!isBare),
  };
};
