import {useEffect, useState} from 'react';
import type {Live} from '../../helpers/live';

const READING_MS = 150;

/** A live value at a pace that can be read. It always ends on the latest. */
export const useReadable = <Value>(live: Live<Value>) => {
  const [value, setValue] = useState(live.get);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const show = () => {
      const shown = live.get();
      setValue(shown);
      timer = setTimeout(() => {
        timer = undefined;
        if (live.get() !== shown) {
          show();
        }
      }, READING_MS);
    };
    show();
    const stopListening = live.subscribe(() => timer ?? show());
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [live]);
  return value;
};
