import {Page} from '../../components/Page';
import {Screen} from '../../components/Screen';
import {LockedView} from '../../components/StateView';
import {titles} from '../../components/titleMessages';
import {useGate} from '../../helpers/useGate';
import {useTranslate} from '../../helpers/useTranslate';
import type {ScreenParams} from '../../services/Navigator';
import {BatchTable} from './BatchTable';
import {messages} from './messages';

export const Batch = (params: ScreenParams['Batch']) => {
  const t = useTranslate();
  const {isLocked} = useGate('batch');
  return (
    <Screen title={t(titles.batch())}>
      {isLocked ? (
        <Page>
          <LockedView
            feature="batch"
            title={t(messages.emptyTitle())}
            text={t(messages.lockedText())}
          />
        </Page>
      ) : (
        <BatchTable {...params} />
      )}
    </Screen>
  );
};
