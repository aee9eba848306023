import {useCallback} from 'react';
import type {JobOptions} from '../media/job';
import {useLoaded} from './useLoaded';

/** Has what it is given closed when the hook is done with it. */
export type Keep = <Open extends {close(): unknown}>(opened: Open) => Open;

/** `useLoaded` for what stays open until `open` changes or the screen is left. */
export const useOpened = <Value>(
  open: (keep: Keep, options: JobOptions) => Promise<Value>,
) =>
  useLoaded(
    useCallback(
      (options: JobOptions) =>
        open(opened => {
          if (options.signal?.aborted) {
            opened.close();
          } else {
            options.signal?.addEventListener('abort', () => opened.close());
          }
          return opened;
        }, options),
      [open],
    ),
  );
