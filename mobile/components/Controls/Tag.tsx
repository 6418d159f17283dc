import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE, type Tint, useColors} from '../../styles/theme';
import {AppText} from './AppText';

interface TagProps {
  label: string;
  tint: Tint;
}

/** A tinted label that cannot be pressed, such as a status. */
export const Tag = ({label, tint}: TagProps): ReactElement => (
  <View style={[styles.tag, {backgroundColor: useColors()[`${tint}Tint`]}]}>
    <AppText variant="caption" bold>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
  },
});
