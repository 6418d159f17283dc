import type {Page} from '@replywren/contract';

/** The options of an infinite query over one of the server's lists. */
export const BY_CURSOR = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};
