import type {ProFeature} from '../../services/proFeatures';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  pro?: ProFeature;
}

export interface ChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}
