import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  blankDraft,
  copyOf,
  type Draft,
  draftOf,
} from '../../../lib/Helpers/draft';
import {useAccounts} from '../../../lib/Hooks/useAccounts';
import {useAutomation} from '../../../lib/Hooks/useAutomation';
import type {ScreenProps} from '../../../types/navigation';
import {ModalScreen} from '../../Controls/ModalScreen';
import {QueryState} from '../../Controls/QueryState';
import {EditorForm} from './EditorForm';

/** Loads what the form starts from: nothing, an automation, or a copy of one. */
export const EditorModal = ({route}: ScreenProps<'Editor'>): ReactElement => {
  const {automationId, duplicateOf} = route.params;
  const {t} = useTranslation('editor');
  const sourceId = automationId ?? duplicateOf;
  const source = useAutomation(sourceId);
  const accounts = useAccounts();
  const title = t(automationId ? 'title.edit' : 'title.new');

  if (!accounts.data || (sourceId && !source.data)) {
    return (
      <ModalScreen title={title}>
        <QueryState<unknown> query={accounts.data ? source : accounts}>
          {() => null}
        </QueryState>
      </ModalScreen>
    );
  }

  const open = (): Draft => {
    if (!source.data) {
      return blankDraft(accounts.data);
    }
    return automationId
      ? draftOf(source.data)
      : copyOf(source.data, t('copyName', {name: source.data.name}));
  };
  return (
    <EditorForm
      title={title}
      automationId={automationId}
      accounts={accounts.data}
      open={open}
    />
  );
};
