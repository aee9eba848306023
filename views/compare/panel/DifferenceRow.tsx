import {View} from 'react-native';
import {Heading} from '../../../components/Heading';
import {ValueRow} from '../../../components/ValueRow';
import {useTranslate} from '../../../helpers/useTranslate';
import type {FieldDifference} from '../../../media/compare/fieldDifferences';
import {messages} from '../messages';
import {SIDES} from '../sides';
import {distinctPart} from './distinctPart';

interface Props {
  differences: FieldDifference[];
  index: number;
}

/** A field with A's value above B's, under its section's title if it is the first. */
export const DifferenceRow = ({differences, index}: Props) => {
  const t = useTranslate();
  const difference = differences[index];
  const section = t(difference.section);
  const [a, b] = SIDES.map(side =>
    t(difference[side]?.text ?? messages.absent()),
  );
  const shown = {a: distinctPart(a, b), b: distinctPart(b, a)};
  const lines = SIDES.map(side =>
    t(messages.ofSide({side: messages[side](), text: shown[side]})),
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
