import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../styles/icons';
import {RADIUS, SPACE, type Tint, TYPE, useColors} from '../../styles/theme';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {Icon} from './Icon';

const TINT_ICONS: Record<Tint, IconName> = {
  success: 'check',
  danger: 'warning',
  warning: 'warning',
  info: 'info',
  neutral: 'info',
};

interface BannerProps {
  tint: Tint;
  text: string;
  title?: string;
  icon?: IconName;
  action?: ButtonProps;
}

export const Banner = ({
  tint,
  text,
  title,
  icon = TINT_ICONS[tint],
  action,
}: BannerProps): ReactElement => (
  <View
    role={tint === 'danger' ? 'alert' : undefined}
    style={[styles.banner, {backgroundColor: useColors()[`${tint}Tint`]}]}>
    <View style={styles.icon}>
      <Icon name={icon} size={16} color="text" />
    </View>
    <View style={styles.content}>
      <View style={styles.texts}>
        {title ? (
          <AppText variant="small" bold>
            {title}
          </AppText>
        ) : null}
        <AppText variant="small">{text}</AppText>
      </View>
      {action && <Button kind="text" {...action} style={styles.action} />}
    </View>
  </View>
);

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
  },
  icon: {height: TYPE.small.lineHeight, justifyContent: 'center'},
  // A short action sits beside the text, and a long one wraps under it.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
  },
  texts: {flexGrow: 1, flexShrink: 1, flexBasis: 200},
  action: {alignSelf: 'center', flexShrink: 1, margin: -SPACE.sm},
});
