import {View} from 'react-native';
import {Heading} from '../../components/Heading';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import type {CheckResult} from '../../media/delivery/CheckResult';
import {resultRows} from '../../media/delivery/verdict';
import {RULE_SECTIONS} from '../specs/ruleSections';
import {ResultLine} from './ResultLine';

const ORDER = {fail: 0, na: 1, pass: 2};

/** Each rule's outcome, with those that need a look first. */
export const ResultTable = ({result}: {result: CheckResult}) => {
  const t = useTranslate();
  const rows = resultRows(result, useNotation()).sort(
    (a, b) => ORDER[a.line.status] - ORDER[b.line.status],
  );
  return RULE_SECTIONS.map(({title, isAdvice}) => {
    const shown = rows.filter(row => row.isAdvice === isAdvice);
    return (
      shown.length > 0 && (
        <View key={title.id}>
          <Heading title={t(title)} />
          <View role="list">
            {shown.map((row, index) => (
              <ResultLine
                key={index}
                row={row}
                index={index}
                itemId={result.itemId}
              />
            ))}
          </View>
        </View>
      )
    );
  });
};
