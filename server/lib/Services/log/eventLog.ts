import type {
  EventFilters,
  Page,
  PageQuery,
  ReplyEvent,
} from '@replywren/contract';
import type {EventRecord} from '../../../types/records';
import {owned} from '../../Helpers/errors';
import {listEvents} from '../../Store/eventLog';
import {findEventById} from '../../Store/events';
import type {Context} from '../context';
import {toReplyEvent} from './eventChanges';

/** Asks `list` for one row more than the page holds, to learn if another follows. */
export const readPage = (
  context: Context,
  {cursor, limit}: PageQuery,
  list: (query: PageQuery) => EventRecord[],
): Page<ReplyEvent> => {
  const rows = list({cursor, limit: limit + 1});
  return {
    items: rows.slice(0, limit).map(event => toReplyEvent(context, event)),
    nextCursor: rows.length > limit ? String(rows[limit - 1]?.seq) : null,
  };
};

export const readLog = (
  context: Context,
  userId: string,
  filters: EventFilters,
  page: PageQuery,
): Page<ReplyEvent> =>
  readPage(context, page, query =>
    listEvents(context.db, userId, filters, query),
  );

export const readEvent = (
  context: Context,
  userId: string,
  id: string,
): ReplyEvent =>
  toReplyEvent(context, owned(findEventById(context.db, id), userId));
