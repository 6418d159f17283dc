import type {ReactElement, ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {OPACITY, SPACE, TOUCH_TARGET, useColors} from '../../styles/theme';

export interface ToggleProps {
  /** What a screen reader says. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  switchFirst?: boolean;
  /** The words beside the switch. */
  children: ReactNode;
}

export const Toggle = ({
  label,
  value,
  onChange,
  disabled = false,
  switchFirst = false,
  children,
}: ToggleProps): ReactElement => {
  const colors = useColors();
  return (
    <View style={[styles.row, switchFirst && styles.reversed]}>
      {/* A switch is smaller than a thumb, so the whole row takes the press. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.words}>{children}</View>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        thumbColor={value ? colors.primary : colors.switchThumb}
        trackColor={{true: colors.chosenEdge, false: colors.edge}}
        style={disabled && styles.disabled}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    minHeight: TOUCH_TARGET,
  },
  reversed: {flexDirection: 'row-reverse'},
  words: {flexShrink: 1, pointerEvents: 'none'},
  disabled: {opacity: OPACITY.disabled},
});
