import type {Post} from '@replywren/contract';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE, useColors} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';
import {TickBox} from '../../Controls/TickBox';
import {Touchable} from '../../Controls/Touchable';
import {PostPicture} from './PostPicture';
import {useExcerpt} from './usePostTitle';

interface PostTileProps {
  post: Post;
  checked: boolean;
  onPress: () => void;
}

export const PostTile = ({
  post,
  checked,
  onPress,
}: PostTileProps): ReactElement => {
  const colors = useColors();
  const excerptOf = useExcerpt();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={onPress}
      style={styles.tile}>
      <View>
        <PostPicture url={post.thumbnailUrl} width="100%" />
        {checked && (
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.frame,
              {borderColor: colors.primary},
            ]}
          />
        )}
        <View style={styles.tick}>
          <TickBox checked={checked} />
        </View>
      </View>
      <AppText
        variant="caption"
        color="textSecondary"
        align="auto"
        numberOfLines={2}>
        {excerptOf(post)}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {gap: SPACE.xs, padding: SPACE.xs},
  frame: {borderWidth: 3, borderRadius: RADIUS.control},
  tick: {position: 'absolute', top: SPACE.xs, right: SPACE.xs},
});
