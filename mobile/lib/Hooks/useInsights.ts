import type {Insights} from '@replywren/contract';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {queryKeys} from './queryKeys';
import {useBackend} from './useSession';

/** The last days of one automation, or of all, by the phone's calendar. */
export const useInsights = (
  automationId: string | undefined,
  days: number,
): UseQueryResult<Insights> => {
  const backend = useBackend();
  const query = {
    automationId,
    days,
    utcOffset: -new Date().getTimezoneOffset(),
  };
  return useQuery({
    queryKey: queryKeys.insights(query),
    queryFn: () => backend.getInsights(query),
    staleTime: 0,
  });
};
