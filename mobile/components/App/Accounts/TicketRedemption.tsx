import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {errorCodeOf} from '../../../lib/Helpers/errors';
import {useChoices, useConnect} from '../../../lib/Hooks/useConnection';
import {useErrorText} from '../../../lib/Hooks/useErrorText';
import {useToast} from '../../../lib/Hooks/useToast';
import {Banner} from '../../Controls/Banner';
import {PagePicker} from '../../Modals/PagePicker/PagePicker';

interface TicketRedemptionProps {
  ticket: string;
  onDone: () => void;
}

/** Finishes a login: connects its one account, or asks which of several. */
export const TicketRedemption = ({
  ticket,
  onDone,
}: TicketRedemptionProps): ReactElement => {
  const {t} = useTranslation('accounts');
  const errorText = useErrorText();
  const toast = useToast();
  const {data: choices = [], error: readError} = useChoices(ticket);
  const connection = useConnect(ticket);

  const connect = (externalIds: string[]): void =>
    connection.mutate(externalIds, {
      onSuccess: accounts => {
        toast.show(t('justConnected', {count: accounts.length}));
        onDone();
      },
    });

  const onlyId = choices.length === 1 ? choices[0]?.externalId : undefined;
  const connectUnasked = useEffectEvent(connect);
  useEffect(() => {
    if (onlyId) {
      connectUnasked([onlyId]);
    }
  }, [onlyId]);

  const error = readError ?? connection.error;
  const failure = error && (
    <Banner
      tint="danger"
      title={t('notConnected')}
      text={
        errorCodeOf(error) === 'not_found'
          ? t('loginErrors.expired')
          : errorText(error)
      }
    />
  );

  return choices.length > 1 ? (
    <PagePicker
      pages={choices}
      busy={connection.isPending}
      failure={failure}
      onConnect={connect}
      onClose={onDone}
    />
  ) : (
    (failure ?? <Banner tint="info" icon="link" text={t('connecting')} />)
  );
};
