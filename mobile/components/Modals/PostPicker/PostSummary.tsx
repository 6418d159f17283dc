import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';
import {PostThumbnail, type PostThumbnailProps} from './PostThumbnail';
import {usePostTitle} from './usePostTitle';

interface PostSummaryProps extends PostThumbnailProps {
  /** Shown under the caption, which then keeps to one line. */
  children?: ReactNode;
}

export const PostSummary = ({
  accountId,
  postId,
  children,
}: PostSummaryProps): ReactElement => (
  <View style={styles.row}>
    <PostThumbnail accountId={accountId} postId={postId} />
    <View style={styles.texts}>
      <AppText variant="small" numberOfLines={children ? 1 : 2}>
        {usePostTitle(accountId, postId)}
      </AppText>
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
  texts: {flex: 1, gap: 2},
});
