import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../helpers/theme';
import {useRoom} from '../helpers/useRoom';
import {Logo} from './icons/Logo';
import {Text} from './Text';

/** The logo beside a name and one line about it. */
export const Brand = ({name, text}: {name: string; text: string}) => (
  <View style={[look.brand, useRoom().isCramped ? look.stacked : look.row]}>
    <Logo size={56} />
    <View style={look.words}>
      <Text variant="display" role="heading" aria-level={2}>
        {name}
      </Text>
      <Text variant="small" color="muted">
        {text}
      </Text>
    </View>
  </View>
);

const look = StyleSheet.create({
  brand: {gap: GUTTER, padding: GUTTER},
  row: {flexDirection: 'row', alignItems: 'center'},
  stacked: {gap: 8},
  words: {flexShrink: 1},
});
