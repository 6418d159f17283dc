import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useMe} from '../../../lib/Hooks/useMe';
import {useSession} from '../../../lib/Hooks/useSession';
import {useSignOut} from '../../../lib/Hooks/useSignIn';
import {ConfirmDialog} from '../../Controls/ConfirmDialog';
import {MenuRow} from '../../Controls/MenuRow';

export const SignOutRow = (): ReactElement => {
  const {t} = useTranslation('settings');
  const {end} = useSession();
  const signOut = useSignOut();
  return (
    <>
      <MenuRow
        icon="sign-out"
        label={t('signOut')}
        hint={useMe().data?.email}
        disabled={signOut.isPending}
        onPress={signOut.mutate}
      />
      {signOut.isError && (
        <ConfirmDialog
          title={t('stillNotified.title')}
          text={t('stillNotified.text')}
          cancelLabel={t('stillNotified.stay')}
          onCancel={signOut.reset}
          confirm={{
            label: t('stillNotified.leave'),
            kind: 'text',
            danger: true,
            onPress: end,
          }}
        />
      )}
    </>
  );
};
