import type {EventFilters, ReplyEvent} from '@replywren/contract';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  type ReactElement,
  type Ref,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {rowsOf} from '../../../lib/Helpers/eventPages';
import {useEventFeed} from '../../../lib/Hooks/useEventFeed';
import {useFormats} from '../../../lib/Hooks/useLanguage';
import {useNow} from '../../../lib/Hooks/useNow';
import {usePullToRefresh} from '../../../lib/Hooks/usePullToRefresh';
import {SPACE, TOUCH_TARGET} from '../../../styles/theme';
import {Button} from '../../Controls/Button';
import {EventRow} from '../../Controls/EventRow';
import {loadNextPage, NextPage} from '../../Controls/NextPage';
import {QueryState} from '../../Controls/QueryState';

/** A list that rests this near its start still counts as at the top. */
const TOP_SLACK = SPACE.sm;

// The feed holds new rows back itself; at the top they should push the rest down.
const NO_ANCHORING = {disabled: true};

const idOf = (event: ReplyEvent): string => event.id;

export interface EventListHandle {
  refresh(): void;
}

interface EventListProps {
  filters: EventFilters;
  empty: ReactElement;
  ref: Ref<EventListHandle>;
}

export const EventList = ({
  filters,
  empty,
  ref,
}: EventListProps): ReactElement => {
  const {t} = useTranslation('activity');
  const formats = useFormats();
  const now = useNow();
  const {query, unseen, refresh, setAtTop} = useEventFeed(filters);
  const pull = usePullToRefresh(refresh);
  const list = useRef<FlashListRef<ReplyEvent>>(null);
  const rows = useMemo(() => query.data && rowsOf(query.data), [query.data]);

  const showNewest = (): void => {
    list.current?.scrollToOffset({offset: 0, animated: false});
    pull.onRefresh();
  };
  useImperativeHandle(ref, () => ({refresh: showNewest}));

  const renderRow = useCallback<ListRenderItem<ReplyEvent>>(
    ({item}) => (
      <EventRow event={item} time={formats.ago(item.createdAt, now)} />
    ),
    [formats, now],
  );

  return (
    <QueryState query={query}>
      {() => (
        <View style={styles.fill}>
          <FlashList
            {...pull}
            ref={list}
            data={rows}
            keyExtractor={idOf}
            renderItem={renderRow}
            maintainVisibleContentPosition={NO_ANCHORING}
            onScroll={({nativeEvent}) =>
              setAtTop(nativeEvent.contentOffset.y <= TOP_SLACK)
            }
            onEndReached={() => loadNextPage(query)}
            onEndReachedThreshold={2}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={empty}
            ListFooterComponent={<NextPage query={query} />}
          />
          {unseen > 0 && (
            <Button
              icon="chevron-up"
              label={t('unseen', {count: unseen})}
              onPress={showNewest}
              style={styles.unseen}
            />
          )}
        </View>
      )}
    </QueryState>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  unseen: {
    position: 'absolute',
    top: SPACE.sm,
    alignSelf: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
});
