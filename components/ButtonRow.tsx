import {StyleSheet, View, type ViewProps} from 'react-native';

export const ButtonRow = ({style, ...rest}: ViewProps) => (
  <View {...rest} style={[look.row, style]} />
);

const look = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
});
