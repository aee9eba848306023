import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {VerdictMark} from '../../components/delivery/VerdictMark';
import {Icon} from '../../components/icons/Icon';
import {iconOfKind} from '../../components/icons/kindIcons';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {GUTTER, themedLook} from '../../helpers/theme';
import {useNotation} from '../../helpers/useNotation';
import {useRoom} from '../../helpers/useRoom';
import {useTranslate} from '../../helpers/useTranslate';
import {markOfRow} from '../../media/batch/batchRows';
import type {BatchRow} from '../../media/batch/runBatch';
import {messages} from './messages';
import {cellsOf, findingsOf} from './rowWords';

const COLUMNS = ['file', 'format', 'duration', 'size', 'result'] as const;

type Cells = Record<(typeof COLUMNS)[number], ReactNode>;

const Columns = (cells: Cells) => {
  const look = useLook();
  return (
    <View style={look.columns}>
      {COLUMNS.map(column => (
        <View key={column} style={look[column]}>
          {cells[column]}
        </View>
      ))}
    </View>
  );
};

/** Only a wide screen has columns; a narrow one stacks each row's cells. */
export const ColumnHeads = () => {
  const t = useTranslate();
  const look = useLook();
  const heads = COLUMNS.map(column => [
    column,
    <Text variant="label" color="muted">
      {t(messages[column]())}
    </Text>,
  ]);
  return useRoom().isWide ? (
    <View aria-hidden style={look.line}>
      <Columns {...(Object.fromEntries(heads) as Cells)} />
    </View>
  ) : null;
};

interface Props {
  row: BatchRow;
  isStriped: boolean;
  onPress(id: string): void;
}

export const BatchLine = memo(({row, isStriped, onPress}: Props) => {
  const t = useTranslate();
  const look = useLook();
  const notation = useNotation();
  const {isWide} = useRoom();
  const {item} = row.report;
  const {facts, duration, size} = cellsOf(row.report, notation);
  const mark = markOfRow(row);
  const file = (
    <View style={look.name}>
      <Icon name={iconOfKind(item.kind)} size={18} color="muted" />
      <Text style={look.fill}>{item.displayName}</Text>
    </View>
  );
  const result = (
    <>
      {mark && <VerdictMark mark={mark} />}
      {findingsOf(row, notation).map((words, index) => (
        <Text key={index} variant="small">
          {t(words)}
        </Text>
      ))}
    </>
  );
  const values = (...texts: (string | undefined)[]) => (
    <Text variant={isWide ? 'value' : 'small'} color={isWide ? 'ink' : 'muted'}>
      {texts.filter(Boolean).join(' · ')}
    </Text>
  );
  return (
    <Touchable
      testID="batch-row"
      onPress={() => onPress(row.id)}
      style={[look.line, isStriped && look.stripe]}>
      {isWide ? (
        <Columns
          file={file}
          format={values(...facts.map(t))}
          duration={values(duration)}
          size={values(size)}
          result={result}
        />
      ) : (
        <>
          {file}
          <View style={look.underName}>
            {values(...facts.map(t), duration, size)}
            {result}
          </View>
        </>
      )}
    </Touchable>
  );
});

const useLook = themedLook(colors => ({
  line: {gap: 4, paddingVertical: 12, paddingHorizontal: GUTTER},
  stripe: {backgroundColor: colors.stripe},
  name: {flexDirection: 'row', gap: 8},
  underName: {gap: 4, paddingLeft: 26},
  fill: {flex: 1},
  columns: {flexDirection: 'row', gap: GUTTER},
  file: {flex: 6},
  format: {flex: 5},
  duration: {flex: 2, alignItems: 'flex-end'},
  size: {flex: 2, alignItems: 'flex-end'},
  result: {flex: 6, gap: 4},
}));
