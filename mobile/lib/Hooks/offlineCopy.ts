import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {hashKey, type InfiniteData} from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import {version} from '../../package.json';
import {firstPageOnly} from '../Helpers/eventPages';
import {queryKeys} from './queryKeys';

/** What the tabs show. The rest is read from Meta, or is of no use offline. */
export const OFFLINE_KEYS = [
  queryKeys.about,
  queryKeys.me,
  queryKeys.accounts,
  queryKeys.automations,
  queryKeys.waitingRows,
  queryKeys.waitingCounts,
  queryKeys.events({}),
];

const OFFLINE_HASHES = new Set(OFFLINE_KEYS.map(hashKey));

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data;

/** Keeps the last good data of each query, marked to be fetched again. */
const serialize = (client: PersistedClient): string =>
  JSON.stringify({
    ...client,
    clientState: {
      mutations: [],
      queries: client.clientState.queries.map(({state, ...query}) => ({
        ...query,
        state: {
          ...state,
          data: isPaged(state.data) ? firstPageOnly(state.data) : state.data,
          status: 'success',
          error: null,
          isInvalidated: true,
        },
      })),
    },
  } satisfies PersistedClient);

export interface OfflineCopy {
  persistOptions: PersistQueryClientProviderProps['persistOptions'];
  erase(): Promise<void>;
}

export const createOfflineCopy = (): OfflineCopy => {
  const storage = createAsyncStorage('offline-copy');
  // Writes are throttled, so one may still be due after the copy is erased.
  let erased = false;
  const persister = createAsyncStoragePersister({
    serialize,
    storage: {
      getItem: key => storage.getItem(key),
      setItem: (key, value) => erased || storage.setItem(key, value),
      removeItem: key => storage.removeItem(key),
    },
  });
  // Read at once, while the keychain is. A damaged copy counts as none.
  const saved = Promise.resolve(persister.restoreClient()).catch(
    () => undefined,
  );
  return {
    persistOptions: {
      persister: {...persister, restoreClient: () => saved},
      maxAge: Infinity,
      buster: version,
      dehydrateOptions: {
        shouldDehydrateQuery: ({queryHash, state}) =>
          state.data !== undefined && OFFLINE_HASHES.has(queryHash),
      },
    },
    erase: async () => {
      erased = true;
      await persister.removeClient();
    },
  };
};
