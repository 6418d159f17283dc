import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SPACE} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';
import {ChipRow} from '../../Controls/ChipRow';

interface ShortcutsProps {
  label: string;
  children: ReactNode;
}

/** Chips under a text box that write into it. */
export const Shortcuts = ({label, children}: ShortcutsProps): ReactElement => (
  <ChipRow>
    <AppText variant="small" color="muted" aria-hidden style={styles.label}>
      {label}
    </AppText>
    {children}
  </ChipRow>
);

const styles = StyleSheet.create({
  label: {marginRight: SPACE.xs},
});
