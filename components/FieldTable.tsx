import {useCallback} from 'react';
import {useNotation} from '../helpers/useNotation';
import {useTranslate} from '../helpers/useTranslate';
import type {FieldGroup, Subject} from '../media/fields/Field';
import {fieldRows} from '../media/fields/table';
import type {ValueLine} from './ValueRow';
import {ValueTable} from './ValueTable';

export const useFieldLines = () => {
  const t = useTranslate();
  const notation = useNotation();
  return useCallback(
    (group: FieldGroup, subject: Subject) =>
      fieldRows(group, subject, notation).map(
        ({field, text, note}): ValueLine => ({
          label: t(field.label),
          value: t(text),
          note: note && t(note),
          pro: field.pro ? 'advancedFields' : undefined,
        }),
      ),
    [t, notation],
  );
};

interface Props extends Subject {
  group: FieldGroup;
  title?: string;
}

/** One group of the field table, with its advanced fields behind the gate. */
export const FieldTable = ({group, title, ...subject}: Props) => {
  const linesOf = useFieldLines();
  return <ValueTable title={title} lines={linesOf(group, subject)} />;
};
