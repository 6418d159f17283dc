import type {AutomationFields} from '@replywren/contract';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {changedFields, type Draft} from '../../../lib/Helpers/draft';
import {
  CHECKED_FIELDS,
  type CheckedField,
} from '../../../lib/Helpers/draftProblems';
import {BackendError} from '../../../lib/Helpers/errors';
import {useSaveAutomation} from '../../../lib/Hooks/useAutomation';
import {useErrorText} from '../../../lib/Hooks/useErrorText';
import {useToast} from '../../../lib/Hooks/useToast';
import {Banner} from '../../Controls/Banner';
import {Button} from '../../Controls/Button';
import {useEditing} from './editing';
import type {DraftForm} from './useDraftForm';

interface SaveBarProps {
  form: DraftForm;
  automationId: string | undefined;
  opened: Draft;
  onSaved: () => void;
}

const refusalsIn = (error: Error | null): BackendError['fields'] =>
  error instanceof BackendError ? error.fields : {};

const fieldsWith = (problems: object): CheckedField[] =>
  CHECKED_FIELDS.filter(field => field in problems);

export const SaveBar = ({
  form,
  automationId,
  opened,
  onSaved,
}: SaveBarProps): ReactElement => {
  const {t} = useTranslation('editor');
  const {draft, editable, reveal} = useEditing();
  const saving = useSaveAutomation();
  const errorText = useErrorText();
  const toast = useToast();
  // A failure shows until the next edit, when the keyboard needs its room.
  const [attempted, setAttempted] = useState<Draft>();

  const revealFirst = (problems: object): void => {
    const [first] = fieldsWith(problems);
    if (first) {
      reveal(first);
    }
  };

  const save = (fields: AutomationFields): void => {
    setAttempted(draft);
    saving.mutate(
      automationId
        ? {id: automationId, changes: changedFields(opened, fields)}
        : {fields},
      {
        onSuccess: () => {
          toast.show(t(automationId ? 'save.changed' : 'save.created'));
          onSaved();
        },
        onError: error => {
          const refusals = refusalsIn(error);
          for (const field of fieldsWith(refusals)) {
            form.setError(field, {message: refusals[field]});
          }
          revealFirst(refusals);
        },
      },
    );
  };

  const shownInline = fieldsWith(refusalsIn(saving.error)).length > 0;
  return (
    <>
      {saving.isError && !shownInline && draft === attempted && (
        <Banner
          tint="danger"
          title={t('save.failed')}
          text={errorText(saving.error)}
        />
      )}
      <Button
        label={t('save.label')}
        busy={saving.isPending || saving.isSuccess}
        disabled={!editable}
        onPress={form.handleSubmit(save, revealFirst)}
      />
    </>
  );
};
