import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip as PaperChip} from 'react-native-paper';
import type {IconName} from '../../styles/icons';
import {type ColorName, RADIUS, SPACE, useColors} from '../../styles/theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const TRAILING_ICON = 12;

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

const drawing = (name: IconName, color: ColorName) => (): ReactElement => (
  <Icon name={name} size={16} color={color} />
);

/**
 * Paper's chip inside one thumb-sized target. On its own it is too low, its
 * cross is smaller still, and it cannot tell a screen reader that it is checked.
 */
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
      <PaperChip
        mode="outlined"
        accessibilityRole="none"
        aria-hidden
        icon={icon && drawing(icon, ink)}
        style={[styles.chip, fill]}
        textStyle={[
          styles.label,
          {color: colors[ink]},
          icon && styles.afterIcon,
          trailingIcon && styles.beforeIcon,
        ]}>
        {label}
      </PaperChip>
      {trailingIcon && (
        <View style={styles.trailing}>
          <Icon name={trailingIcon} size={TRAILING_ICON} color={ink} />
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    flexShrink: 1,
    paddingVertical: 4,
  },
  chip: {borderRadius: RADIUS.card},
  label: {
    marginVertical: 7,
    marginLeft: SPACE.sm,
    marginRight: SPACE.sm,
    fontFamily: 'System',
    fontWeight: '600',
    letterSpacing: 0,
  },
  afterIcon: {marginLeft: SPACE.xs},
  beforeIcon: {marginRight: SPACE.xs + TRAILING_ICON + SPACE.sm},
  trailing: {position: 'absolute', right: SPACE.sm},
});
