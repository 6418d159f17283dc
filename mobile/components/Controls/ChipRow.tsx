import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {SPACE} from '../../styles/theme';

export const ChipRow = (props: Omit<ViewProps, 'style'>): ReactElement => (
  <View {...props} style={styles.row} />
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.xs,
  },
});
