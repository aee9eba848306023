import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../helpers/theme';
import {Heading} from '../Heading';

export const FormGroup = ({
  title,
  children,
}: PropsWithChildren<{title: string}>) => (
  <View>
    <Heading title={title} />
    <View style={look.fields}>{children}</View>
  </View>
);

const look = StyleSheet.create({
  fields: {gap: 16, paddingHorizontal: GUTTER, paddingBottom: 12},
});
