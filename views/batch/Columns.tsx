import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from '../../components/Text';
import {GUTTER} from '../../helpers/theme';
import {useRoom} from '../../helpers/useRoom';
import {useTranslate} from '../../helpers/useTranslate';
import {messages} from './messages';

const COLUMNS = ['file', 'format', 'duration', 'size', 'result'] as const;
const MIN_TABLE_WIDTH = 720;

type Column = (typeof COLUMNS)[number];

/** With less room for its text, each row stacks its cells. */
export const useHasColumns = () =>
  useRoom().width / useWindowDimensions().fontScale >= MIN_TABLE_WIDTH;

export const Columns = (cells: Record<Column, ReactNode>) => (
  <View style={look.columns}>
    {COLUMNS.filter(column => cells[column]).map(column => (
      <View key={column} style={look[column]}>
        {cells[column]}
      </View>
    ))}
  </View>
);

export const ColumnHeads = ({hasResults}: {hasResults: boolean}) => {
  const t = useTranslate();
  const head = (column: Column) => (
    <Text variant="label" color="muted">
      {t(messages[column]())}
    </Text>
  );
  return useHasColumns() ? (
    <View aria-hidden style={look.heads}>
      <Columns
        file={head('file')}
        format={head('format')}
        duration={head('duration')}
        size={head('size')}
        result={hasResults && head('result')}
      />
    </View>
  ) : null;
};

const look = StyleSheet.create({
  heads: {paddingVertical: 8, paddingHorizontal: GUTTER},
  columns: {flexDirection: 'row', gap: GUTTER},
  file: {flex: 6},
  format: {flex: 6, gap: 4},
  duration: {flex: 2, alignItems: 'flex-end'},
  size: {flex: 2, alignItems: 'flex-end'},
  result: {flex: 6, gap: 4},
});
