import {
  type EventFilters,
  foldHandle,
  type Page,
  type ReplyEvent,
} from '@replywren/contract';
import type {InfiniteData} from '@tanstack/react-query';

export type EventPages = InfiniteData<Page<ReplyEvent>>;

/** The latest state of each event, by id. */
export type EventChanges = ReadonlyMap<string, ReplyEvent>;

export const rowsOf = ({pages}: EventPages): ReplyEvent[] =>
  pages.flatMap(page => page.items);

export const firstPageOnly = <Item>({
  pages,
  pageParams,
}: InfiniteData<Item>): InfiniteData<Item> => ({
  pages: pages.slice(0, 1),
  pageParams: pageParams.slice(0, 1),
});

const passes = (
  event: ReplyEvent,
  {automationId, status, search}: EventFilters,
): boolean =>
  (!automationId || event.automationId === automationId) &&
  (!status || event.status === status) &&
  (!search || foldHandle(event.commenterHandle).includes(foldHandle(search)));

/** Updates rows where they stand. One that leaves the filter stays, so none moves. */
export const withChanges = (
  list: EventPages,
  changes: EventChanges,
): EventPages => {
  const isChanged = (page: Page<ReplyEvent>): boolean =>
    page.items.some(row => changes.has(row.id));
  if (!list.pages.some(isChanged)) {
    return list;
  }
  const pages = list.pages.map(page =>
    isChanged(page)
      ? {...page, items: page.items.map(row => changes.get(row.id) ?? row)}
      : page,
  );
  return {...list, pages};
};

/** The events that belong on the first page and are not on it. Ids sort by time. */
export const newRowsFor = (
  {pages: [first]}: EventPages,
  changes: EventChanges,
  filters: EventFilters,
): ReplyEvent[] => {
  const listed = new Set(first?.items.map(row => row.id));
  const oldestId = (first?.nextCursor && first.items.at(-1)?.id) || '';
  return Array.from(changes.values()).filter(
    event =>
      event.id > oldestId && !listed.has(event.id) && passes(event, filters),
  );
};

/** More at once would replace the screen before it could be read or tapped. */
const MOST_ROWS_AT_ONCE = 5;
/** Live rows lengthen the first page, which is also the offline copy. */
const LONGEST_FIRST_PAGE = 500;

/** Whether these rows are too many to add to a list that already fills the screen. */
export const isFlood = (
  {pages}: EventPages,
  newRows: ReplyEvent[],
): boolean => {
  const listed = pages[0]?.items.length ?? 0;
  return (
    listed > LONGEST_FIRST_PAGE ||
    (listed > MOST_ROWS_AT_ONCE && newRows.length > MOST_ROWS_AT_ONCE)
  );
};

const newestFirst = (a: ReplyEvent, b: ReplyEvent): number =>
  a.id < b.id ? 1 : -1;

export const withNewRows = (
  list: EventPages,
  rows: ReplyEvent[],
): EventPages => ({
  ...list,
  pages: list.pages.map((page, index) =>
    index === 0
      ? {...page, items: [...rows, ...page.items].sort(newestFirst)}
      : page,
  ),
});
