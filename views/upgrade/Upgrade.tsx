import {useEffect} from 'react';
import {Brand} from '../../components/Brand';
import {Page} from '../../components/Page';
import {Screen} from '../../components/Screen';
import {useTranslate} from '../../helpers/useTranslate';
import {useNavigator} from '../../services/context';
import type {ScreenParams} from '../../services/Navigator';
import {selectIsPro} from '../../store/entitlement';
import {useStored} from '../../store/hooks';
import {Checkout} from './Checkout';
import {FeatureList} from './FeatureList';
import {messages} from './messages';

export const Upgrade = ({feature}: ScreenParams['Upgrade']) => {
  const t = useTranslate();
  const navigator = useNavigator();
  const isPro = useStored(selectIsPro);
  // However Pro arrives, the person goes back to what they were doing.
  useEffect(() => {
    if (isPro) {
      navigator.back();
    }
  }, [isPro, navigator]);
  return (
    <Screen title={t(messages.title())}>
      <Page>
        <Brand name={t(messages.product())} text={t(messages.terms())} />
        <Checkout />
        <FeatureList wanted={feature} />
      </Page>
    </Screen>
  );
};
