import type {ReactElement} from 'react';
import {AppText} from './AppText';
import {Toggle, type ToggleProps} from './Toggle';

interface SwitchRowProps extends Omit<ToggleProps, 'children'> {
  hint?: string;
}

export const SwitchRow = ({hint, ...toggle}: SwitchRowProps): ReactElement => (
  <Toggle {...toggle}>
    <AppText bold color={toggle.disabled ? 'muted' : 'text'} aria-hidden>
      {toggle.label}
    </AppText>
    {hint ? (
      <AppText variant="small" color="muted">
        {hint}
      </AppText>
    ) : null}
  </Toggle>
);
