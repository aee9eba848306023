import {useCallback, useState} from 'react';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {messages as common} from '../../components/messages';
import {Screen} from '../../components/Screen';
import {FailurePage} from '../../components/StatePage';
import {LoadingView, StateView} from '../../components/StateView';
import {useOpened, type Keep} from '../../helpers/useOpened';
import {useTranslate} from '../../helpers/useTranslate';
import {reasonOf} from '../../media/failure';
import {decodeImage} from '../../media/image/decodeImage';
import type {JobOptions} from '../../media/job';
import {useNavigator, useServices} from '../../services/context';
import type {ScreenParams} from '../../services/Navigator';
import {useStored, useStoreDispatch} from '../../store/hooks';
import {
  discardStill,
  selectStill,
  type Still as KeptStill,
} from '../../store/stills';
import {showToast} from '../../store/toast';
import {messages} from './messages';
import {StillPreview} from './StillPreview';

const StillScreen = ({still}: {still: KeptStill}) => {
  const t = useTranslate();
  const {core, files} = useServices();
  const navigator = useNavigator();
  const dispatch = useStoreDispatch();
  const [isConfirming, setConfirming] = useState(false);
  const {value, failure, retry} = useOpened(
    useCallback(
      async (keep: Keep, options: JobOptions) => {
        const uri = await files.reach({localUri: still.uri});
        const reader = await decodeImage(keep(await core.open(uri)), options);
        return {uri, reader};
      },
      [core, files, still.uri],
    ),
  );
  const discard = () => {
    setConfirming(false);
    dispatch(discardStill(still)).then(
      () => navigator.back(),
      error => dispatch(showToast(reasonOf(error))),
    );
  };

  return (
    <Screen
      onStage
      title={still.name}
      actions={[
        {
          icon: 'delete',
          label: t(common.delete()),
          onPress: () => setConfirming(true),
        },
      ]}>
      {value && <StillPreview still={still} {...value} />}
      {!value && failure === undefined && (
        <LoadingView label={t(messages.opening())} />
      )}
      {failure !== undefined && (
        <FailurePage
          title={t(messages.unreadable())}
          text={t(failure)}
          onRetry={retry}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t(messages.deleteTitle())}
          text={t(messages.deleteText())}
          confirmLabel={t(common.delete())}
          onConfirm={discard}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
};

export const Still = ({stillId}: ScreenParams['Still']) => {
  const t = useTranslate();
  const still = useStored(state => selectStill(state, stillId));
  return still ? (
    <StillScreen still={still} />
  ) : (
    <Screen onStage title={t(messages.still())}>
      <StateView icon="delete" title={t(messages.gone())} />
    </Screen>
  );
};
