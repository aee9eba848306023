import {CoreFailure} from '../media/core/CoreFailure';
import type {MediaItem} from '../media/model/item';
import type {Services} from '../services/Services';
import type {Thunk} from './createStore';
import {selectRecents} from './recents';
import {removeItems} from './removeItems';

const isGone = async ({files, probe}: Services, item: MediaItem) => {
  try {
    await probe.identify(await files.reach(item));
    return false;
  } catch (error) {
    return error instanceof CoreFailure && error.code === 'missing';
  }
};

/** The rows of downloads and other copies leave the Library with their files. */
export const clearCache =
  (): Thunk<Promise<void>> => async (dispatch, getState, services) => {
    await services.appFiles.clearCache();
    const gone: MediaItem[] = [];
    for (const item of selectRecents(getState())) {
      // A file with a bookmark is the person's own, and was never in the cache.
      if (!item.bookmark && (await isGone(services, item))) {
        gone.push(item);
      }
    }
    await dispatch(removeItems(gone));
  };
