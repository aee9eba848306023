import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/icons/Icon';
import {Text} from '../../components/Text';
import {GUTTER, type ColorToken} from '../../helpers/theme';

interface Props {
  icon: IconName;
  color?: ColorToken;
  title: string;
  text: string;
}

/** How something stands. Its child is the button that changes that. */
export const StatusLine = ({
  icon,
  color = 'muted',
  title,
  text,
  children,
}: PropsWithChildren<Props>) => (
  <View style={look.line}>
    <Icon name={icon} size={22} color={color} />
    <View style={look.content}>
      <View accessible style={look.words}>
        <Text>{title}</Text>
        <Text variant="small" color="muted">
          {text}
        </Text>
      </View>
      {children}
    </View>
  </View>
);

const look = StyleSheet.create({
  line: {flexDirection: 'row', gap: GUTTER},
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
  },
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: 2},
});
