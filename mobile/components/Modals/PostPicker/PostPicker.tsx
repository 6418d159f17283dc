import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {toggled} from '../../../lib/Helpers/toggled';
import {useLargeText} from '../../../lib/Hooks/useLargeText';
import {usePosts, useReloadPosts} from '../../../lib/Hooks/usePosts';
import {SPACE} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';
import {Button} from '../../Controls/Button';
import {EmptyState} from '../../Controls/EmptyState';
import {loadNextPage, NextPage} from '../../Controls/NextPage';
import {PickerCard} from '../../Controls/PickerCard';
import {QueryState} from '../../Controls/QueryState';
import {PostTile} from './PostTile';

interface PostPickerProps {
  accountId: string;
  /** May hold posts on pages that are not loaded; they stay chosen. */
  chosen: string[];
  onChange: (chosen: string[]) => void;
  onClose: () => void;
}

export const PostPicker = ({
  accountId,
  chosen,
  onChange,
  onClose,
}: PostPickerProps): ReactElement => {
  const {t} = useTranslation(['editor', 'common']);
  const columns = useLargeText() ? 2 : 3;
  const posts = usePosts(accountId);
  const reload = useReloadPosts(accountId);

  const footer = (
    <View style={styles.footer}>
      <AppText variant="small" bold aria-live="polite" style={styles.count}>
        {t('posts.chosen', {count: chosen.length})}
      </AppText>
      {chosen.length > 0 && (
        <Button
          kind="text"
          label={t('picker.clear')}
          onPress={() => onChange([])}
        />
      )}
      <Button label={t('common:done')} onPress={onClose} />
    </View>
  );

  return (
    <PickerCard
      tall
      title={t('posts.selected')}
      onClose={onClose}
      footer={footer}>
      <QueryState query={posts}>
        {items => (
          <FlashList
            data={items}
            numColumns={columns}
            keyExtractor={post => post.id}
            renderItem={({item}) => (
              <PostTile
                post={item}
                checked={chosen.includes(item.id)}
                onPress={() => onChange(toggled(chosen, item.id))}
              />
            )}
            onEndReached={() => loadNextPage(posts)}
            onEndReachedThreshold={1}
            contentContainerStyle={styles.grid}
            ListEmptyComponent={
              <EmptyState
                icon="image"
                title={t('picker.emptyTitle')}
                text={t('picker.emptyText')}>
                <Button
                  kind="outlined"
                  label={t('common:refresh')}
                  onPress={reload}
                />
              </EmptyState>
            }
            ListFooterComponent={<NextPage query={posts} />}
            // Reloading empties the list, so its spinner shows in the pull's place.
            refreshing={false}
            onRefresh={reload}
          />
        )}
      </QueryState>
    </PickerCard>
  );
};

const styles = StyleSheet.create({
  grid: {padding: SPACE.sm},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  count: {flexGrow: 1, flexShrink: 1},
});
