import {useRef, useState} from 'react';
import {useIncomingFiles} from '../../helpers/useIncomingFiles';
import {useJob} from '../../helpers/useJob';
import {reasonOf} from '../../media/failure';
import {stopIfCancelled, type JobOptions} from '../../media/job';
import type {Words} from '../../media/phrase';
import {useNavigator} from '../../services/context';
import type {IncomingFile} from '../../services/Files';
import {useStoreDispatch} from '../../store/hooks';
import {importFile} from '../../store/importFile';
import {readItem} from '../../store/readItem';
import {messages} from './messages';

/** From this many files on, the person may rather want a batch. */
const MANY_FILES = 9;

/** Brings picked, shared and dropped files into recents, and shows a lone one. */
export const useImport = () => {
  const navigator = useNavigator();
  const dispatch = useStoreDispatch();
  const job = useJob();
  const queue = useRef(Promise.resolve());
  const [name, setName] = useState('');
  const [failures, setFailures] = useState<Words[]>([]);
  const [undecided, setUndecided] = useState<IncomingFile[]>();

  const importEach = async (files: IncomingFile[], options: JobOptions) => {
    for (const file of files) {
      setName(file.displayName);
      try {
        const {id} = await dispatch(importFile(file, options));
        if (files.length === 1) {
          navigator.showFromLibrary('Detail', {itemId: id});
        } else {
          // Fills in its row. An unreadable file tells why when it is opened.
          await dispatch(readItem(id, options)).catch(() => {});
        }
      } catch (error) {
        stopIfCancelled(options);
        const values = {name: file.displayName, reason: reasonOf(error)};
        setFailures(earlier => [...earlier, messages.importFailed(values)]);
      }
    }
  };

  // Files that arrive during an import wait for it, so that none is lost.
  const add = (files: IncomingFile[]) => {
    setUndecided(undefined);
    queue.current = queue.current.then(() =>
      job.start(options => importEach(files, options)),
    );
  };

  const receive = (files: IncomingFile[]) => {
    setFailures([]);
    (files.length >= MANY_FILES ? setUndecided : add)(files);
  };

  useIncomingFiles(files => {
    navigator.showFromLibrary('Library', {});
    receive(files);
  });

  return {
    receive,
    add,
    job,
    name,
    failures,
    undecided,
    dismiss: () => {
      setFailures([]);
      setUndecided(undefined);
    },
  };
};
