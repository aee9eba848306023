import type {FieldValue} from '../fields/Field';
import type {Report} from '../model/report';
import type {Words} from '../phrase';
import type {Condition} from './DeliverySpec';

export type LineStatus = 'pass' | 'fail' | 'na';

export interface CheckLine {
  field: string;
  status: LineStatus;
  /** The value as the report has it, without its unit; empty when absent. */
  actual: string;
  actualValue?: FieldValue;
  wanted: Condition;
  /** Says which tracks were judged, when the file has several. */
  judged?: Words;
  /** Why there is no value, or how far to trust it. */
  note?: Words;
  /** The moment in the file that the value comes from. */
  atMs?: number;
}

export interface CheckResult {
  specId: string;
  specName: string;
  itemId: string;
  item: Report['item'];
  ranAt: string;
  /** A file that can't be read fails, with `error`, `cause` and no lines. */
  verdict: 'pass' | 'fail';
  /** Every rule was n/a, so the pass says nothing about the file. */
  nothingChecked?: boolean;
  error?: Words;
  cause?: Words;
  /** The requirements, from which the verdict follows. */
  lines: CheckLine[];
  /** The recommendations. */
  advice: CheckLine[];
}
