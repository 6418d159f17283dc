import type {EventFilters, ReplyEvent} from '@replywren/contract';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {
  type EventPages,
  firstPageOnly,
  isFlood,
  newRowsFor,
  withChanges,
  withNewRows,
} from '../Helpers/eventPages';
import {BY_CURSOR} from './paging';
import {queryKeys} from './queryKeys';
import {useEventChanges} from './useLiveUpdates';
import {useBackend} from './useSession';

export interface EventFeed {
  query: UseInfiniteQueryResult<EventPages>;
  /** How many new rows are held back until the next refresh. */
  unseen: number;
  setAtTop(atTop: boolean): void;
  refresh(): Promise<unknown>;
}

/**
 * The activity log, kept live without moving under the reader.
 * It follows one set of filters: key its component by them.
 */
export const useEventFeed = (filters: EventFilters): EventFeed => {
  const backend = useBackend();
  const client = useQueryClient();
  const [atTop, setAtTop] = useState(true);
  const [unseen, setUnseen] = useState(0);
  const unseenIds = useRef(new Set<string>()).current;
  const unmerged = useRef(new Map<string, ReplyEvent>()).current;
  const following = atTop && unseen === 0;

  const queryKey = queryKeys.events(filters);
  const query = useInfiniteQuery({
    ...BY_CURSOR,
    queryKey,
    queryFn: ({pageParam}) =>
      backend.listEvents({...filters, cursor: pageParam}),
    // A static query is never refetched unasked, which would shift its rows.
    staleTime: following ? 0 : 'static',
    // It compares rows by position, so one new row would copy all the others.
    structuralSharing: false,
  });

  // A refetch reads every loaded page in turn, so those left behind are dropped.
  const dropLaterPages = (): void => {
    client.setQueryData<EventPages>(
      queryKey,
      list => list && firstPageOnly(list),
    );
  };
  const onLeave = useEffectEvent(dropLaterPages);
  useEffect(() => () => onLeave(), []);

  const refresh = (): Promise<unknown> => {
    unseenIds.clear();
    setUnseen(0);
    dropLaterPages();
    return query.refetch();
  };

  const merge = (list: EventPages): void => {
    const newRows = newRowsFor(list, unmerged, filters);
    let merged = withChanges(list, unmerged);
    if (!following || isFlood(list, newRows)) {
      newRows.forEach(row => unseenIds.add(row.id));
      setUnseen(unseenIds.size);
    } else if (newRows.length > 0) {
      merged = withNewRows(merged, newRows);
    }
    if (merged !== list) {
      client.setQueryData(queryKey, merged);
    }
  };

  // An answer on its way may be older than these events, and would overwrite them.
  const mergeUnlessFetching = (): void => {
    const state = client.getQueryState<EventPages>(queryKey);
    if (unmerged.size === 0 || state?.fetchStatus === 'fetching') {
      return;
    }
    if (state?.data) {
      merge(state.data);
    }
    unmerged.clear();
  };

  useEventChanges(changes => {
    changes.forEach(event => unmerged.set(event.id, event));
    mergeUnlessFetching();
  });
  const onFetchChange = useEffectEvent(mergeUnlessFetching);
  useEffect(() => onFetchChange(), [query.isFetching, query.dataUpdatedAt]);

  return {
    query,
    unseen,
    refresh,
    setAtTop: nowAtTop => {
      setAtTop(nowAtTop);
      if (nowAtTop && !atTop) {
        refresh();
      }
    },
  };
};
