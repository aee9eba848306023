import {RESULT_WRITERS} from '../delivery/resultWriters';
import {markOfResult, type Mark} from '../delivery/verdict';
import {REPORT_WRITERS} from '../report/reportWriters';
import {writeAll, type Format} from '../report/Writer';
import type {BatchRow} from './runBatch';

/** What most needs a look comes first. */
const URGENCY = [
  'fail',
  'error',
  'unchecked',
  'pass',
] as const satisfies Mark[];

/** A readable file has no mark until it is checked. */
export const markOfRow = ({report, result}: BatchRow) =>
  report.error ? 'error' : result && markOfResult(result);

export const countMarks = (rows: readonly BatchRow[]) =>
  Object.fromEntries(
    URGENCY.map(mark => [
      mark,
      rows.filter(row => markOfRow(row) === mark).length,
    ]),
  ) as Record<(typeof URGENCY)[number], number>;

/** Rows with the same mark keep their order, as do rows that were not checked. */
export const failuresFirst = (rows: readonly BatchRow[]) =>
  rows.some(row => row.result)
    ? URGENCY.flatMap(mark => rows.filter(row => markOfRow(row) === mark))
    : rows;

/** The same text that the command's `inspect` or `check` prints. */
export const exportOfRows = (rows: readonly BatchRow[]) => {
  const results = rows.flatMap(row => row.result ?? []);
  const reports = rows.map(row => row.report);
  const isCheck = results.length > 0;
  return {
    stem: isCheck ? 'Nitpick check' : 'Nitpick report',
    write: (format: Format) =>
      isCheck
        ? writeAll(RESULT_WRITERS[format], results)
        : writeAll(REPORT_WRITERS[format], reports),
  };
};
