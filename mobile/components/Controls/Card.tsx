import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {RADIUS, SPACE, useColors} from '../../styles/theme';

interface CardProps extends ViewProps {
  /** For rows that bring their own padding and run edge to edge. */
  flush?: boolean;
}

export const Card = ({
  flush = false,
  style,
  ...props
}: CardProps): ReactElement => {
  const colors = useColors();
  return (
    <View
      {...props}
      style={[
        styles.card,
        {backgroundColor: colors.card, borderColor: colors.rule},
        !flush && styles.padded,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  card: {borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden'},
  padded: {padding: SPACE.md, gap: SPACE.sm},
});
