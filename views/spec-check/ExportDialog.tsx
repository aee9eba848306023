import {Dialog} from '../../components/Dialog';
import {ListRow} from '../../components/ListRow';
import {useTranslate} from '../../helpers/useTranslate';
import type {CheckResult} from '../../media/delivery/CheckResult';
import {resultText} from '../../media/delivery/resultWriters';
import {useStoreDispatch} from '../../store/hooks';
import {shareText} from '../../store/shareText';
import {messages} from './messages';

interface Props {
  result: CheckResult;
  onClose(): void;
}

export const ExportDialog = ({result, onClose}: Props) => {
  const t = useTranslate();
  const dispatch = useStoreDispatch();
  const share = () =>
    dispatch(shareText(result.specName, 'text', resultText(result)));
  return (
    <Dialog title={t(messages.export())} onClose={onClose}>
      <ListRow
        label={t(messages.text())}
        onPress={() => share().then(onClose)}
      />
    </Dialog>
  );
};
