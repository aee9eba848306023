import {FIELDS, subjectsOf} from '../fields/table';
import type {Field} from '../fields/Field';
import type {Report} from '../model/report';
import {printable} from '../printable';
import {csvHeader, csvRow} from './csv';
import {SHORT_LISTS} from './listSections';
import type {Row} from './Row';
import {sectionsOf} from './sections';
import {JSON_ARRAY, nameOf, type Format, type Writer} from './Writer';

const LABEL_WIDTH = 22;

const lineOf = (
  {label, text, note}: Row,
  separate: (label: string) => string,
) => `${label && separate(String(label))}${text}${note ? ` (${note})` : ''}`;

const textLineOf = (row: Row) =>
  printable(`  ${lineOf(row, label => `${label.padEnd(LABEL_WIDTH)}  `)}`);

export const reportText = (report: Report) =>
  [
    printable(nameOf(report)),
    ...sectionsOf(report).map(
      ({title, rows}) => `\n${title}\n${rows.map(textLineOf).join('\n')}`,
    ),
    '',
  ].join('\n');

/** All of one report, with a row for each value. */
export const reportCsv = (report: Report) =>
  csvHeader(['section', 'field', 'text', 'key', 'value', 'unit', 'note']) +
  sectionsOf(report)
    .flatMap(({title, rows}) =>
      rows.map(({label, text, field, value, note}) =>
        csvRow([title, label, text, field?.key, value, field?.unit, note]),
      ),
    )
    .join('');

const cellOf = (field: Field, report: Report) => {
  const values = subjectsOf(field.group, report).map(field.read);
  return values.length > 1 && values.some(value => value !== undefined)
    ? values.join(' | ')
    : values[0];
};

/** A row for each file, with the same columns whatever the files are. */
const REPORT_TABLE: Writer<Report> = {
  start: csvHeader([
    'file',
    'kind',
    'error',
    'cause',
    ...FIELDS.map(({key}) => key),
    ...Object.keys(SHORT_LISTS),
  ]),
  item: report =>
    csvRow([
      nameOf(report),
      report.item.kind,
      report.error,
      report.cause,
      ...FIELDS.map(field => cellOf(field, report)),
      ...Object.values(SHORT_LISTS).map(rowsOf =>
        rowsOf(report)
          .map(row => lineOf(row, label => `${label}: `))
          .join('\n'),
      ),
    ]),
  end: '',
};

export const REPORT_WRITERS: Record<Format, Writer<Report>> = {
  text: {
    start: '',
    item: (report, index) => (index > 0 ? '\n\n' : '') + reportText(report),
    end: '',
  },
  json: JSON_ARRAY,
  csv: REPORT_TABLE,
};
