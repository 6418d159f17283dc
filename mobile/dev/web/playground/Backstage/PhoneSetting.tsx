import type {ReactElement} from 'react';
import type {Stored} from '../../phoneState';
import {Row} from '../Controls/Row';
import {Select} from '../Controls/Select';
import {useStored} from '../useStored';

interface PhoneSettingProps<Value> {
  label: string;
  hint: string;
  setting: Stored<Value>;
  options: [value: Value, text: string][];
  onChanged?: () => void;
}

export const PhoneSetting = <Value extends string>({
  label,
  hint,
  setting,
  options,
  onChanged,
}: PhoneSettingProps<Value>): ReactElement => {
  const value = useStored(setting);

  const change = (chosen: Value): void => {
    setting.set(chosen);
    onChanged?.();
  };

  return (
    <Row label={label} hint={hint}>
      <Select label={label} value={value} options={options} onChange={change} />
    </Row>
  );
};
