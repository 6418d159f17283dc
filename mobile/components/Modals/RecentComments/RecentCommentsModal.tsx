import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAutomation} from '../../../lib/Hooks/useAutomation';
import {useOnline} from '../../../lib/Hooks/useOnline';
import {useRecentComments} from '../../../lib/Hooks/useRecentComments';
import type {ScreenProps} from '../../../types/navigation';
import {IconButton} from '../../Controls/IconButton';
import {ModalScreen} from '../../Controls/ModalScreen';
import {QueryState} from '../../Controls/QueryState';
import {AnswerBar} from './AnswerBar';
import {CommentList} from './CommentList';

/** Tries an automation on the last week's real comments. */
export const RecentCommentsModal = ({
  route,
}: ScreenProps<'RecentComments'>): ReactElement => {
  const {automationId} = route.params;
  const {t} = useTranslation(['comments', 'common']);
  const automation = useAutomation(automationId);
  const comments = useRecentComments(automationId);
  const online = useOnline();
  const [ticks, setTicks] = useState<ReadonlySet<string>>(new Set());

  // A ticked comment may have been answered since, so only these count.
  const unanswered = (comments.data?.items ?? [])
    .filter(({verdict}) => verdict !== 'answered')
    .map(({commentId}) => commentId);
  const ticked = unanswered.filter(id => ticks.has(id));

  return (
    <ModalScreen
      title={t('title')}
      actions={
        <IconButton
          icon="refresh"
          label={t('common:refresh')}
          busy={comments.isRefetching}
          disabled={!online || comments.isLoading}
          onPress={comments.refetch}
        />
      }
      footer={
        unanswered.length > 0 && (
          <AnswerBar
            automationId={automationId}
            commentIds={ticked}
            onAnswered={() => setTicks(new Set())}
          />
        )
      }>
      <QueryState query={automation}>
        {tried => (
          <QueryState query={comments}>
            {recent => (
              <CommentList
                automation={tried}
                comments={recent}
                ticked={new Set(ticked)}
                onTick={setTicks}
              />
            )}
          </QueryState>
        )}
      </QueryState>
    </ModalScreen>
  );
};
