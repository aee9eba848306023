import {useCallback} from 'react';
import {useIsInFront} from '../../helpers/useIsInFront';
import {useOpened, type Keep} from '../../helpers/useOpened';
import {decodeImage} from '../../media/image/decodeImage';
import type {JobOptions} from '../../media/job';
import type {Size} from '../../media/model/picture';
import {useServices} from '../../services/context';

/** A covered screen lets go of a larger picture, so that two are never held. */
const MAX_HELD_PIXELS = 30e6;

export const usePhoto = (uri: string, size: Size | undefined) => {
  const {core} = useServices();
  const isHeld =
    useIsInFront() || !size || size.width * size.height <= MAX_HELD_PIXELS;
  const {value, failure} = useOpened(
    useCallback(
      async (keep: Keep, options: JobOptions) =>
        isHeld ? decodeImage(keep(await core.open(uri)), options) : undefined,
      [core, uri, isHeld],
    ),
  );
  return {reader: value, failure};
};

export type Photo = ReturnType<typeof usePhoto>;
