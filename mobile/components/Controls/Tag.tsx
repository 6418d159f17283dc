import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS, SPACE, type Tint, useColors} from '../../styles/theme';
import {AppText} from './AppText';

interface TagProps {
  label: string;
  tint: Tint;
}

/** A tinted label that cannot be pressed, such as a status. */
export const Tag = ({label, tint}: TagProps): ReactElement => (
  <AppText
    variant="caption"
    bold
    style={[styles.tag, {backgroundColor: useColors()[`${tint}Tint`]}]}>
    {label}
  </AppText>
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
