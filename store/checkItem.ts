import {checkFile, type CheckRequest} from '../media/delivery/checkFile';
import type {JobOptions} from '../media/job';
import type {MediaItem} from '../media/model/item';
import {checkKept} from './checks';
import type {Thunk} from './createStore';
import {itemScanned} from './recents';

/** Checks a recent file as it is now, and keeps the result. */
export const checkItem =
  (
    item: MediaItem,
    {spec, audioTracks}: Omit<CheckRequest, 'item'>,
    options?: JobOptions,
  ): Thunk<Promise<void>> =>
  async (dispatch, _, {core, files}) => {
    const {id, displayName} = item;
    const opening = core.open(await files.reach(item));
    const {sizeBytes, modifiedMs} = await opening;
    const {result} = await checkFile(
      opening,
      {spec, audioTracks, item: {id, displayName}},
      options,
    );
    const stamp = {sizeBytes, modifiedMs};
    dispatch(itemScanned({id, ...stamp}));
    dispatch(checkKept({result, rules: spec.rules, audioTracks, ...stamp}));
  };
