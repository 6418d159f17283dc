import {
  type Automation,
  LIMITS,
  type RecentComment,
  type RecentComments,
} from '@replywren/contract';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {groupByVerdict} from '../../../lib/Helpers/verdictGroups';
import {wordToAdd} from '../../../lib/Helpers/words';
import {useAddTriggerWord} from '../../../lib/Hooks/useRecentComments';
import {useToast} from '../../../lib/Hooks/useToast';
import {SPACE} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';
import {Banner} from '../../Controls/Banner';
import {EmptyState} from '../../Controls/EmptyState';
import {CommentRow} from './CommentRow';
import {GroupHeading} from './GroupHeading';

interface CommentListProps {
  automation: Automation;
  comments: RecentComments;
  ticked: ReadonlySet<string>;
  onTick: (ticked: ReadonlySet<string>) => void;
}

export const CommentList = ({
  automation,
  comments,
  ticked,
  onTick,
}: CommentListProps): ReactElement => {
  const {t} = useTranslation('comments');
  const toast = useToast();
  const adding = useAddTriggerWord(automation);
  const rows = useMemo(
    () =>
      groupByVerdict(comments.items).flatMap(group => [
        group,
        ...group.comments,
      ]),
    [comments],
  );

  const isTicked = ({commentId}: RecentComment): boolean =>
    ticked.has(commentId);
  const toggle = (group: RecentComment[]): void => {
    const next = new Set(ticked);
    const unticking =
      group.every(isTicked) || next.size >= LIMITS.answersAtOnce;
    for (const {commentId} of group) {
      if (unticking) {
        next.delete(commentId);
      } else if (next.size < LIMITS.answersAtOnce) {
        next.add(commentId);
      }
    }
    onTick(next);
  };
  const addWord = (word: string): void =>
    adding.mutate(word, {
      onSuccess: () => toast.show(t('added', {word})),
      onError: toast.showError,
    });

  if (rows.length === 0) {
    return (
      <ScrollView>
        <EmptyState
          icon="comments"
          title={t('empty.title')}
          text={t('empty.text')}
        />
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={row => ('comments' in row ? row.verdict : row.commentId)}
      getItemType={row => ('comments' in row ? 'heading' : 'comment')}
      // Comments move between groups, and the view must not follow them.
      maintainVisibleContentPosition={{disabled: true}}
      renderItem={({item: row}) =>
        'comments' in row ? (
          <GroupHeading
            group={row}
            allTicked={row.comments.every(isTicked)}
            onToggle={() => toggle(row.comments)}
          />
        ) : (
          <CommentRow
            comment={row}
            accountId={automation.accountId}
            checked={isTicked(row)}
            onToggle={() => toggle([row])}
            addable={wordToAdd(row, automation.triggerWords)}
            beingAdded={adding.isPending ? adding.variables : null}
            onAdd={addWord}
          />
        )
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <AppText variant="small" color="muted">
            {t('intro', {name: automation.name})}
          </AppText>
          {!automation.active && <Banner tint="warning" text={t('paused')} />}
          {comments.partial && <Banner tint="info" text={t('partial')} />}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  header: {gap: SPACE.sm, padding: SPACE.md},
});
