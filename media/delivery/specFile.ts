import {withOpenFile, type OpenFile} from '../core/Core';
import {Failure, reasonOf} from '../failure';
import {fieldByKey, FIELDS} from '../fields/table';
import type {Words} from '../phrase';
import {clashes} from './condition';
import {listWords} from './conditionWords';
import type {Spec, SpecRule} from './DeliverySpec';
import {problems} from './messages';
import {readCondition} from './readCondition';
import {isAudioCodec} from './namesake';

export const MAX_RULES = 200;
const MAX_FILE_BYTES = 1e6;

type Fields = Record<string, unknown>;

const isObject = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const textIn = (value: unknown) =>
  (typeof value === 'string' && value.trim()) || undefined;

/** A report says `codec` of sound too, and no video could meet such a rule. */
const namesAudioCodecs = ({field, value}: SpecRule) =>
  field === 'codec' && [value].flat().every(isAudioCodec);

const unknownFieldWords = (typed: string) => {
  const plain = (key: string) =>
    key
      .toLowerCase()
      .replace(/[^a-z]/g, '')
      .replace(/^(video|audio|subtitle)|(ms|lufs|dbtp|bytes)$/g, '')
      .replace('colour', 'color');
  const near = FIELDS.map(({key}) => key).filter(
    key => plain(key) === plain(typed),
  );
  return near.length > 0
    ? problems.nearField({choices: listWords(near)})
    : problems.unknownField();
};

const ruleFailure = (index: number, field: string, problem: Words) =>
  new Failure(problems.inRule({number: index + 1, field, problem}));

const readRule = (stated: unknown, index: number): SpecRule => {
  if (!isObject(stated) || typeof stated.field !== 'string') {
    throw new Failure(problems.notARule({number: index + 1}));
  }
  try {
    const field = fieldByKey(stated.field);
    if (!field) {
      throw new Failure(unknownFieldWords(stated.field));
    }
    if (typeof (stated.advice ?? false) !== 'boolean') {
      throw new Failure(problems.adviceNotBoolean());
    }
    const rule = {
      field: field.key,
      ...readCondition(field, stated.op, stated.value),
      ...(stated.advice ? {advice: true} : {}),
    };
    return namesAudioCodecs(rule)
      ? readRule({...stated, field: 'audioCodec'}, index)
      : rule;
  } catch (error) {
    throw ruleFailure(index, stated.field, reasonOf(error));
  }
};

/** Checks a spec from outside. It throws a `Failure` that names the field. */
export const readSpec = (stated: unknown): Spec => {
  if (!isObject(stated)) {
    throw new Failure(problems.notJson());
  }
  const name = textIn(stated.name);
  if (!name) {
    throw new Failure(problems.noName());
  }
  if (!Array.isArray(stated.rules)) {
    throw new Failure(problems.noRules());
  }
  if (stated.rules.length > MAX_RULES) {
    throw new Failure(problems.tooManyRules({limit: MAX_RULES}));
  }
  const rules = stated.rules.map(readRule);
  const clash = rules.findIndex(rule => clashes(rule, rules));
  if (clash >= 0) {
    throw ruleFailure(clash, rules[clash].field, problems.minAboveMax());
  }
  return {
    id: textIn(stated.id) ?? name,
    name,
    source: textIn(stated.source),
    notChecked: textIn(stated.notChecked),
    rules,
  };
};

const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Failure(
      text.startsWith('{')
        ? problems.brokenJson({detail: reasonOf(error)})
        : problems.notJson(),
    );
  }
};

/** `trim` also takes off a byte order mark. */
export const parseSpec = (json: string) => readSpec(parseJson(json.trim()));

export const readSpecFile = (opening: Promise<OpenFile>) =>
  withOpenFile(opening, async file => {
    const {readWholeText} = await import('../documents/encoding');
    return parseSpec((await readWholeText(file, MAX_FILE_BYTES)).text);
  });

/** One rule a line, so that the file is easy to edit and to compare. */
export const specJson = ({name, source, notChecked, rules}: Spec) => {
  const head = JSON.stringify({name, source, notChecked}, null, 2).slice(0, -2);
  const lines = rules.map(rule => `\n    ${JSON.stringify(rule)}`).join(',');
  return `${head},\n  "rules": [${lines}\n  ]\n}\n`;
};
