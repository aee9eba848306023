import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../helpers/theme';
import {Text} from './Text';

/** The title of a table or group. Its children stand at the end of the line. */
export const Heading = ({
  title,
  children,
}: PropsWithChildren<{title: string}>) => (
  <View style={look.line}>
    <Text variant="strong" role="heading" aria-level={2} style={look.title}>
      {title}
    </Text>
    {children}
  </View>
);

const look = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 16,
    paddingBottom: 8,
  },
  title: {flexGrow: 1, flexShrink: 1},
});
