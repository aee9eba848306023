import type {FieldValue} from '../fields/Field';
import type {Words} from '../phrase';

/** Numbers are in the report's units: bits a second, milliseconds, hertz. */
export type Condition =
  | {op: 'eq'; value: FieldValue}
  | {op: 'in'; value: FieldValue[]}
  | {op: 'min' | 'max'; value: number}
  | {op: 'range'; value: [number, number]};

export type Operator = Condition['op'];

export type SpecRule = Condition & {
  /** A key of the field table. */
  field: string;
  /** A recommendation: missing it never fails the verdict. */
  advice?: boolean;
};

/** What a check needs: a saved spec, a preset or a spec file. */
export interface Spec {
  id: string;
  name: string;
  rules: SpecRule[];
  /** Where the figures come from. */
  source?: Words;
  /** What the receiver also asks for, and no rule here can check. */
  notChecked?: Words;
}

export interface DeliverySpec extends Spec {
  createdAt: string;
  updatedAt: string;
}
