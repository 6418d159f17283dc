import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, RADIUS, useColors} from '../../../styles/theme';

interface MeterProps {
  /** From 0 to 1. */
  share: number;
  color?: ColorName;
}

/** Decorative: the number beside it says the same. */
export const Meter = ({share, color = 'primary'}: MeterProps): ReactElement => {
  const colors = useColors();
  return (
    <View style={[styles.bar, {backgroundColor: colors.neutralTint}]}>
      <View
        style={[
          styles.bar,
          {width: `${100 * share}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {height: 5, borderRadius: RADIUS.control},
});
