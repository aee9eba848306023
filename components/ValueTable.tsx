import {View} from 'react-native';
import {Heading} from './Heading';
import {ValueRow, type ValueLine} from './ValueRow';

interface Props {
  title?: string;
  lines: ValueLine[];
}

/** A short striped table. A long one is a list of `ValueRow`s. */
export const ValueTable = ({title, lines}: Props) =>
  lines.length === 0 ? null : (
    <View>
      {title !== undefined && <Heading title={title} />}
      {lines.map((line, index) => (
        <ValueRow key={index} index={index} {...line} />
      ))}
    </View>
  );
