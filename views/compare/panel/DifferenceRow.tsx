import {View} from 'react-native';
import {Heading} from '../../../components/Heading';
import {ValueRow} from '../../../components/ValueRow';
import {useTranslate} from '../../../helpers/useTranslate';
import type {FieldDifference} from '../../../media/compare/fieldDifferences';
import {messages} from '../messages';
import {SIDES} from '../sides';

interface Props {
  differences: FieldDifference[];
  index: number;
}

/** A field with A's value above B's, under its section's title if it is the first. */
export const DifferenceRow = ({differences, index}: Props) => {
  const t = useTranslate();
  const difference = differences[index];
  const section = t(difference.section);
  const lines = SIDES.map(side =>
    t(
      messages.ofSide({
        side: messages[side](),
        text: difference[side]?.text ?? messages.absent(),
      }),
    ),
  );
  return (
    <View>
      {section !== t(differences[index - 1]?.section ?? '') && (
        <Heading title={section} />
      )}
      <ValueRow
        index={index}
        label={t(difference.label)}
        value={lines.join('\n')}
      />
    </View>
  );
};
