import type {Field, FieldValue} from '../fields/Field';
import {momentOf} from '../fields/measuredFields';
import {PLAIN} from '../fields/notation';
import type {CheckLine, CheckResult} from './CheckResult';
import {meets} from './condition';
import type {Condition, SpecRule} from './DeliverySpec';
import {messages} from './messages';
import {readingsOf, type Delivery, type Reading} from './readings';
import {ruleField} from './ruleField';
import {namesakeOf} from './namesake';

const MUST_BE_WHOLE: SpecRule = {field: 'cutOff', op: 'eq', value: false};

const actualText = ({unit}: Field, value: FieldValue) => {
  if (typeof value !== 'number') {
    return String(value);
  }
  return unit === 'framesPerSecond'
    ? PLAIN.number(value, 3)
    : PLAIN.number(value, 0, 4);
};

const lineOf = (
  field: Field,
  wanted: Condition,
  {value, note, judged}: Reading,
): CheckLine =>
  value === undefined
    ? {
        field: field.key,
        status: 'na',
        actual: '',
        wanted,
        judged,
        note: note ?? messages.absent(),
      }
    : {
        field: field.key,
        status: meets(field, value, wanted) ? 'pass' : 'fail',
        actual: actualText(field, value),
        actualValue: value,
        wanted,
        judged,
        note,
      };

const judgeRule = (rule: SpecRule, delivery: Delivery): CheckLine => {
  const namesake = namesakeOf(rule, delivery.report);
  const field = namesake?.field ?? ruleField(rule.field);
  const wanted = {op: rule.op, value: rule.value} as Condition;
  const lines = readingsOf(field, delivery).map(reading =>
    lineOf(field, wanted, reading),
  );
  const worst =
    lines.find(({status}) => status === 'fail') ??
    lines.find(({status}) => status === 'na') ??
    lines[0];
  return {
    ...worst,
    field: rule.field,
    judged: worst.judged ?? namesake?.judged,
    atMs: momentOf(field.key, delivery.report.measured),
  };
};

/** That a track is there says nothing of it, if every rule on it was n/a. */
const checksNothing = (lines: CheckLine[]) => {
  const telling = lines.filter(
    ({field, status}) => status !== 'pass' || !field.endsWith('Tracks'),
  );
  return (telling.length > 0 ? telling : lines).every(
    ({status}) => status === 'na',
  );
};

export const judge = (
  rules: SpecRule[],
  delivery: Delivery,
): Pick<CheckResult, 'verdict' | 'nothingChecked' | 'lines' | 'advice'> => {
  const required = rules.filter(rule => !rule.advice);
  const lines = (
    delivery.report.info?.cutOff
      ? [MUST_BE_WHOLE, ...required.filter(({field}) => field !== 'cutOff')]
      : required
  ).map(rule => judgeRule(rule, delivery));
  const advice = rules
    .filter(rule => rule.advice)
    .map(rule => judgeRule(rule, delivery));
  return {
    verdict: lines.some(({status}) => status === 'fail') ? 'fail' : 'pass',
    nothingChecked: checksNothing([...lines, ...advice]) || undefined,
    lines,
    advice,
  };
};
