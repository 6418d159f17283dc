import {QueryClient} from '@tanstack/react-query';
import {OFFLINE_KEYS} from './offlineCopy';

/** The socket reports changes, so moving between screens need not refetch. */
const FRESH_MS = 30_000;

export const createQueryClient = (): QueryClient => {
  const client = new QueryClient({
    defaultOptions: {
      // A failure shows a retry row at once, in place of a longer spinner.
      queries: {retry: false, staleTime: FRESH_MS},
      // A change fails while offline. It is never queued to surprise later.
      mutations: {networkMode: 'always'},
    },
  });
  for (const key of OFFLINE_KEYS) {
    client.setQueryDefaults(key, {gcTime: Infinity});
  }
  return client;
};
