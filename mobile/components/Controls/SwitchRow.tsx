import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE, TOUCH_TARGET} from '../../styles/theme';
import {AppText} from './AppText';
import {Toggle, type ToggleProps} from './Toggle';

interface SwitchRowProps extends ToggleProps {
  hint?: string;
}

export const SwitchRow = ({hint, ...toggle}: SwitchRowProps): ReactElement => (
  <View style={styles.row}>
    <View style={styles.texts}>
      <AppText bold color={toggle.disabled ? 'muted' : 'text'} aria-hidden>
        {toggle.label}
      </AppText>
      {hint ? (
        <AppText variant="small" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
    <Toggle {...toggle} />
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TOUCH_TARGET,
  },
  texts: {flex: 1},
});
