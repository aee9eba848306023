import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import type {StateView} from '../../components/StateView';
import {Text} from '../../components/Text';
import {GUTTER} from '../../helpers/theme';

/** How something stands. Its child is the button that changes that. */
export const StatusLine = ({
  icon,
  color = 'muted',
  title,
  text,
  children,
}: ComponentProps<typeof StateView>) => (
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
