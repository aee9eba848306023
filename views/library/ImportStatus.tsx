import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {JobProgress} from '../../components/JobProgress';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {titles} from '../../components/titleMessages';
import {useTranslate} from '../../helpers/useTranslate';
import {useNavigator} from '../../services/context';
import {messages} from './messages';
import type {useImport} from './useImport';

export const ImportStatus = ({
  job,
  name,
  failures,
  undecided,
  add,
  dismiss,
}: ReturnType<typeof useImport>) => {
  const t = useTranslate();
  const navigator = useNavigator();
  return (
    <>
      {job.isRunning && (
        <JobProgress
          label={t(messages.importing({name}))}
          progress={job.progress}
          onCancel={job.cancel}
        />
      )}
      {failures.length > 0 && (
        <Notice tone="fail" text={failures.map(t).join('\n')}>
          <Button
            kind="plain"
            label={t(messages.dismiss())}
            onPress={dismiss}
          />
        </Notice>
      )}
      {undecided && (
        <Dialog
          title={t(messages.manyTitle({count: undecided.length}))}
          onClose={dismiss}>
          <ListRow
            icon="folder-add"
            label={t(messages.addAll())}
            detail={t(messages.addAllDetail())}
            onPress={() => add(undecided)}
          />
          <ListRow
            icon="table"
            pro="batch"
            label={t(titles.batch())}
            detail={t(messages.batchDetail())}
            onPress={() => {
              dismiss();
              navigator.push('Batch', {files: undecided});
            }}
          />
        </Dialog>
      )}
    </>
  );
};
