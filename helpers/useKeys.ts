import {useEffect, useEffectEvent} from 'react';
import {useServices} from '../services/context';
import type {KeyPress} from '../services/Device';
import {useIsInFront} from './useIsInFront';

/**
 * Keyboard shortcuts by key name, while the screen is in front. Those that
 * became active last are asked first.
 */
export const useKeys = (
  handlers: Record<string, ((press: KeyPress) => void) | undefined>,
  isActive = true,
) => {
  const {device} = useServices();
  const listens = useIsInFront() && isActive;
  const handle = useEffectEvent((press: KeyPress) => {
    handlers[press.key]?.(press);
    return handlers[press.key] !== undefined;
  });
  useEffect(
    () => (listens ? device.onKey(press => handle(press)) : undefined),
    [device, listens],
  );
};
