import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Switch} from 'react-native-paper';
import {OPACITY, SPACE, useColors} from '../../styles/theme';

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export const Toggle = ({
  label,
  value,
  onChange,
  disabled = false,
}: ToggleProps): ReactElement => {
  const colors = useColors();
  return (
    <Switch
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      hitSlop={SPACE.md}
      thumbColor={value ? colors.primary : colors.switchThumb}
      trackColor={{true: colors.chosenEdge, false: colors.edge}}
      style={disabled && styles.disabled}
    />
  );
};

const styles = StyleSheet.create({
  disabled: {opacity: OPACITY.disabled},
});
