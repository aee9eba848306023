import {StyleSheet, View} from 'react-native';
import type {ColorToken} from '../helpers/theme';
import {Icon, type IconName} from './icons/Icon';
import {Text} from './Text';

interface Props {
  icon: IconName;
  color: ColorToken;
  text: string;
  isLarge?: boolean;
}

/** An icon and a word, so that colour never stands alone. */
export const IconLabel = ({icon, color, text, isLarge}: Props) => (
  <View style={[look.label, isLarge && look.large]}>
    <Icon name={icon} color={color} size={isLarge ? 32 : 16} />
    <Text
      variant={isLarge ? 'display' : 'label'}
      color={color}
      style={look.text}>
      {text}
    </Text>
  </View>
);

const look = StyleSheet.create({
  label: {flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%'},
  large: {gap: 12},
  text: {flexShrink: 1},
});
