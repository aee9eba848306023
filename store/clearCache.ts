import type {Thunk} from './createStore';
import {selectRecents} from './recents';
import {removeItems} from './removeItems';

/** Downloads live in the cache, so their rows leave the Library with them. */
export const clearCache =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {appFiles}) => {
    await appFiles.clearCache();
    const recents = selectRecents(getState());
    await dispatch(
      removeItems(recents.filter(item => item.sourceKind === 'url')),
    );
  };
