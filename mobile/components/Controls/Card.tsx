import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, type ViewProps} from 'react-native';
import {Card as PaperCard} from 'react-native-paper';
import {RADIUS, SPACE, useColors} from '../../styles/theme';

interface CardProps extends ViewProps {
  /** For rows that bring their own padding and run edge to edge. */
  flush?: boolean;
}

/** Paper clones each child with props of its own, which a fragment refuses. */
const Contents = ({children}: ViewProps): ReactNode => children;

export const Card = ({
  flush = false,
  style,
  children,
  ...props
}: CardProps): ReactElement => {
  const colors = useColors();
  return (
    <PaperCard
      {...props}
      mode="contained"
      contentStyle={!flush && styles.padded}
      style={[
        styles.card,
        {backgroundColor: colors.card, borderColor: colors.rule},
        style,
      ]}>
      <Contents>{children}</Contents>
    </PaperCard>
  );
};

const styles = StyleSheet.create({
  card: {borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden'},
  padded: {padding: SPACE.md, gap: SPACE.sm},
});
