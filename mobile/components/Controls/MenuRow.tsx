import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../styles/icons';
import {SPACE} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {TickBox} from './TickBox';
import {Touchable} from './Touchable';

interface MenuRowProps {
  label: string;
  /** Without it, the row only informs. */
  onPress?: () => void;
  hint?: string;
  icon?: IconName;
  /** In the icon's place, such as an avatar. */
  leading?: ReactNode;
  trailingIcon?: IconName;
  role?: 'button' | 'link' | 'radio' | 'checkbox';
  checked?: boolean;
  danger?: boolean;
  disabled?: boolean;
}

export const MenuRow = ({
  label,
  onPress,
  hint,
  icon,
  leading,
  trailingIcon,
  role = 'button',
  checked,
  danger = false,
  disabled = false,
}: MenuRowProps): ReactElement => {
  const content = (
    <>
      {icon ? (
        <Icon name={icon} size={20} color={danger ? 'danger' : 'primary'} />
      ) : (
        leading
      )}
      <View style={styles.texts}>
        <AppText color={danger ? 'danger' : 'text'} bold={checked}>
          {label}
        </AppText>
        {hint ? (
          <AppText variant="small" color="muted">
            {hint}
          </AppText>
        ) : null}
      </View>
      {role === 'checkbox' && <TickBox checked={checked ?? false} />}
      {role === 'radio' && checked && <Icon name="check" size={16} />}
      {trailingIcon && <Icon name={trailingIcon} size={14} color="muted" />}
    </>
  );
  return onPress ? (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 52,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  texts: {flex: 1},
});
