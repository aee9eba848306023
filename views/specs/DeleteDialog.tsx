import {ConfirmDialog} from '../../components/ConfirmDialog';
import {messages as common} from '../../components/messages';
import {useTranslate} from '../../helpers/useTranslate';
import type {Spec} from '../../media/delivery/DeliverySpec';
import {useStoreDispatch} from '../../store/hooks';
import {specRemoved} from '../../store/specs';
import {messages} from './messages';

interface Props {
  spec: Spec;
  onDeleted(): void;
  onCancel(): void;
}

export const DeleteDialog = ({spec, onDeleted, onCancel}: Props) => {
  const t = useTranslate();
  const dispatch = useStoreDispatch();
  return (
    <ConfirmDialog
      title={t(messages.deleteTitle())}
      text={t(messages.deleteText({name: spec.name}))}
      confirmLabel={t(common.delete())}
      onCancel={onCancel}
      onConfirm={() => {
        dispatch(specRemoved(spec.id));
        onDeleted();
      }}
    />
  );
};
