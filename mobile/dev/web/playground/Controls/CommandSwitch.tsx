import type {Command} from '@replywren/contract/dev/commands';
import type {ReactElement} from 'react';
import {useCommand} from '../control';
import styles from './controls.module.css';

interface CommandSwitchProps {
  label: string;
  hint?: string;
  on: boolean;
  commandFor: (on: boolean) => Command;
}

/** It moves when the scene does, so it never shows a state that was refused. */
export const CommandSwitch = ({
  label,
  hint,
  on,
  commandFor,
}: CommandSwitchProps): ReactElement => {
  const {mutate} = useCommand();
  return (
    <button
      role="switch"
      aria-checked={on}
      className={styles.switch}
      onClick={() => mutate(commandFor(!on))}>
      <span>
        {label}
        {hint && <small>{hint}</small>}
      </span>
    </button>
  );
};
