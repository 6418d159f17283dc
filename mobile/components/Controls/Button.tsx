import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import type {IconName} from '../../styles/icons';
import {RADIUS, SPACE, useColors} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: 'filled' | 'outlined' | 'text';
  icon?: IconName;
  iconSize?: number;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, it wraps a long label in place of cutting it. */
export const Button = ({
  label,
  onPress,
  kind = 'filled',
  icon,
  iconSize = 16,
  danger = false,
  busy = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement => {
  const colors = useColors();
  const accent = danger ? 'danger' : 'primary';
  const ink = kind === 'filled' ? 'onPrimary' : accent;
  const look = {
    filled: {backgroundColor: colors[accent]},
    outlined: [styles.outlined, {borderColor: colors[accent]}],
    text: styles.text,
  };
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, look[kind], style]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={iconSize} color={ink} />
      )}
      <AppText bold color={ink} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  outlined: {borderWidth: 1},
  text: {paddingHorizontal: SPACE.sm},
  label: {flexShrink: 1},
});
