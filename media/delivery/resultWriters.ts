import {PLAIN} from '../fields/notation';
import {printable} from '../printable';
import type {CheckResult} from './CheckResult';
import {markOfResult, markWord, resultRows, summaryWords} from './verdict';

export const resultText = (result: CheckResult) =>
  [
    `${markWord(markOfResult(result))}: ${result.item.displayName}`,
    String(summaryWords(result)),
    ...resultRows(result, PLAIN).map(
      ({mark, label, actual = '-', wanted}) =>
        `${markWord(mark)} ${label}: ${actual} (${wanted})`,
    ),
  ]
    .map(printable)
    .join('\n');
