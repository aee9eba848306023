import {documentFields} from './documentFields';
import type {
  Field,
  FieldGroup,
  FieldRow,
  FieldValue,
  Notation,
  Subject,
} from './Field';
import {imageFields} from './imageFields';
import {measuredFields} from './measuredFields';
import {messages} from './messages';
import {amountText} from './units';

/** The one table from which tabs, exports, rules and differences derive. */
export const FIELDS: Field[] = [
  ...measuredFields,
  ...imageFields,
  ...documentFields,
];

const fieldsByKey = new Map(FIELDS.map(field => [field.key, field]));

export const fieldByKey = (key: string) => fieldsByKey.get(key);

export const valueText = (
  field: Field,
  value: FieldValue,
  notation: Notation,
) => {
  if (field.format) {
    return field.format(value, notation);
  }
  if (typeof value === 'boolean') {
    return value ? messages.yes() : messages.no();
  }
  return typeof value === 'number'
    ? amountText(value, field.unit, notation)
    : value;
};

/** The fields of a group that have a value. */
export const fieldRows = (
  group: FieldGroup,
  subject: Subject,
  notation: Notation,
) =>
  FIELDS.filter(field => field.group === group).flatMap((field): FieldRow[] => {
    const value = field.read(subject);
    if (value === undefined) {
      return [];
    }
    const text = valueText(field, value, notation);
    return [{field, value, text, note: field.note?.(subject, notation)}];
  });
