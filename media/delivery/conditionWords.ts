import type {Field, FieldValue, Notation} from '../fields/Field';
import {valueText} from '../fields/table';
import type {Words} from '../phrase';
import type {Condition} from './DeliverySpec';
import {messages} from './messages';
import {exactText} from './typedNumber';

export const joinWords = (items: Words[]) =>
  items.length === 0
    ? ''
    : items.reduce((first, next) => messages.list({first, next}));

/** A, B or C */
export const listWords = (items: Words[]) =>
  items.length < 2
    ? joinWords(items)
    : messages.either({
        first: joinWords(items.slice(0, -1)),
        next: items[items.length - 1],
      });

/** Tables round these, and a rounded limit would be another limit. */
const ROUNDED_UNITS = ['bitsPerSecond', 'bytes', 'milliseconds'];

const limitWords = (field: Field, value: FieldValue, notation: Notation) =>
  typeof value === 'number' && ROUNDED_UNITS.includes(field.unit ?? '')
    ? exactText(value, field.unit, notation)
    : valueText(field, value, notation);

export const wantedWords = (
  field: Field,
  {op, value}: Condition,
  notation: Notation,
) => {
  const texts = [value].flat().map(each => limitWords(field, each, notation));
  if (op === 'range') {
    return messages.range({min: texts[0], max: texts[1]});
  }
  return op === 'min' || op === 'max'
    ? messages[op]({value: texts[0]})
    : listWords(texts);
};

/** In full where rounding would make it look like the limit that it missed. */
export const actualWords = (
  field: Field,
  actual: FieldValue,
  {value}: Condition,
  notation: Notation,
) => {
  const words = valueText(field, actual, notation);
  const looksLikeLimit = [value]
    .flat()
    .some(limit => String(valueText(field, limit, notation)) === String(words));
  const isBrief = field.unit === 'milliseconds' && Number(actual) < 60000;
  return looksLikeLimit || isBrief
    ? limitWords(field, actual, notation)
    : words;
};
