import {nanoid} from '@reduxjs/toolkit';
import {stopIfCancelled, type JobOptions} from '../media/job';
import type {MediaItem} from '../media/model/item';
import type {IncomingFile} from '../services/Files';
import type {Thunk} from './createStore';
import {itemOpened, selectRecents} from './recents';

/** The one way into recents. A file that is there already moves to the top. */
export const importFile =
  (file: IncomingFile, options?: JobOptions): Thunk<Promise<MediaItem>> =>
  async (dispatch, getState) => {
    const {localUri, bookmark, mayHideLocation} = await file.obtain(options);
    stopIfCancelled(options);
    const known = selectRecents(getState()).find(
      item => item.localUri === localUri,
    );
    const item = {
      ...known,
      id: known?.id ?? nanoid(),
      displayName: file.displayName,
      sourceKind: file.sourceKind,
      sourceUrl: file.sourceUrl,
      localUri,
      bookmark: bookmark ?? known?.bookmark,
      mayHideLocation,
      lastOpenedAt: new Date().toISOString(),
    };
    dispatch(itemOpened(item));
    return item;
  };
