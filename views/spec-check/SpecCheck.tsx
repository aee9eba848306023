import {ItemScreen} from '../../components/ItemScreen';
import {Page} from '../../components/Page';
import {Screen} from '../../components/Screen';
import {LockedView} from '../../components/StateView';
import {useGate} from '../../helpers/useGate';
import {useTranslate} from '../../helpers/useTranslate';
import type {ScreenParams} from '../../services/Navigator';
import {CheckScreen} from './CheckScreen';
import {ChoiceScreen} from './ChoiceScreen';
import {messages} from './messages';

export const SpecCheck = ({itemId, specId}: ScreenParams['SpecCheck']) => {
  const t = useTranslate();
  if (useGate('checks').isLocked) {
    return (
      <Screen title={t(messages.title())}>
        <Page>
          <LockedView
            feature="checks"
            title={t(messages.lockedTitle())}
            text={t(messages.lockedText())}
          />
        </Page>
      </Screen>
    );
  }
  return (
    <ItemScreen itemId={itemId}>
      {({item, report}) =>
        specId === undefined ? (
          <ChoiceScreen item={item} />
        ) : (
          <CheckScreen item={item} report={report} specId={specId} />
        )
      }
    </ItemScreen>
  );
};
