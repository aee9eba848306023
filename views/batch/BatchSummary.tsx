import {Heading} from '../../components/Heading';
import {messages as common} from '../../components/messages';
import {Text} from '../../components/Text';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {countMarks} from '../../media/batch/batchRows';
import type {BatchRow} from '../../media/batch/runBatch';
import {messages} from './messages';

export const BatchSummary = ({rows}: {rows: BatchRow[]}) => {
  const t = useTranslate();
  const {number} = useNotation();
  const counts = countMarks(rows);
  const tallies = (Object.keys(counts) as (keyof typeof counts)[])
    .filter(mark => counts[mark] > 0)
    .map(mark => t(messages[mark]({number: number(counts[mark])})));
  const count = rows.length;
  return (
    <Heading title={t(common.fileCount({count, number: number(count)}))}>
      <Text variant="small">{tallies.join(' · ')}</Text>
    </Heading>
  );
};
