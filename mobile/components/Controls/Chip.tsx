import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../styles/icons';
import {RADIUS, SPACE, useColors} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** `radio` for one choice of several; wrap those in a `radiogroup`. */
  role?: 'button' | 'radio';
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** Paper's chip is 32 high with a smaller cross; all of this one is a target. */
export const Chip = ({
  label,
  onPress,
  selected = false,
  role = 'button',
  icon,
  trailingIcon,
  disabled = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement => {
  const colors = useColors();
  const ink = selected ? 'chosenText' : 'textSecondary';
  const fill = selected
    ? {backgroundColor: colors.chosen, borderColor: colors.chosenEdge}
    : {backgroundColor: colors.card, borderColor: colors.rule};
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'radio' ? selected : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, fill]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <AppText
          variant="small"
          bold
          color={ink}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={12} color={ink} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {justifyContent: 'center', maxWidth: '100%', flexShrink: 1},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: 36,
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  label: {flexShrink: 1},
});
