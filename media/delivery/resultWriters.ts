import {PLAIN} from '../fields/notation';
import {clockText} from '../fields/units';
import {printable} from '../printable';
import {csvHeader, csvRow, type Cell} from '../report/csv';
import {JSON_ARRAY, nameOf, type Format, type Writer} from '../report/Writer';
import type {CheckResult} from './CheckResult';
import {messages} from './messages';
import {
  markOfResult,
  markWord,
  resultRows,
  summaryWords,
  type Mark,
  type ResultRow,
} from './verdict';

const shouted = (mark: Mark) => String(markWord(mark)).toUpperCase();

const cellsOf = ({mark, label, actual = '-', wanted, isAdvice}: ResultRow) =>
  [
    shouted(mark),
    label,
    actual,
    messages[isAdvice ? 'recommended' : 'wanted']({value: wanted}),
  ].map(String);

const remarksOf = ({line: {judged, note, atMs, status}}: ResultRow) => {
  const hasMoment = status === 'fail' && atMs !== undefined;
  return [hasMoment && messages.at({time: clockText(atMs)}), judged, note]
    .filter(Boolean)
    .join('; ');
};

const resultText = (result: CheckResult) => {
  const rows = resultRows(result, PLAIN);
  const table = rows.map(cellsOf);
  const widths = [0, 1, 2].map(column =>
    Math.max(...table.map(cells => cells[column].length)),
  );
  const aligned = (cells: string[]) =>
    cells
      .map((cell, column) => `  ${cell.padEnd(widths[column] ?? 0)}`)
      .join('');
  // Remarks are about the actual value, so they stand under it.
  const lines = rows
    .map(remarksOf)
    .flatMap((remarks, index) =>
      remarks ? [table[index], ['', '', remarks]] : [table[index]],
    );
  return [
    `${shouted(markOfResult(result))}  ${nameOf(result)}`,
    `  ${result.specName}: ${summaryWords(result)}`,
    ...lines.map(aligned),
    '',
  ]
    .map(printable)
    .join('\n');
};

const LINE_COLUMNS: Record<string, (row: ResultRow) => Cell> = {
  field: ({line}) => line.field,
  status: ({line}) => line.status,
  // As text, a negative number would be guarded like a formula.
  actual: ({line: {actual, actualValue}}) =>
    typeof actualValue === 'number' && actualValue < 0 ? actualValue : actual,
  wanted: ({line: {wanted}, ...row}) =>
    wanted.op === 'eq' ? wanted.value : row.wanted,
  advice: ({isAdvice}) => isAdvice,
  judged: ({line}) => line.judged,
  atMs: ({line}) => line.atMs,
  note: ({line}) => line.note,
};

/** A row for each rule; a file that has none still gets one. */
const resultCsv = (result: CheckResult) => {
  const {specName, verdict} = result;
  const first = [nameOf(result), specName, verdict, summaryWords(result)];
  const rows = resultRows(result, PLAIN);
  const cells = Object.values(LINE_COLUMNS);
  return (rows.length > 0 ? rows : [undefined])
    .map(row => csvRow([...first, ...cells.map(cellOf => row && cellOf(row))]))
    .join('');
};

export const RESULT_WRITERS: Record<Format, Writer<CheckResult>> = {
  text: {
    start: '',
    item: (result, index) => (index > 0 ? '\n' : '') + resultText(result),
    end: '',
  },
  json: JSON_ARRAY,
  csv: {
    start: csvHeader([
      'file',
      'spec',
      'verdict',
      'summary',
      ...Object.keys(LINE_COLUMNS),
    ]),
    item: resultCsv,
    end: '',
  },
};
