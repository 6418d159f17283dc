import {type ConnectedAccount, displayHandle} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisconnect} from '../../../lib/Hooks/useAccounts';
import {ConfirmDialog} from '../../Controls/ConfirmDialog';

interface DisconnectDialogProps {
  account: ConnectedAccount;
  onClose: () => void;
}

export const DisconnectDialog = ({
  account,
  onClose,
}: DisconnectDialogProps): ReactElement => {
  const {t} = useTranslation('accounts');
  const disconnect = useDisconnect();
  return (
    <ConfirmDialog
      title={t('disconnect.title', {
        name: displayHandle(account.platform, account.name),
      })}
      text={t('disconnect.text')}
      error={disconnect.error}
      onCancel={onClose}
      confirm={{
        label: t('disconnect.action'),
        danger: true,
        busy: disconnect.isPending,
        onPress: () => disconnect.mutate(account.id, {onSuccess: onClose}),
      }}
    />
  );
};
