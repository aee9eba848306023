import type {Field, FieldValue} from '../fields/Field';
import type {Words} from '../phrase';

export interface Row {
  label: Words;
  text: Words;
  note?: Words;
  /** For a row of the field table: its field, and the value behind the text. */
  field?: Field;
  value?: FieldValue;
}

/** A titled part of a report, as the text and the CSV of one file list it. */
export interface ReportSection {
  title: Words;
  rows: Row[];
}

export const rowsOfRecord = (
  record: Record<string, string | number> = {},
): Row[] =>
  Object.entries(record).map(([label, value]) => ({
    label,
    value,
    text: String(value),
  }));
