import type {ReactElement, Ref} from 'react';
import {ScrollView, type ScrollViewProps, StyleSheet} from 'react-native';
import {SPACE} from '../../styles/theme';

interface ColumnProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling content, kept to a readable width on a tablet. */
export const Column = ({
  contentContainerStyle,
  ...props
}: ColumnProps): ReactElement => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    {...props}
    contentContainerStyle={[columnStyles.content, contentContainerStyle]}
  />
);

export const columnStyles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 640,
    gap: SPACE.md,
    padding: SPACE.md,
  },
});
