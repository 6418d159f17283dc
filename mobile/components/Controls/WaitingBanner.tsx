import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWaitingCounts} from '../../lib/Hooks/useWaitingList';
import {Banner} from './Banner';

interface WaitingBannerProps {
  /** For the screens where a fix is made: says nothing until it has helped. */
  onlyWhenAnswerable?: boolean;
}

export const WaitingBanner = ({
  onlyWhenAnswerable = false,
}: WaitingBannerProps): ReactElement | null => {
  const {t} = useTranslation('activity');
  const navigation = useNavigation();
  const {total, releasable} = useWaitingCounts();
  if ((onlyWhenAnswerable ? releasable : total) === 0) {
    return null;
  }
  return (
    <Banner
      tint="info"
      icon="clock"
      text={
        releasable > 0
          ? t('waiting.answerable', {count: releasable})
          : t('waiting.missed', {count: total})
      }
      action={{
        label: t('fixes.waitingList'),
        onPress: () => navigation.navigate('WaitingList'),
      }}
    />
  );
};
