import {nanoid} from '@reduxjs/toolkit';
import {array, object, string} from 'yup';
import type {Translate} from '../../helpers/useTranslate';
import {clashes} from '../../media/delivery/condition';
import type {Operator, SpecRule} from '../../media/delivery/DeliverySpec';
import {problems} from '../../media/delivery/messages';
import {readCondition} from '../../media/delivery/readCondition';
import {ruleField, ruleLabel} from '../../media/delivery/ruleField';
import {knownNames} from '../../media/delivery/typedName';
import {exactText} from '../../media/delivery/typedNumber';
import {reasonOf} from '../../media/failure';
import type {Field, FieldValue, Notation} from '../../media/fields/Field';
import {PLAIN} from '../../media/fields/notation';
import {valueText} from '../../media/fields/table';
import type {Words} from '../../media/phrase';
import {messages} from './messages';

/** A rule as it is being typed. Left empty, it is no rule. */
export interface RuleDraft {
  id: string;
  field: string;
  op: Operator;
  value: string;
  /** The upper end of a range. */
  max: string;
  advice: boolean;
}

export interface SpecForm {
  name: string;
  rules: RuleDraft[];
}

/** Every spec shows these, as every delivery sheet asks for some of them. */
const USUAL_RULES: Record<string, Operator | undefined> = {
  codec: 'in',
  width: 'eq',
  height: 'eq',
  frameRate: 'eq',
  bitrate: 'range',
  colorSpace: 'eq',
  hdrFormat: 'eq',
  channels: 'eq',
  sampleRate: 'eq',
  container: 'in',
};

const usualOperator = ({key, group, type}: Field): Operator => {
  const isLimit = group === 'measured' && type === 'number';
  const limit = key === 'loudnessLufs' ? 'range' : 'max';
  return USUAL_RULES[key] ?? (isLimit ? limit : 'eq');
};

export const emptyDraft = (key: string): RuleDraft => ({
  id: nanoid(),
  field: key,
  op: usualOperator(ruleField(key)),
  value: '',
  max: '',
  advice: false,
});

/** Text that reads back as the same value. */
const typedText = (field: Field, value: FieldValue, notation: Notation) => {
  if (typeof value === 'number') {
    return exactText(value, field.unit, notation);
  }
  const isKnown = knownNames(field).includes(String(value));
  const friendly = String(isKnown ? valueText(field, value, PLAIN) : value);
  return readCondition(field, 'eq', friendly).value === value &&
    !friendly.includes(',')
    ? friendly
    : String(value);
};

const draftOf = (rule: SpecRule, notation: Notation): RuleDraft => {
  const {field, op, advice = false} = rule;
  const texts = [rule.value]
    .flat()
    .map(value => typedText(ruleField(field), value, notation));
  const [value, max = ''] = op === 'range' ? texts : [texts.join(', ')];
  return {id: nanoid(), field, op, value, max, advice};
};

/** The rules keep their order, with the usual ones that they lack among them. */
export const draftsOf = (rules: SpecRule[], notation: Notation) => {
  const drafts = rules.map(rule => draftOf(rule, notation));
  let next = 0;
  for (const key of Object.keys(USUAL_RULES)) {
    if (!drafts.some(({field}) => field === key)) {
      drafts.splice(next, 0, emptyDraft(key));
    }
    next = drafts.findIndex(({field}) => field === key) + 1;
  }
  return drafts;
};

export const isEmpty = ({op, value, max}: RuleDraft) =>
  (op === 'range' ? value + max : value).trim() === '';

/** A range with one end left open is a minimum or a maximum. */
const conditionOf = ({field, op, value, max}: RuleDraft) => {
  const read = (operator: Operator, typed: unknown) =>
    readCondition(ruleField(field), operator, typed);
  if (op !== 'range') {
    return read(op, value);
  }
  if (value.trim() && max.trim()) {
    return read(op, [value, max]);
  }
  return value.trim() ? read('min', value) : read('max', max);
};

const readAlone = (draft: RuleDraft): {rule?: SpecRule; problem?: Words} => {
  const {field, advice} = draft;
  try {
    return isEmpty(draft)
      ? {}
      : {rule: {field, ...conditionOf(draft), ...(advice ? {advice} : {})}};
  } catch (error) {
    return {problem: reasonOf(error)};
  }
};

export const rulesOf = (drafts: RuleDraft[]) =>
  drafts.flatMap(draft => readAlone(draft).rule ?? []);

/** A draft's rule, or what is wrong with it among the form's others. */
export const readDraft = (
  draft: RuleDraft,
  drafts: RuleDraft[] = [],
): ReturnType<typeof readAlone> => {
  const read = readAlone(draft);
  const related = rulesOf(drafts.filter(({field}) => field === draft.field));
  return read.rule && clashes(read.rule, related)
    ? {problem: problems.minAboveMax()}
    : read;
};

/** Names the field, since that may have scrolled out of sight. */
const firstProblem = (drafts: RuleDraft[]) =>
  drafts
    .flatMap(draft => {
      const part = readDraft(draft, drafts).problem;
      const field = ruleLabel(ruleField(draft.field));
      return part ? messages.part({field, part}) : [];
    })
    .at(0);

export const specSchema = (t: Translate) =>
  object({
    name: string().trim().required(t(messages.noName())),
    // Formik hands an empty text to yup as undefined.
    rules: array(
      object({value: string().ensure(), max: string().ensure()}),
    ).test((drafts, {createError}) => {
      const problem = firstProblem(drafts as RuleDraft[]);
      return !problem || createError({message: () => t(problem)});
    }),
  });
