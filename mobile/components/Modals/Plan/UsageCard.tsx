import type {User} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usageFigures, usedShare} from '../../../lib/Helpers/quota';
import {useFormats} from '../../../lib/Hooks/useLanguage';
import {RADIUS, SPACE, useColors} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';
import {Card} from '../../Controls/Card';

interface UsageCardProps {
  user: User;
}

export const UsageCard = ({user}: UsageCardProps): ReactElement => {
  const {t} = useTranslation('plan');
  const formats = useFormats();
  const colors = useColors();
  return (
    <Card>
      <AppText variant="row">{t('used', usageFigures(user))}</AppText>
      {user.repliesLimit !== null && (
        <View style={[styles.bar, {backgroundColor: colors.neutralTint}]}>
          <View
            style={[
              styles.bar,
              {
                width: `${100 * usedShare(user)}%`,
                backgroundColor: colors.primary,
              },
            ]}
          />
        </View>
      )}
      <AppText variant="small" color="muted">
        {t('resets', {
          tier: t(`tiers.${user.tier}`),
          date: formats.day(user.periodEnd),
        })}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  bar: {height: SPACE.sm, borderRadius: RADIUS.control},
});
