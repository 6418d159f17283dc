import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, RADIUS, SPACE, useColors} from '../../styles/theme';

interface MeterProps {
  /** From 0 to 1. */
  share: number;
  color?: ColorName;
  height?: number;
}

/** Decorative: the number beside it says the same. */
export const Meter = ({
  share,
  color = 'primary',
  height = SPACE.xs,
}: MeterProps): ReactElement => {
  const colors = useColors();
  return (
    <View style={[styles.bar, {height, backgroundColor: colors.neutralTint}]}>
      <View
        style={[
          styles.bar,
          {height, width: `${100 * share}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {borderRadius: RADIUS.control},
});
