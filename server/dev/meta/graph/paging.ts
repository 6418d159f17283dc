import {invalid} from '../errors';
import type {GraphCall} from './call';

interface Listing<Item> {
  /** The path of the list, which an expanded edge does not share with its call. */
  edge: string;
  /** Oldest first. */
  items: readonly Item[];
  newestFirst: boolean;
  largestPage: number;
  show: (item: Item) => object;
}

export interface GraphPage {
  data: object[];
  paging?: {cursors: {before: string; after: string}; next?: string};
}

const DEFAULT_PAGE = 25;

// A cursor counts from the oldest item, so new items do not shift a reader.
const toCursor = (position: number): string =>
  Buffer.from(`at:${position}`).toString('base64url');

const fromCursor = (cursor: string): number => {
  const match = /^at:(\d+)$/.exec(Buffer.from(cursor, 'base64url').toString());
  if (!match) {
    throw invalid('The cursor is not valid');
  }
  return Number(match[1]);
};

/** As at Meta, the address embeds the access token. */
const nextUrl = (call: GraphCall, edge: string, after: string): string => {
  const url = new URL(`${call.url}/${call.origin}/${call.path[0]}/${edge}`);
  for (const [name, value] of Object.entries({...call.params, after})) {
    if (value) {
      url.searchParams.set(name, value);
    }
  }
  return url.href;
};

export const pageOf = <Item>(
  call: GraphCall,
  {edge, items, newestFirst, largestPage, show}: Listing<Item>,
): GraphPage => {
  const {after, limit = DEFAULT_PAGE} = call.params;
  if (items.length === 0 || Number(limit) === 0) {
    return {data: []};
  }
  const size =
    call.quirks.emptyFirstPage && !after
      ? 0
      : Math.min(Number(limit), largestPage);
  const [first, last] = newestFirst ? [items.length, 0] : [0, items.length];
  const from = after ? fromCursor(after) : first;
  const to = newestFirst
    ? Math.max(from - size, last)
    : Math.min(from + size, last);
  const page = newestFirst
    ? items.slice(to, from).reverse()
    : items.slice(from, to);
  return {
    data: page.map(show),
    paging: {
      cursors: {before: toCursor(from), after: toCursor(to)},
      next: to === last ? undefined : nextUrl(call, edge, toCursor(to)),
    },
  };
};

/** The call that reads an edge expanded inside another node's fields. */
export const expansion = (
  call: GraphCall,
  params: GraphCall['params'],
): GraphCall => ({
  ...call,
  params: {...params, access_token: call.params.access_token},
  quirks: {...call.quirks, emptyFirstPage: false},
});
