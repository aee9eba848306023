import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {messages as common} from '../../components/messages';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {GUTTER, TOUCH_SIZE, useColors} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {CodeForm} from './CodeForm';
import {messages} from './messages';
import {usePurchase} from './usePurchase';

const TONES = {
  cancelled: 'info',
  pending: 'info',
  nothingToRestore: 'caution',
  unavailable: 'fail',
  refused: 'fail',
} as const;

const Waiting = () => {
  const t = useTranslate();
  const colors = useColors();
  return (
    <View style={look.waiting}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text color="muted" style={look.waitingText}>
        {t(messages.askingStore())}
      </Text>
    </View>
  );
};

/** Buy, Restore and the purchase code, with the store's answer. */
export const Checkout = () => {
  const t = useTranslate();
  const {price, problem, isWaiting, ...purchase} = usePurchase();
  const [isEnteringCode, setEnteringCode] = useState(false);
  const mainAction = purchase.canRetry
    ? {label: t(common.retry()), onPress: purchase.retry}
    : price !== undefined && {
        label: t(messages.buy({price})),
        onPress: purchase.buy,
      };
  return (
    <>
      <View aria-live="polite">
        {problem && problem !== 'codeRefused' && (
          <Notice tone={TONES[problem]} text={t(messages[problem]())} />
        )}
      </View>
      <View style={look.controls}>
        {mainAction && !isWaiting ? (
          <Button kind="primary" {...mainAction} />
        ) : (
          <Waiting />
        )}
        <ButtonRow style={look.others}>
          <Button
            kind="plain"
            label={t(messages.restore())}
            disabled={isWaiting}
            onPress={purchase.restore}
          />
          <Button
            kind="plain"
            label={t(messages.enterCode())}
            onPress={() => setEnteringCode(true)}
          />
        </ButtonRow>
        {isEnteringCode && (
          <View style={look.code}>
            <CodeForm
              wasRefused={problem === 'codeRefused'}
              disabled={isWaiting}
              onRedeem={purchase.redeem}
            />
          </View>
        )}
      </View>
    </>
  );
};

const look = StyleSheet.create({
  controls: {gap: 4, paddingHorizontal: GUTTER, paddingVertical: 8},
  others: {justifyContent: 'space-evenly'},
  code: {gap: 12, paddingBottom: 12},
  waiting: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  },
  waitingText: {flexShrink: 1},
});
