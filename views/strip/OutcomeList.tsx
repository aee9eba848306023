import {FlatList} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {useTranslate} from '../../helpers/useTranslate';
import {lossesOf} from '../../media/strip/losses';
import {messages} from './messages';
import type {Outcome} from './useCleanCopies';
import {removedCountOf} from './useProofTables';
import {Verdict} from './Verdict';

interface Props {
  outcomes: Outcome[];
  onChoose(outcome: Outcome): void;
}

const summaryOf = ({copy, refusal = ''}: Outcome) =>
  copy
    ? [messages.removed({count: removedCountOf(copy)}), ...lossesOf(copy)]
    : [messages.noCopy({reason: refusal})];

export const OutcomeList = ({outcomes, onChoose}: Props) => {
  const t = useTranslate();
  const total = outcomes.length;
  const count = outcomes.filter(({copy}) => copy).length;
  return (
    <FlatList
      data={outcomes}
      keyExtractor={({item}) => item.id}
      ListHeaderComponent={
        <Verdict
          isClean={count === total}
          title={t(
            count === total
              ? messages.allClean({count})
              : messages.someClean({count, total}),
          )}
          text={t(messages.severalText())}
        />
      }
      renderItem={({item: outcome}) => (
        <ListRow
          icon={outcome.copy ? 'check-circle' : 'close-circle'}
          iconColor={outcome.copy ? 'pass' : 'fail'}
          label={outcome.item.displayName}
          detail={summaryOf(outcome).map(t).join(' ')}
          onPress={() => onChoose(outcome)}
        />
      )}
    />
  );
};
