import {withOpenFile, type OpenFile} from '../media/core/Core';
import {Failure} from '../media/failure';
import {messages as inspectMessages} from '../media/inspect/messages';
import type {Thunk} from './createStore';
import {messages} from './messages';
import {selectItem} from './recents';

/** Opens a recent file for `work`, unless it has changed since it was read. */
export const withItemFile =
  <Result>(
    id: string,
    work: (file: OpenFile) => Promise<Result>,
  ): Thunk<Promise<Result>> =>
  async (_, getState, {core, files}) => {
    const item = selectItem(getState(), id);
    if (!item) {
      throw new Failure(messages.removedItem());
    }
    return withOpenFile(core.open(await files.reach(item)), file => {
      if (
        file.sizeBytes !== item.sizeBytes ||
        file.modifiedMs !== item.modifiedMs
      ) {
        throw new Failure(inspectMessages.changed());
      }
      return work(file);
    });
  };
