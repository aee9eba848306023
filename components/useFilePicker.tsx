import {useState} from 'react';
import {useTranslate} from '../helpers/useTranslate';
import {reasonOf} from '../media/failure';
import {useServices} from '../services/context';
import type {IncomingFile, PickSource} from '../services/Files';
import {useStoreDispatch} from '../store/hooks';
import {showToast} from '../store/toast';
import {Dialog} from './Dialog';
import {ListRow} from './ListRow';
import {messages} from './messages';

const SOURCES = {
  files: {icon: 'folder-open', label: messages.files},
  photos: {icon: 'picture', label: messages.photos},
} as const;

/** Render `dialog`: it asks where to look when the device has several places. */
export const useFilePicker = (
  onPicked: (files: IncomingFile[]) => void,
  options = {several: true},
) => {
  const t = useTranslate();
  const {files} = useServices();
  const dispatch = useStoreDispatch();
  const [isAsking, setAsking] = useState(false);

  const pickFrom = async (source: PickSource) => {
    const picked = await files.pick(source, options).catch(error => {
      dispatch(showToast(reasonOf(error)));
      return [];
    });
    // Not sooner: iOS can't present a picker from a dialog that is closing.
    setAsking(false);
    if (picked.length > 0) {
      onPicked(picked);
    }
  };

  return {
    pick: () =>
      files.pickSources.length > 1
        ? setAsking(true)
        : pickFrom(files.pickSources[0]),
    dialog: isAsking && (
      <Dialog title={t(messages.openFrom())} onClose={() => setAsking(false)}>
        {files.pickSources.map(source => (
          <ListRow
            key={source}
            icon={SOURCES[source].icon}
            label={t(SOURCES[source].label())}
            onPress={() => pickFrom(source)}
          />
        ))}
      </Dialog>
    ),
  };
};
