import type {Report} from '../model/report';
import {documentFields} from './documentFields';
import {
  STREAM_GROUPS,
  type Field,
  type FieldGroup,
  type FieldRow,
  type FieldValue,
  type Notation,
  type Subject,
} from './Field';
import {hdrFields} from './hdrFields';
import {imageFields} from './imageFields';
import {measuredFields} from './measuredFields';
import {messages} from './messages';
import {overviewFields} from './overviewFields';
import {audioFields, dataTrackFields, subtitleTrackFields} from './trackFields';
import {amountText} from './units';
import {videoFields} from './videoFields';

/** The one table from which tabs, exports, rules and differences derive. */
export const FIELDS: Field[] = [
  ...overviewFields,
  ...videoFields,
  ...hdrFields,
  ...audioFields,
  ...subtitleTrackFields,
  ...dataTrackFields,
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

const rowsOfField = (
  field: Field,
  subject: Subject,
  notation: Notation,
): FieldRow[] => {
  const value = field.read(subject);
  if (value !== undefined) {
    const text = valueText(field, value, notation);
    return [{field, value, text, note: field.note?.(subject, notation)}];
  }
  const assumed = field.assumed?.(subject);
  if (assumed === undefined) {
    return [];
  }
  const note = messages.assumed({value: valueText(field, assumed, notation)});
  return [{field, text: messages.notStated(), note}];
};

/** The fields of a group that have a value, or for which one is assumed. */
export const fieldRows = (
  group: FieldGroup,
  subject: Subject,
  notation: Notation,
) =>
  FIELDS.filter(
    field => field.group === group && field.isListed !== false,
  ).flatMap(field => rowsOfField(field, subject, notation));

/** What a group is read from: each stream of its type, or else the report. */
export const subjectsOf = (group: FieldGroup, report: Report): Subject[] =>
  Object.values(STREAM_GROUPS).some(groups => groups.includes(group))
    ? (report.info?.streams ?? [])
        .filter(({type}) => STREAM_GROUPS[type].includes(group))
        .map(stream => ({report, stream}))
    : [{report}];
