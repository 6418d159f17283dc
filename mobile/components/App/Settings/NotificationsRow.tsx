import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePushPermission} from '../../../lib/Hooks/usePushPermission';
import {useServices} from '../../../lib/Hooks/useServices';
import {useToast} from '../../../lib/Hooks/useToast';
import {MenuRow} from '../../Controls/MenuRow';

export const NotificationsRow = (): ReactElement => {
  const {t} = useTranslation('settings');
  const {links, push} = useServices();
  const toast = useToast();
  const {permission = 'undecided', ask} = usePushPermission();

  if (!push) {
    return (
      <MenuRow
        icon="bell"
        label={t('notifications.off')}
        hint={t('notifications.byEmail')}
      />
    );
  }

  const change = async (): Promise<void> => {
    // Android says "denied" before it has ever asked, so asking comes first.
    // When that changes nothing, only the system's settings can.
    if ((await ask()) === permission) {
      await links.openSettings();
    }
  };

  return (
    <MenuRow
      icon="bell"
      label={t(
        permission === 'granted' ? 'notifications.on' : 'notifications.off',
      )}
      hint={t(`notifications.${permission}`)}
      trailingIcon={permission === 'undecided' ? 'chevron-right' : 'external'}
      onPress={() => change().catch(toast.showError)}
    />
  );
};
