import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {RADIUS, SPACE, useColors} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';
import {Icon} from '../../Controls/Icon';
import {Touchable} from '../../Controls/Touchable';
import {PostThumbnail} from '../PostPicker/PostThumbnail';
import {useEditing} from './editing';

const THUMBNAILS = 3;

interface ChosenPostsProps {
  onPress: () => void;
}

export const ChosenPosts = ({onPress}: ChosenPostsProps): ReactElement => {
  const {t} = useTranslation('editor');
  const {draft, editable} = useEditing();
  return (
    <Touchable
      accessibilityHint={t('posts.selected')}
      disabled={!editable}
      onPress={onPress}
      style={[styles.row, {backgroundColor: useColors().row}]}>
      {draft.postIds.slice(0, THUMBNAILS).map(postId => (
        <PostThumbnail
          key={postId}
          accountId={draft.accountId}
          postId={postId}
        />
      ))}
      <AppText variant="small" bold style={styles.count}>
        {t('posts.chosen', {count: draft.postIds.length})}
      </AppText>
      <Icon name="chevron-right" size={14} color="muted" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginTop: -SPACE.sm,
    padding: SPACE.xs,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  count: {flex: 1, paddingLeft: SPACE.xs},
});
