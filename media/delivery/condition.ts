import type {Field, FieldValue} from '../fields/Field';
import type {Condition, Operator, SpecRule} from './DeliverySpec';
import {isNameOf} from './typedName';

const FRAME_RATE_TOLERANCE = 0.01;
/** Aspects are quoted to two decimals: 16:9 is also 1.78. */
const ASPECT_TOLERANCE = 0.005;
/** 25.01 − 25 is a little more than 0.01 in binary. */
const ROUNDING = 1e-9;

const toleranceOf = ({unit, key}: Field) => {
  if (unit === 'framesPerSecond') {
    return FRAME_RATE_TOLERANCE;
  }
  return key.endsWith('Aspect') ? ASPECT_TOLERANCE : 0;
};

const OPERATORS_BY_TYPE: Record<Field['type'], Operator[]> = {
  number: ['eq', 'in', 'min', 'max', 'range'],
  text: ['eq', 'in'],
  boolean: ['eq'],
};

export const operatorsOf = (field: Field) => OPERATORS_BY_TYPE[field.type];

export const meets = (
  field: Field,
  actual: FieldValue,
  {op, value}: Condition,
) => {
  const slack = toleranceOf(field) + ROUNDING;
  const isWithin = (min: number, max: number) =>
    typeof actual === 'number' &&
    actual >= min - slack &&
    actual <= max + slack;
  const equals = (wanted: FieldValue) => {
    if (typeof wanted === 'number') {
      return isWithin(wanted, wanted);
    }
    return (
      wanted === actual ||
      (typeof wanted === 'string' && isNameOf(field, actual, wanted))
    );
  };
  switch (op) {
    case 'eq':
      return equals(value);
    case 'in':
      return value.some(equals);
    case 'min':
      return isWithin(value, Infinity);
    case 'max':
      return isWithin(-Infinity, value);
    case 'range':
      return isWithin(...value);
  }
};

const boundsOf = ({op, value}: Condition) =>
  op === 'range'
    ? value
    : [op === 'min' ? value : -Infinity, op === 'max' ? value : Infinity];

/** Whether a rule's minimum is above the maximum that another one sets. */
export const clashes = (rule: SpecRule, rules: SpecRule[]) =>
  rules.some(
    other =>
      other.field === rule.field && boundsOf(rule)[0] > boundsOf(other)[1],
  );
