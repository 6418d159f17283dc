import {type ConnectedAccount, displayHandle} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBacklog} from '../../lib/Hooks/useAccounts';
import {useFormats} from '../../lib/Hooks/useLanguage';
import {Banner} from './Banner';

interface BacklogBannerProps {
  account: ConnectedAccount;
}

export const BacklogBanner = ({
  account,
}: BacklogBannerProps): ReactElement | null => {
  const {t} = useTranslation('accounts');
  const formats = useFormats();
  const backlog = useBacklog(account.id);
  return backlog ? (
    <Banner
      tint="info"
      icon="send"
      title={t('backlog.title', {
        waiting: backlog.waiting,
        duration: formats.roughly(backlog.minutesLeft),
      })}
      text={t('backlog.text', {
        name: displayHandle(account.platform, account.name),
      })}
    />
  ) : null;
};
