import type {MediaItem} from '../media/model/item';
import type {Thunk} from './createStore';
import {itemsRemoved} from './recents';

/** Takes files off the list of recents. The files themselves stay. */
export const removeItems =
  (items: MediaItem[]): Thunk<Promise<void>> =>
  async (dispatch, _, {files}) => {
    dispatch(itemsRemoved(items.map(({id}) => id)));
    // Access that is already lost can't be given up, and needn't be.
    await Promise.allSettled(items.map(item => files.forget(item)));
  };
