interface Props<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  onChange(value: Value): void;
}

export const Choice = <Value extends string | number>({
  label,
  values,
  value,
  onChange,
}: Props<Value>) => (
  <label>
    {label}
    <select
      value={value}
      onChange={({target}) => onChange(values[target.selectedIndex])}>
      {values.map(option => (
        <option key={option}>{option}</option>
      ))}
    </select>
  </label>
);
