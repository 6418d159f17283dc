import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {IconName} from '../../styles/icons';
import {type ColorName, useColors} from '../../styles/theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  busy?: boolean;
  disabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color = 'primary',
  busy = false,
  disabled = false,
}: IconButtonProps): ReactElement => {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={styles.button}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={20} color={color} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
