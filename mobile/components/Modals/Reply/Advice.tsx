import {useNavigation} from '@react-navigation/native';
import type {FailureCode, ReplyEvent} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAutomations} from '../../../lib/Hooks/useAutomations';
import {useOpenAccounts} from '../../../lib/Hooks/useOpenAccounts';
import {Banner} from '../../Controls/Banner';
import type {ButtonProps} from '../../Controls/Button';
import {STATUS_TINTS} from '../../Controls/StatusTag';

type Place = 'plan' | 'accounts' | 'editor' | 'waitingList';

/** Where in the app a failure is put right, for those that can be. */
const PLACES: Partial<Record<FailureCode, Place>> = {
  limit_reached: 'plan',
  no_details: 'editor',
  reconnect: 'accounts',
  button_refused: 'accounts',
  messages_off: 'waitingList',
  other_app: 'waitingList',
  busy: 'waitingList',
};

const useFix = ({
  failureCode,
  automationId,
}: ReplyEvent): ButtonProps | undefined => {
  const {t} = useTranslation('activity');
  const {navigate} = useNavigation();
  const openAccounts = useOpenAccounts();
  const editable = useAutomations().data?.some(({id}) => id === automationId);
  const place = failureCode && PLACES[failureCode];
  if (!place || (place === 'editor' && !editable)) {
    return undefined;
  }
  const open = {
    plan: () => navigate('Plan', undefined, {pop: true}),
    waitingList: () => navigate('WaitingList', undefined, {pop: true}),
    editor: () => navigate('Editor', {automationId}),
    accounts: openAccounts,
  };
  return {label: t(`fixes.${place}`), onPress: open[place]};
};

interface AdviceProps {
  event: ReplyEvent;
}

/** Why the message has not gone out, and what the seller can do about it. */
export const Advice = ({event}: AdviceProps): ReactElement | null => {
  const {status, failureCode} = event;
  const {t} = useTranslation(['activity', 'common']);
  const fix = useFix(event);
  const tint = STATUS_TINTS[status];
  if (status === 'queued' || status === 'waiting_follow') {
    return <Banner tint={tint} icon="clock" text={t(`advice.${status}`)} />;
  }
  return (
    failureCode && (
      <Banner
        tint={tint}
        title={t(`common:failures.${failureCode}`)}
        text={t(`advice.${failureCode}`)}
        action={fix}
      />
    )
  );
};
