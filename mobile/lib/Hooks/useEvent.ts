import type {ReplyEvent} from '@replywren/contract';
import {
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {type EventPages, rowsOf} from '../Helpers/eventPages';
import {queryKeys} from './queryKeys';
import {useEventChanges} from './useLiveUpdates';
import {useBackend} from './useSession';

const findListed = (client: QueryClient, id: string): ReplyEvent | undefined =>
  [queryKeys.everyEventList, queryKeys.waitingRows]
    .flatMap(queryKey =>
      client.getQueriesData<EventPages>({queryKey, type: 'active'}),
    )
    .flatMap(([, list]) => (list ? rowsOf(list) : []))
    .find(event => event.id === id);

/** Starts from the row that was tapped, so it shows at once, and offline too. */
export const useEvent = (id: string): UseQueryResult<ReplyEvent> => {
  const backend = useBackend();
  const client = useQueryClient();
  const queryKey = queryKeys.event(id);

  useEventChanges(async changes => {
    if (changes.has(id)) {
      await client.cancelQueries({queryKey});
      client.setQueryData(queryKey, changes.get(id));
    }
  });

  return useQuery({
    queryKey,
    queryFn: () => backend.getEvent(id),
    initialData: () => findListed(client, id),
    staleTime: 0,
    gcTime: 0,
  });
};
