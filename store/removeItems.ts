import type {MediaItem} from '../media/model/item';
import type {Thunk} from './createStore';
import {itemsRemoved} from './recents';
import {discardStillsOf} from './stills';

/** Takes files off the list of recents. The files themselves stay. */
export const removeItems =
  (items: MediaItem[]): Thunk<Promise<void>> =>
  async (dispatch, _, {files}) => {
    const ids = items.map(({id}) => id);
    dispatch(itemsRemoved(ids));
    await dispatch(discardStillsOf(ids));
    // Access that is already lost can't be given up, and needn't be.
    await Promise.allSettled(items.map(item => files.forget(item)));
  };
