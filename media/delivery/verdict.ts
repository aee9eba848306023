import type {Notation} from '../fields/Field';
import type {CheckLine, CheckResult, LineStatus} from './CheckResult';
import {actualWords, joinWords, wantedWords} from './conditionWords';
import {messages} from './messages';
import {ruleField, ruleLabel} from './ruleField';

/** What is shown for a line or a whole result. Each names its word. */
export type Mark = LineStatus | 'advice' | 'unchecked' | 'error';

export const markWord = (mark: Mark) => messages[mark]();

export const markOfResult = (result: CheckResult): Mark => {
  if (result.error) {
    return 'error';
  }
  return result.nothingChecked ? 'unchecked' : result.verdict;
};

/** 1 failed, 6 passed, 2 n/a, 1 recommendation missed */
export const summaryWords = (result: CheckResult) => {
  const {lines, advice, error, cause = '', nothingChecked} = result;
  if (error) {
    return messages.because({error, cause});
  }
  const count = (among: CheckLine[], status: LineStatus) =>
    among.filter(line => line.status === status).length;
  const missed = count(advice, 'fail');
  const counts = [
    [messages.failedCount, count(lines, 'fail')],
    [messages.passedCount, count([...lines, ...advice], 'pass')],
    [messages.naCount, count([...lines, ...advice], 'na')],
    [missed === 1 ? messages.missedOne : messages.missedCount, missed],
  ] as const;
  return joinWords([
    ...(nothingChecked ? [messages.nothingChecked()] : []),
    ...counts.flatMap(([words, n]) => (n > 0 ? words({count: n}) : [])),
  ]);
};

const rowOf = (line: CheckLine, isAdvice: boolean, notation: Notation) => {
  const field = ruleField(line.field);
  const {actualValue, wanted, status} = line;
  const mark: Mark = isAdvice && status === 'fail' ? 'advice' : status;
  return {
    line,
    isAdvice,
    mark,
    label: ruleLabel(field),
    wanted: wantedWords(field, wanted, notation),
    actual:
      actualValue === undefined
        ? undefined
        : actualWords(field, actualValue, wanted, notation),
  };
};

export type ResultRow = ReturnType<typeof rowOf>;

/** A result's requirements and then its recommendations, ready to show. */
export const resultRows = (
  {lines, advice}: CheckResult,
  notation: Notation,
) => [
  ...lines.map(line => rowOf(line, false, notation)),
  ...advice.map(line => rowOf(line, true, notation)),
];
