import {useState} from 'react';
import {useJob} from '../helpers/useJob';
import {useTranslate} from '../helpers/useTranslate';
import {useServices} from '../services/context';
import type {OutgoingFile, Sharing} from '../services/Sharing';
import {useStoreDispatch} from '../store/hooks';
import {showToast} from '../store/toast';
import {Dialog} from './Dialog';
import {ListRow} from './ListRow';
import {Notice} from './Notice';
import {messages} from './saveMessages';

const WAYS = [
  {way: 'saveToFiles', icon: 'folder'},
  {way: 'saveToPhotos', icon: 'picture'},
  {way: 'share', icon: 'share-alt'},
] as const;

interface Props {
  title: string;
  files: OutgoingFile[];
  onClose(): void;
}

/** Sends pictures to Files, Photos or the share sheet. */
export const SaveDialog = ({title, files, onClose}: Props) => {
  const t = useTranslate();
  const {sharing} = useServices();
  const dispatch = useStoreDispatch();
  const job = useJob();
  const [isDenied, setDenied] = useState(false);

  const send = async (way: keyof Sharing) => {
    const outcome = await job.start(async () => await sharing[way](files));
    if (outcome === 'denied') {
      setDenied(true);
    } else if (outcome === 'done') {
      onClose();
      if (way !== 'share') {
        dispatch(showToast(messages.saved({way})));
      }
    }
  };

  return (
    <Dialog title={title} onClose={onClose}>
      {isDenied && <Notice tone="fail" text={t(messages.denied())} />}
      {job.failure !== undefined && (
        <Notice tone="fail" text={t(job.failure)} />
      )}
      {WAYS.filter(({way}) => !(isDenied && way === 'saveToPhotos')).map(
        ({way, icon}) => (
          <ListRow
            key={way}
            icon={icon}
            label={t(messages[way]())}
            disabled={job.isRunning}
            onPress={() => send(way)}
          />
        ),
      )}
    </Dialog>
  );
};
