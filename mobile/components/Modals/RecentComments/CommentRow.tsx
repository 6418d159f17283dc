import type {RecentComment} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormats} from '../../../lib/Hooks/useLanguage';
import {useOnline} from '../../../lib/Hooks/useOnline';
import {SPACE, useColors} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';
import {Button} from '../../Controls/Button';
import {TickBox} from '../../Controls/TickBox';
import {Touchable} from '../../Controls/Touchable';
import {PostThumbnail} from '../PostPicker/PostThumbnail';

interface CommentRowProps {
  comment: RecentComment;
  accountId: string;
  checked: boolean;
  onToggle: () => void;
  /** The near miss that one tap would make a trigger word. */
  addable: string | null;
  beingAdded: string | null;
  onAdd: (word: string) => void;
}

export const CommentRow = ({
  comment,
  accountId,
  checked,
  onToggle,
  addable,
  beingAdded,
  onAdd,
}: CommentRowProps): ReactElement => {
  const {t} = useTranslation(['comments', 'common']);
  const formats = useFormats();
  const online = useOnline();
  const content = (
    <>
      <View style={styles.texts}>
        <View style={styles.byline}>
          <AppText variant="small" bold numberOfLines={1} style={styles.handle}>
            {comment.commenterHandle || t('common:someone')}
          </AppText>
          <AppText variant="caption" color="muted">
            {formats.ago(comment.createdAt)}
          </AppText>
        </View>
        <AppText align="auto" numberOfLines={4}>
          {comment.text}
        </AppText>
      </View>
      <PostThumbnail accountId={accountId} postId={comment.postId} />
    </>
  );

  return (
    <View style={[styles.comment, {borderColor: useColors().rule}]}>
      {comment.verdict === 'answered' ? (
        <View accessible style={styles.row}>
          {content}
        </View>
      ) : (
        <Touchable
          role="checkbox"
          aria-checked={checked}
          onPress={onToggle}
          style={styles.row}>
          <TickBox checked={checked} />
          {content}
        </Touchable>
      )}
      {addable ? (
        <Button
          kind="text"
          icon="plus"
          label={t('addWord', {word: addable})}
          busy={beingAdded === addable}
          disabled={!online || beingAdded !== null}
          onPress={() => onAdd(addable)}
          style={styles.add}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  comment: {borderTopWidth: 1},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  texts: {flex: 1},
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.sm,
  },
  handle: {flexShrink: 1},
  add: {
    justifyContent: 'flex-start',
    marginLeft: SPACE.lg,
    marginTop: -SPACE.sm,
  },
});
