import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Logo} from '../../components/icons/Logo';
import {Text} from '../../components/Text';
import {useRoom} from '../../helpers/useRoom';
import {useTranslate} from '../../helpers/useTranslate';
import {messages} from './messages';

/** The Library with no recent files. Its children are the ways to open one. */
export const Welcome = ({children}: PropsWithChildren) => {
  const t = useTranslate();
  const {isWide, isLandscape, hasTwoColumns} = useRoom();
  return (
    <View style={look.welcome}>
      <Logo size={isLandscape && !isWide ? 56 : 96} />
      <Text variant="display" role="heading" aria-level={2} style={look.words}>
        {t(messages.emptyTitle())}
      </Text>
      <Text color="muted" style={look.words}>
        {t(messages.emptyText())}
      </Text>
      <View style={[look.buttons, hasTwoColumns ? look.row : look.column]}>
        {children}
      </View>
    </View>
  );
};

const look = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 24,
  },
  words: {maxWidth: 440, textAlign: 'center'},
  buttons: {gap: 8, marginTop: 12, width: '100%'},
  row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  column: {maxWidth: 320},
});
