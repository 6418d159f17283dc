import {type ReactElement, useState} from 'react';
import {Chip} from '../../Controls/Chip';
import {MenuRow} from '../../Controls/MenuRow';
import {PickerCard} from '../../Controls/PickerCard';

export interface FilterOption<Value> {
  value: Value;
  label: string;
}

interface FilterChipProps<Value> {
  title: string;
  allLabel: string;
  options: FilterOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export const FilterChip = <Value extends string>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement => {
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <Chip
        label={chosen?.label ?? title}
        accessibilityLabel={`${title}: ${chosen?.label ?? allLabel}`}
        selected={chosen !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerCard title={title} onClose={() => setOpen(false)}>
          {[{value: undefined, label: allLabel}, ...options].map(option => (
            <MenuRow
              key={option.value ?? ''}
              role="radio"
              label={option.label}
              checked={option.value === value}
              onPress={() => {
                onChange(option.value);
                setOpen(false);
              }}
            />
          ))}
        </PickerCard>
      )}
    </>
  );
};
