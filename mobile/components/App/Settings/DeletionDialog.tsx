import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDeleteMe, useMe} from '../../../lib/Hooks/useMe';
import {useServices} from '../../../lib/Hooks/useServices';
import {AppText} from '../../Controls/AppText';
import {Banner} from '../../Controls/Banner';
import {ConfirmDialog} from '../../Controls/ConfirmDialog';
import {TextField} from '../../Controls/TextField';

interface DeletionDialogProps {
  onCancel: () => void;
}

export const DeletionDialog = ({
  onCancel,
}: DeletionDialogProps): ReactElement => {
  const {t} = useTranslation('settings');
  const {billing} = useServices();
  const tier = useMe().data?.tier ?? 'free';
  const deleteMe = useDeleteMe();
  const [typed, setTyped] = useState('');
  const word = t('deletion.word');
  return (
    <ConfirmDialog
      title={t('deletion.title')}
      text={t('deletion.text')}
      error={deleteMe.error}
      onCancel={onCancel}
      confirm={{
        label: t('deletion.action'),
        danger: true,
        disabled: typed.trim() !== word,
        busy: deleteMe.isPending,
        onPress: deleteMe.mutate,
      }}>
      <AppText variant="small" color="muted">
        {t('deletion.instagram')}
      </AppText>
      {billing && tier !== 'free' && (
        <Banner tint="warning" text={t('deletion.subscription')} />
      )}
      <TextField
        label={t('deletion.prompt', {word})}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmDialog>
  );
};
