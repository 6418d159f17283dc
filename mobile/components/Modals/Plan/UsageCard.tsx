import type {User} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usageFigures, usedShare} from '../../../lib/Helpers/quota';
import {useFormats} from '../../../lib/Hooks/useLanguage';
import {SPACE} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';
import {Card} from '../../Controls/Card';
import {Meter} from '../../Controls/Meter';

interface UsageCardProps {
  user: User;
}

export const UsageCard = ({user}: UsageCardProps): ReactElement => {
  const {t} = useTranslation('plan');
  const formats = useFormats();
  return (
    <Card>
      <AppText variant="row">{t('used', usageFigures(user))}</AppText>
      {user.repliesLimit !== null && (
        <Meter share={usedShare(user)} height={SPACE.sm} />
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
