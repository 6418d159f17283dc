import {type Tier, TIER_LIMITS} from '@replywren/contract';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE, useColors} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';
import {Card} from '../../Controls/Card';
import {Tag} from '../../Controls/Tag';

interface TierCardProps {
  tier: Tier;
  current: boolean;
  price?: string;
  children?: ReactNode;
}

export const TierCard = ({
  tier,
  current,
  price,
  children,
}: TierCardProps): ReactElement => {
  const {t} = useTranslation('plan');
  const colors = useColors();
  const limit = TIER_LIMITS[tier];
  return (
    <Card style={current && {borderColor: colors.primary}}>
      <View style={styles.heading}>
        <AppText role="heading" variant="row">
          {t(`tiers.${tier}`)}
        </AppText>
        {current && <Tag tint="info" label={t('current')} />}
        {price ? (
          <AppText bold style={styles.price}>
            {t('monthly', {price})}
          </AppText>
        ) : null}
      </View>
      <AppText color="textSecondary">
        {limit === null ? t('noLimit') : t('limit', {limit})}
      </AppText>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  price: {marginLeft: 'auto'},
});
