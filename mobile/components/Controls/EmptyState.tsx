import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../styles/icons';
import {SPACE, useColors} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  /** What to do next, usually a button. */
  children?: ReactNode;
}

export const EmptyState = ({
  icon,
  title,
  text,
  children,
}: EmptyStateProps): ReactElement => (
  <View style={styles.state}>
    <View style={[styles.disc, {backgroundColor: useColors().chosen}]}>
      <Icon name={icon} color="chosenText" />
    </View>
    <AppText variant="row" align="center">
      {title}
    </AppText>
    {text ? (
      <AppText color="muted" align="center" style={styles.text}>
        {text}
      </AppText>
    ) : null}
    {children}
  </View>
);

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 2 * SPACE.lg,
  },
  disc: {
    width: 60,
    height: 60,
    borderRadius: 30,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.xs,
  },
  text: {maxWidth: 320, marginBottom: SPACE.xs},
});
