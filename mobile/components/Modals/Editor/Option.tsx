import type {ReactElement, ReactNode} from 'react';
import type {FieldPathByValue} from 'react-hook-form';
import {Divider} from 'react-native-paper';
import type {Draft} from '../../../lib/Helpers/draft';
import {SwitchRow} from '../../Controls/SwitchRow';
import {useEditing} from './editing';

interface OptionProps {
  name: FieldPathByValue<Draft, boolean>;
  label: string;
  hint?: string;
  unavailable?: boolean;
  onTurnOn?: () => void;
  /** The fields that show while it is on. */
  children?: ReactNode;
}

export const Option = ({
  name,
  label,
  hint,
  unavailable = false,
  onTurnOn,
  children,
}: OptionProps): ReactElement => {
  const {draft, editable, change} = useEditing();
  return (
    <>
      <Divider bold />
      <SwitchRow
        label={label}
        hint={hint}
        value={draft[name]}
        disabled={unavailable || !editable}
        onChange={on => {
          change({[name]: on});
          if (on) {
            onTurnOn?.();
          }
        }}
      />
      {draft[name] && children}
    </>
  );
};
