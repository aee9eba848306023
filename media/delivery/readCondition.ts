import {Failure} from '../failure';
import type {Field, FieldValue, Unit} from '../fields/Field';
import {PLAIN} from '../fields/notation';
import {valueText} from '../fields/table';
import {operatorsOf} from './condition';
import {listWords} from './conditionWords';
import type {Condition} from './DeliverySpec';
import {problems} from './messages';
import {choicesOf, isNameOf, knownNames} from './typedName';
import {parseNumber} from './typedNumber';

const EXAMPLES: Record<Unit | 'none', string> = {
  bitsPerSecond: '8 Mb/s',
  bytes: '300 MB',
  milliseconds: '90 s',
  hertz: '48 kHz',
  framesPerSecond: '29.97',
  pixels: '1920',
  bits: '10',
  degrees: '90',
  nits: '1000',
  percent: '1%',
  lufs: '-23 LUFS',
  lu: '18 LU',
  dbtp: '-1 dBTP',
  none: '2',
};

export const exampleOf = (field: Field) => {
  const [name = ''] = knownNames(field);
  if (field.type !== 'number') {
    return name && valueText(field, name, PLAIN);
  }
  return field.key.endsWith('Aspect') ? '16:9' : EXAMPLES[field.unit ?? 'none'];
};

/** Delivery sheets name the two together: ProRes 422 HQ, AAC-LC, H.264 High. */
const CODEC_WITH_PROFILE =
  /prores\s*(4|hq|lt|proxy)|aac.?lc|he.?aac|\s(high|main|baseline)/i;

/** Below these, a bare number may well be meant in a larger unit. */
const NEEDS_UNIT_BELOW: Partial<Record<Unit, number>> = {
  bitsPerSecond: 10000,
  bytes: 10000,
  milliseconds: Infinity,
};

const textOf = (typed: unknown) =>
  typeof typed === 'string' ? typed.trim() : JSON.stringify(typed);

const readTypedNumber = (field: Field, typed: string) => {
  const {unit} = field;
  const parsed = parseNumber(typed, unit);
  const example = exampleOf(field);
  if (!parsed) {
    throw new Failure(problems.notANumber({typed, example}));
  }
  const {value, hasUnit} = parsed;
  if (!hasUnit && unit && value > 0 && value < (NEEDS_UNIT_BELOW[unit] ?? 0)) {
    throw new Failure(problems.noUnit({typed, example}));
  }
  const isKilohertz = unit === 'hertz' && !hasUnit && value < 1000;
  return isKilohertz ? Math.round(value * 1000) : value;
};

const readNumber = (field: Field, typed: unknown) => {
  if (!textOf(typed ?? '')) {
    throw new Failure(problems.noValue());
  }
  const value =
    typeof typed === 'number' && Number.isFinite(typed)
      ? typed
      : readTypedNumber(field, textOf(typed));
  if (field.unit === 'lufs' && value > 0) {
    throw new Failure(problems.positiveLoudness({example: exampleOf(field)}));
  }
  if (value < 0 && field.unit && !/lufs|dbtp|degrees/.test(field.unit)) {
    throw new Failure(problems.negative());
  }
  return value;
};

const readValue = (field: Field, typed: unknown): FieldValue => {
  if (typed !== null && typeof typed === 'object') {
    throw new Failure(problems.notOneValue());
  }
  if (field.type === 'number') {
    return readNumber(field, typed);
  }
  const text = textOf(typed ?? '');
  if (!text) {
    throw new Failure(problems.noValue());
  }
  if (/codec$/i.test(field.key) && CODEC_WITH_PROFILE.test(text)) {
    throw new Failure(problems.hasProfile({typed: text}));
  }
  const choices = choicesOf(field);
  const meant = (choices ?? knownNames(field)).filter(value =>
    isNameOf(field, value, text),
  );
  if (choices && meant.length === 0) {
    const names = choices.map(value => valueText(field, value, PLAIN));
    throw new Failure(
      problems.notAChoice({typed: text, choices: listWords(names)}),
    );
  }
  // BT.601 stands for two of the report's names, so it stays as typed.
  return meant.length === 1 ? meant[0] : text;
};

const LIST_MARK = /[,;]\s+|\s+or\s+|\|/i;
/** A comma that is part of the one number: `29,97`, `48,000`, `44,1 kHz`. */
const ONE_NUMBER = /^\d+,(9[4-8]\d*|88|0\d*|[14]|100)$|^\d+,\d+\s*[^\d,]+$/;

const splitList = (field: Field, typed: string) => {
  const text = typed.trim().replace(/[,;]$/, '');
  const keepsCommas =
    field.type === 'number' &&
    (LIST_MARK.test(text) ||
      text.includes(';') ||
      (field.unit !== undefined && ONE_NUMBER.test(text)));
  return text
    .split(LIST_MARK)
    .flatMap(part => part.split(keepsCommas ? ';' : ','));
};

/**
 * The one judge of a rule's operator and value, for the editor, spec files and
 * stored specs. It throws a `Failure` that says what is wrong.
 */
export const readCondition = (
  field: Field,
  operator: unknown,
  typed: unknown,
): Condition => {
  const op = operatorsOf(field).find(known => known === operator);
  switch (op) {
    case undefined:
      throw new Failure(
        problems.unknownOperator({choices: listWords(operatorsOf(field))}),
      );
    case 'eq':
      return {op, value: readValue(field, typed)};
    case 'in': {
      const items =
        typeof typed === 'string' ? splitList(field, typed) : [typed].flat();
      if (items.length === 0) {
        throw new Failure(problems.noValue());
      }
      return {op, value: [...new Set(items.map(i => readValue(field, i)))]};
    }
    case 'range': {
      if (!Array.isArray(typed) || typed.length !== 2) {
        throw new Failure(problems.notAPair());
      }
      const [min, max] = typed.map(bound => readNumber(field, bound));
      if (min > max) {
        throw new Failure(problems.minAboveMax());
      }
      return {op, value: [min, max]};
    }
    default:
      return {op, value: readNumber(field, typed)};
  }
};
