import {useEffect, useEffectEvent} from 'react';
import {useServices} from '../services/context';
import type {KeyPress} from '../services/Device';
import {useIsInFront} from './useIsInFront';

/** Keyboard shortcuts by key name, active while the screen is in front. */
export const useKeys = (
  handlers: Record<string, ((press: KeyPress) => void) | undefined>,
) => {
  const {device} = useServices();
  const isInFront = useIsInFront();
  const handle = useEffectEvent((press: KeyPress) => {
    handlers[press.key]?.(press);
    return handlers[press.key] !== undefined;
  });
  useEffect(
    () => (isInFront ? device.onKey(press => handle(press)) : undefined),
    [device, isInFront],
  );
};
