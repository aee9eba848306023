import type {BatchRow} from '../../media/batch/runBatch';
import {resultRows, summaryWords} from '../../media/delivery/verdict';
import {badgesOf} from '../../media/fields/badges';
import type {Notation} from '../../media/fields/Field';
import {amountText, shortClockText} from '../../media/fields/units';
import type {Report} from '../../media/model/report';
import type {Words} from '../../media/phrase';
import {SHORT_LISTS} from '../../media/report/listSections';
import {documentFactsOf} from '../document-detail/documentFacts';
import {messages} from './messages';

export const cellsOf = (report: Report, notation: Notation) => {
  const {item, info, image} = report;
  return {
    facts: [
      ...badgesOf(report, notation).map(badge => badge.text),
      ...(image ? [image.format, `${image.width} × ${image.height}`] : []),
      ...documentFactsOf(report, notation),
    ],
    duration: info?.durationMs ? shortClockText(info.durationMs) : undefined,
    size:
      item.sizeBytes === undefined
        ? undefined
        : amountText(item.sizeBytes, 'bytes', notation),
  };
};

/** Why a file is unreadable or fails, or else what it warns of. */
export const findingsOf = (
  {report, result}: BatchRow,
  notation: Notation,
): Words[] => {
  if (report.cause) {
    return [report.cause];
  }
  if (!result) {
    return SHORT_LISTS.warnings(report).map(warning => warning.text);
  }
  const failures = resultRows(result, notation)
    .filter(({mark}) => mark === 'fail')
    .map(({label, actual = '–', wanted}) =>
      messages.missed({label, actual, wanted}),
    );
  return [...failures, summaryWords(result)];
};
