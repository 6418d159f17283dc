import type {ConnectedAccount} from '@replywren/contract';
import {type ReactElement, useState} from 'react';
import {type Draft, usesExtras} from '../../../lib/Helpers/draft';
import {Column} from '../../Controls/Column';
import {ModalScreen} from '../../Controls/ModalScreen';
import {AccountSection} from './AccountSection';
import {ActionsSection} from './ActionsSection';
import {ButtonSection} from './ButtonSection';
import {EditingContext} from './editing';
import {FollowSection} from './FollowSection';
import {LeaveGuard} from './LeaveGuard';
import {MessageSection} from './MessageSection';
import {MoreOptions} from './MoreOptions';
import {NotifySection} from './NotifySection';
import {PostsSection} from './PostsSection';
import {PreviewSection} from './PreviewSection';
import {PublicReplySection} from './PublicReplySection';
import {SaveBar} from './SaveBar';
import {useDraftForm} from './useDraftForm';
import {useReveal} from './useReveal';
import {WordsField} from './WordsField';

interface EditorFormProps {
  title: string;
  /** Absent until the automation has been saved once. */
  automationId: string | undefined;
  accounts: ConnectedAccount[];
  /** Called once, so that a refetch never overwrites what is being typed. */
  open: () => Draft;
}

export const EditorForm = ({
  title,
  automationId,
  accounts,
  open,
}: EditorFormProps): ReactElement => {
  const [opened] = useState(open);
  const [moreOpen, setMoreOpen] = useState(usesExtras(opened));
  const [finished, setFinished] = useState(false);
  const {form, editing} = useDraftForm(opened, accounts);
  const {scroller, reveal} = useReveal(form, () => setMoreOpen(true));
  const finish = (): void => setFinished(true);

  return (
    <EditingContext value={{...editing, reveal}}>
      <ModalScreen
        title={title}
        footer={
          <SaveBar
            form={form}
            automationId={automationId}
            opened={opened}
            onSaved={finish}
          />
        }>
        <Column ref={scroller}>
          <AccountSection accounts={accounts} />
          <PostsSection />
          <WordsField list="triggerWords" />
          <MessageSection />
          <ButtonSection />
          <FollowSection />
          <PublicReplySection />
          <NotifySection />
          <PreviewSection />
          <MoreOptions
            automationId={automationId}
            open={moreOpen}
            onToggle={() => setMoreOpen(!moreOpen)}
          />
          {automationId ? (
            <ActionsSection automationId={automationId} onDeleted={finish} />
          ) : null}
        </Column>
        <LeaveGuard unsaved={form.formState.isDirty} finished={finished} />
      </ModalScreen>
    </EditingContext>
  );
};
