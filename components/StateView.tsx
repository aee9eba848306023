import type {PropsWithChildren} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useColors, type ColorToken} from '../helpers/theme';
import {useGate} from '../helpers/useGate';
import {useTranslate} from '../helpers/useTranslate';
import type {ProFeature} from '../services/proFeatures';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import {Icon, type IconName} from './icons/Icon';
import {messages} from './messages';
import {Text} from './Text';

interface Props {
  icon: IconName;
  color?: ColorToken;
  title: string;
  text?: string;
}

/** An empty or failed area. Its children are the buttons for what to do next. */
export const StateView = ({
  icon,
  color = 'muted',
  title,
  text,
  children,
}: PropsWithChildren<Props>) => (
  <View style={look.state}>
    <Icon name={icon} size={40} color={color} />
    <Text variant="title" role="heading" aria-level={2} style={look.words}>
      {title}
    </Text>
    {text !== undefined && (
      <Text color="muted" style={look.words}>
        {text}
      </Text>
    )}
    {children ? <ButtonRow style={look.buttons}>{children}</ButtonRow> : null}
  </View>
);

export const LoadingView = ({label}: {label: string}) => {
  const colors = useColors();
  return (
    <View style={look.state}>
      <ActivityIndicator
        aria-label={label}
        size="large"
        color={colors.accent}
      />
      <Text color="muted" style={look.words}>
        {label}
      </Text>
    </View>
  );
};

/** Stands where a Pro panel would be. */
export const LockedView = ({
  feature,
  ...words
}: Pick<Props, 'title' | 'text'> & {feature: ProFeature}) => {
  const t = useTranslate();
  const {openUpgrade} = useGate(feature);
  return (
    <StateView icon="lock" {...words}>
      <Button
        kind="primary"
        label={t(messages.unlock())}
        onPress={openUpgrade}
      />
    </StateView>
  );
};

const look = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 24,
  },
  words: {width: '100%', maxWidth: 440, textAlign: 'center'},
  buttons: {maxWidth: '100%', justifyContent: 'center', marginTop: 8},
});
