import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOnline} from '../../lib/Hooks/useOnline';
import {SPACE, useColors} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

export const OfflineBanner = (): ReactElement | null => {
  const {t} = useTranslation();
  const colors = useColors();
  return useOnline() ? null : (
    <View
      role="alert"
      style={[styles.banner, {backgroundColor: colors.neutralTint}]}>
      <Icon name="offline" size={16} color="text" />
      <AppText variant="small" bold>
        {t('offline.title')}
      </AppText>
      <AppText variant="small" style={styles.text}>
        {t('offline.text')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  text: {flexShrink: 1},
});
