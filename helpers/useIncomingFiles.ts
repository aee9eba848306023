import {useEffect, useEffectEvent} from 'react';
import {useServices} from '../services/context';
import type {IncomingFile} from '../services/Files';

const claims: object[] = [];

/** Takes shared and dropped files, unless a screen has claimed them since. */
export const useIncomingFiles = (
  onFiles: (files: IncomingFile[]) => void,
  isActive = true,
) => {
  const {inbox} = useServices();
  const receive = useEffectEvent(onFiles);
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const claim = {};
    claims.push(claim);
    const stopListening = inbox.onFiles(files => {
      if (claims.at(-1) === claim) {
        receive(files);
      }
    });
    return () => {
      claims.splice(claims.indexOf(claim), 1);
      stopListening();
    };
  }, [inbox, isActive]);
};
