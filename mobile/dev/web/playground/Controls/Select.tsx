import type {ReactElement} from 'react';

interface SelectProps<Value> {
  label: string;
  value: Value;
  options: [value: Value, text: string][];
  onChange: (value: Value) => void;
}

export const Select = <Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectProps<Value>): ReactElement => (
  <select
    aria-label={label}
    value={value}
    onChange={event => onChange(event.target.value as Value)}>
    {options.map(([option, text]) => (
      <option key={option} value={option}>
        {text}
      </option>
    ))}
  </select>
);
