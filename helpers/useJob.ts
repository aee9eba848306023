import {useCallback, useEffect, useRef, useState} from 'react';
import {Cancelled, reasonOf} from '../media/failure';
import type {JobOptions} from '../media/job';
import type {Words} from '../media/phrase';

interface JobState {
  isRunning: boolean;
  progress?: number;
  failure?: Words;
}

/** Work that a person starts. A new start, or leaving the screen, cancels it. */
export const useJob = () => {
  const [state, setState] = useState<JobState>({isRunning: false});
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  const cancel = useCallback(() => {
    running.current?.abort();
    setState({isRunning: false});
  }, []);

  /** Gives nothing if the work failed or was cancelled. */
  const start = useCallback(
    async <Value>(work: (options: Required<JobOptions>) => Promise<Value>) => {
      running.current?.abort();
      running.current = new AbortController();
      const {signal} = running.current;
      const update = (next: JobState) => {
        if (!signal.aborted) {
          setState(next);
        }
      };
      update({isRunning: true});
      try {
        const value = await work({
          signal,
          onProgress: progress => update({isRunning: true, progress}),
        });
        update({isRunning: false});
        return signal.aborted ? undefined : value;
      } catch (error) {
        const failure =
          error instanceof Cancelled ? undefined : reasonOf(error);
        update({isRunning: false, failure});
        return undefined;
      }
    },
    [],
  );

  return {...state, start, cancel};
};
