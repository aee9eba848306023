import {memo} from 'react';
import {View} from 'react-native';
import {VerdictMark} from '../../components/delivery/VerdictMark';
import {Icon} from '../../components/icons/Icon';
import {iconOfKind} from '../../components/icons/kindIcons';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {GUTTER, themedLook} from '../../helpers/theme';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {markOfRow} from '../../media/batch/batchRows';
import type {BatchRow} from '../../media/batch/runBatch';
import {Columns, useHasColumns} from './Columns';
import {cellsOf, findingsOf} from './rowWords';

interface Props {
  row: BatchRow;
  isStriped: boolean;
  onPress(id: string): void;
}

export const BatchLine = memo(({row, isStriped, onPress}: Props) => {
  const t = useTranslate();
  const look = useLook();
  const notation = useNotation();
  const hasColumns = useHasColumns();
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
    <Text variant="small" color={hasColumns ? 'ink' : 'muted'}>
      {texts.filter(Boolean).join(' · ')}
    </Text>
  );
  return (
    <Touchable
      testID="batch-row"
      onPress={() => onPress(row.id)}
      style={[look.line, isStriped && look.stripe]}>
      {hasColumns ? (
        <Columns
          file={file}
          format={
            <>
              {facts.length > 0 && values(...facts.map(t))}
              {!row.result && result}
            </>
          }
          duration={values(duration)}
          size={values(size)}
          result={row.result && result}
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
}));
