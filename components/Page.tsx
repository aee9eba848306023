import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {READING_COLUMN} from '../helpers/theme';

interface Props extends ScrollViewProps {
  /** Takes the whole width, where forms and prose keep to a column. */
  fullWidth?: boolean;
}

/** Scrolling content. */
export const Page = ({fullWidth, contentContainerStyle, ...rest}: Props) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    {...rest}
    contentContainerStyle={[
      look.content,
      !fullWidth && look.column,
      contentContainerStyle,
    ]}
  />
);

const look = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: 24},
  column: READING_COLUMN,
});
