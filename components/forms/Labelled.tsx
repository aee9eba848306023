import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../icons/Icon';
import {Text} from '../Text';

export interface LabelledProps {
  /** Absent where a heading right above the control names it. */
  label?: string;
  hint?: string;
  error?: string;
}

export const Remark = ({hint, error}: Omit<LabelledProps, 'label'>) =>
  error ? (
    <View style={look.error}>
      <Icon name="exclamation-circle" size={16} color="fail" />
      <Text role="alert" variant="small" color="fail" style={look.errorText}>
        {error}
      </Text>
    </View>
  ) : (
    hint !== undefined && (
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    )
  );

/** Puts a label above a control, and its hint or error below. */
export const Labelled = ({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<LabelledProps>) => (
  <View style={look.field}>
    {label !== undefined && (
      <Text variant="small" color="muted">
        {label}
      </Text>
    )}
    {children}
    <Remark hint={hint} error={error} />
  </View>
);

const look = StyleSheet.create({
  field: {gap: 4},
  error: {flexDirection: 'row', gap: 4},
  errorText: {flex: 1},
});
