import {useEffect, useEffectEvent, useState} from 'react';
import {Cancelled, reasonOf} from '../media/failure';
import type {Words} from '../media/phrase';
import {newestWins} from './newestWins';

/**
 * Keeps a drawing up with a memoized `load` that can change faster than it
 * answers. After a failure, which it returns, `show` is given nothing.
 */
export const useNewest = <Value>(
  load: () => Promise<Value>,
  show: (value: Value | undefined) => void,
) => {
  const [request] = useState(newestWins);
  const [failure, setFailure] = useState<Words>();
  const settle = useEffectEvent((value?: Value, reason?: Words) => {
    show(value);
    setFailure(reason);
  });
  useEffect(() => {
    let isCurrent = true;
    request(() =>
      load().then(
        value => settle(value),
        error => {
          if (isCurrent && !(error instanceof Cancelled)) {
            settle(undefined, reasonOf(error));
          }
        },
      ),
    );
    return () => {
      isCurrent = false;
    };
  }, [request, load]);
  return failure;
};
