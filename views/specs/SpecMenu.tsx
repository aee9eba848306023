import {useState} from 'react';
import {Dialog} from '../../components/Dialog';
import {ExportDialog} from '../../components/export/ExportDialog';
import {ListRow} from '../../components/ListRow';
import {messages as common} from '../../components/messages';
import {useTranslate} from '../../helpers/useTranslate';
import type {Spec} from '../../media/delivery/DeliverySpec';
import {isPreset} from '../../media/delivery/presets';
import {specJson} from '../../media/delivery/specFile';
import {FORMATS} from '../../media/report/Writer';
import {DeleteDialog} from './DeleteDialog';
import {messages} from './messages';
import {useDuplicate} from './useDuplicate';

interface Props {
  spec: Spec;
  onClose(): void;
}

export const SpecMenu = ({spec, onClose}: Props) => {
  const t = useTranslate();
  const duplicate = useDuplicate(spec);
  const [step, setStep] = useState<'share' | 'delete'>();
  if (step === 'delete') {
    return <DeleteDialog spec={spec} onDeleted={onClose} onCancel={onClose} />;
  }
  if (step === 'share') {
    const format = {
      label: messages.json(),
      detail: messages.jsonDetail(),
      fileName: `${spec.name}.json`,
      mimeType: FORMATS.json.mimeType,
      content: () => specJson(spec),
    };
    return (
      <ExportDialog title={spec.name} formats={[format]} onClose={onClose} />
    );
  }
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
        onPress={() => setStep('share')}
      />
      {!isPreset(spec.id) && (
        <ListRow
          icon="delete"
          label={t(common.delete())}
          onPress={() => setStep('delete')}
        />
      )}
    </Dialog>
  );
};
