import {useState} from 'react';
import {Dialog} from '../../components/Dialog';
import {ListRow} from '../../components/ListRow';
import {useTranslate} from '../../helpers/useTranslate';
import type {Spec} from '../../media/delivery/DeliverySpec';
import {isPreset} from '../../media/delivery/presets';
import {specJson} from '../../media/delivery/specFile';
import {useStoreDispatch} from '../../store/hooks';
import {shareText} from '../../store/shareText';
import {DeleteDialog} from './DeleteDialog';
import {messages} from './messages';
import {useDuplicate} from './useDuplicate';

interface Props {
  spec: Spec;
  onClose(): void;
}

export const SpecMenu = ({spec, onClose}: Props) => {
  const t = useTranslate();
  const dispatch = useStoreDispatch();
  const duplicate = useDuplicate(spec);
  const [isDeleting, setDeleting] = useState(false);
  return (
    <Dialog title={spec.name} onClose={onClose}>
      <ListRow
        icon="copy"
        label={t(messages.duplicate())}
        pro="checks"
        onPress={() => {
          onClose();
          duplicate();
        }}
      />
      <ListRow
        icon="share-alt"
        label={t(messages.share())}
        pro="exports"
        onPress={() =>
          dispatch(shareText(spec.name, 'json', specJson(spec))).then(onClose)
        }
      />
      {!isPreset(spec.id) && (
        <ListRow
          icon="delete"
          label={t(messages.delete())}
          onPress={() => setDeleting(true)}
        />
      )}
      {isDeleting && (
        <DeleteDialog spec={spec} onDeleted={onClose} onCancel={onClose} />
      )}
    </Dialog>
  );
};
