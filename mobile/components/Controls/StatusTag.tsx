import type {EventStatus} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tint} from '../../styles/theme';
import {Tag} from './Tag';

export const STATUS_TINTS: Record<EventStatus, Tint> = {
  queued: 'info',
  waiting_follow: 'warning',
  sent: 'success',
  failed: 'danger',
  skipped: 'neutral',
};

interface StatusTagProps {
  status: EventStatus;
}

export const StatusTag = ({status}: StatusTagProps): ReactElement => {
  const {t} = useTranslation();
  return <Tag label={t(`statuses.${status}`)} tint={STATUS_TINTS[status]} />;
};
