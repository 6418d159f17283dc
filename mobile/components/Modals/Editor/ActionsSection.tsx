import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {useDeleteAutomation} from '../../../lib/Hooks/useAutomation';
import {useToast} from '../../../lib/Hooks/useToast';
import type {ScreenProps} from '../../../types/navigation';
import {Button} from '../../Controls/Button';
import {ConfirmDialog} from '../../Controls/ConfirmDialog';
import {useEditing} from './editing';

interface ActionsSectionProps {
  automationId: string;
  onDeleted: () => void;
}

/** What can be done with an automation once it is saved. */
export const ActionsSection = ({
  automationId,
  onDeleted,
}: ActionsSectionProps): ReactElement => {
  const {t} = useTranslation('editor');
  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  const {editable} = useEditing();
  const deletion = useDeleteAutomation();
  const toast = useToast();
  const [confirming, setConfirming] = useState(false);

  const remove = (): void =>
    deletion.mutate(automationId, {
      onSuccess: () => {
        setConfirming(false);
        toast.show(t('remove.done'));
        onDeleted();
      },
    });

  return (
    <>
      <Divider bold />
      <Button
        kind="outlined"
        icon="copy"
        label={t('duplicate')}
        disabled={!editable}
        onPress={() =>
          navigation.replace('Editor', {duplicateOf: automationId})
        }
      />
      <Button
        kind="text"
        danger
        icon="trash"
        label={t('remove.label')}
        disabled={!editable}
        onPress={() => {
          deletion.reset();
          setConfirming(true);
        }}
      />
      {confirming && (
        <ConfirmDialog
          title={t('remove.title')}
          text={t('remove.text')}
          error={deletion.error}
          onCancel={() => setConfirming(false)}
          confirm={{
            label: t('remove.confirm'),
            danger: true,
            busy: deletion.isPending,
            onPress: remove,
          }}
        />
      )}
    </>
  );
};
