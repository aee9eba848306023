import {useCallback} from 'react';
import type {JobOptions} from '../media/job';
import {useStoreDispatch, useStored} from '../store/hooks';
import {readItem} from '../store/readItem';
import {selectItem} from '../store/recents';
import {useLoaded} from './useLoaded';

/** A recent file with its report, read afresh for each screen that shows it. */
export const useItem = (itemId: string | undefined) => {
  const dispatch = useStoreDispatch();
  const item = useStored(state => selectItem(state, itemId));
  const {value, failure, isLoading, retry} = useLoaded(
    useCallback(
      async (options: JobOptions) =>
        itemId === undefined ? undefined : dispatch(readItem(itemId, options)),
      [dispatch, itemId],
    ),
  );
  return {
    item,
    report: value?.report,
    uri: value?.uri,
    failure,
    isLoading,
    retry,
  };
};
