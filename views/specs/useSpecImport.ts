import {useIncomingFiles} from '../../helpers/useIncomingFiles';
import {useIsInFront} from '../../helpers/useIsInFront';
import {useJob} from '../../helpers/useJob';
import {readSpecFile} from '../../media/delivery/specFile';
import {Failure, reasonOf} from '../../media/failure';
import {useServices} from '../../services/context';
import type {IncomingFile} from '../../services/Files';
import type {Thunk} from '../../store/createStore';
import {useStoreDispatch} from '../../store/hooks';
import {selectRecents} from '../../store/recents';
import {specSaved} from '../../store/specs';
import {showToast} from '../../store/toast';
import {messages} from './messages';

/** Always as a new spec, so that a file can't replace one that is saved. */
const importSpec =
  (file: IncomingFile): Thunk<Promise<void>> =>
  async (dispatch, getState, {core, files}) => {
    const location = await file.obtain();
    try {
      const spec = await readSpecFile(core.open(await files.reach(location)));
      dispatch(specSaved({...spec, id: undefined}));
      dispatch(showToast(messages.imported({name: spec.name})));
    } finally {
      const recents = selectRecents(getState());
      if (!recents.some(({localUri}) => localUri === location.localUri)) {
        await files.forget(location);
      }
    }
  };

/** Imports picked spec files, and those dropped or shared on this screen. */
export const useSpecImport = () => {
  const {files} = useServices();
  const dispatch = useStoreDispatch();
  const {start, failure} = useJob();
  const importAll = async (incoming: IncomingFile[]) => {
    for (const file of incoming) {
      await dispatch(importSpec(file)).catch(error => {
        const name = file.displayName;
        throw new Failure(
          messages.notImported({name, reason: reasonOf(error)}),
        );
      });
    }
  };
  useIncomingFiles(
    incoming => start(() => importAll(incoming)),
    useIsInFront(),
  );
  return {
    failure,
    pick: () =>
      start(() => files.pick('files', {several: true}).then(importAll)),
  };
};
