import {StyleSheet, View} from 'react-native';
import {useTranslate} from '../helpers/useTranslate';
import {Icon} from './icons/Icon';
import {messages} from './messages';
import {Text} from './Text';

/** Stands where a locked value would be. */
export const ProMark = () => {
  const t = useTranslate();
  return (
    <View style={look.mark}>
      <Icon name="lock" size={14} color="accent" />
      <Text variant="label" color="accent">
        {t(messages.pro())}
      </Text>
    </View>
  );
};

const look = StyleSheet.create({
  mark: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
