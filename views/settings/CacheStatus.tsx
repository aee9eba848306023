import {useCallback, useState} from 'react';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {useLoaded} from '../../helpers/useLoaded';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {reasonOf} from '../../media/failure';
import {amountText} from '../../media/fields/units';
import {useServices} from '../../services/context';
import {clearCache} from '../../store/clearCache';
import {useStoreDispatch} from '../../store/hooks';
import {showToast} from '../../store/toast';
import {messages} from './messages';
import {StatusLine} from './StatusLine';

export const CacheStatus = () => {
  const t = useTranslate();
  const notation = useNotation();
  const dispatch = useStoreDispatch();
  const {appFiles} = useServices();
  const size = useLoaded(
    useCallback(() => appFiles.cacheSizeBytes(), [appFiles]),
  );
  const [isAsking, setAsking] = useState(false);

  const clear = async () => {
    setAsking(false);
    const outcome = await dispatch(clearCache()).then(
      () => messages.cleared(),
      error => messages.notCleared({reason: reasonOf(error)}),
    );
    dispatch(showToast(outcome));
    size.retry();
  };

  const title =
    size.value === undefined
      ? messages.cache()
      : messages.cacheOfSize({size: amountText(size.value, 'bytes', notation)});
  return (
    <StatusLine
      icon="database"
      title={t(title)}
      text={t(size.failure ?? messages.cacheText())}>
      <Button
        label={t(messages.clearCache())}
        disabled={size.value === 0}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t(messages.clearTitle())}
          text={t(messages.clearText())}
          confirmLabel={t(messages.clear())}
          onConfirm={clear}
          onCancel={() => setAsking(false)}
        />
      )}
    </StatusLine>
  );
};
