import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, useColors} from '../../styles/theme';
import {Icon} from './Icon';

interface TickBoxProps {
  checked: boolean;
}

/** Only the mark: its row or tile is the `checkbox` that takes the press. */
export const TickBox = ({checked}: TickBoxProps): ReactElement => {
  const colors = useColors();
  const fill = checked
    ? {backgroundColor: colors.primary, borderColor: colors.primary}
    : {backgroundColor: colors.card, borderColor: colors.edge};
  return (
    <View style={[styles.box, fill]}>
      {checked && <Icon name="check" size={14} color="onPrimary" />}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
});
