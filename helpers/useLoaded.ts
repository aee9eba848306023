import {useCallback, useEffect, useState} from 'react';
import {reasonOf} from '../media/failure';
import type {JobOptions} from '../media/job';
import type {Words} from '../media/phrase';

type Load<Value> = (options: JobOptions) => Promise<Value>;

interface Outcome<Value> {
  load: Load<Value>;
  attempt: number;
  value?: Value;
  failure?: Words;
}

/**
 * Runs a memoized `load` whenever it changes. The run before it is cancelled,
 * and what that gave is never returned, not even for one render.
 */
export const useLoaded = <Value>(load: Load<Value>) => {
  const [outcome, setOutcome] = useState<Outcome<Value>>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const settle = (result: Pick<Outcome<Value>, 'value' | 'failure'>) => {
      if (!controller.signal.aborted) {
        setOutcome({...result, load, attempt});
      }
    };
    load({signal: controller.signal}).then(
      value => settle({value}),
      error => settle({failure: reasonOf(error)}),
    );
    return () => controller.abort();
  }, [load, attempt]);

  const retry = useCallback(() => setAttempt(count => count + 1), []);
  const current =
    outcome?.load === load && outcome.attempt === attempt ? outcome : undefined;
  return {
    value: current?.value,
    failure: current?.failure,
    isLoading: !current,
    retry,
  };
};
