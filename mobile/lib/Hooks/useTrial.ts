import type {Trial, TrialResult} from '@replywren/contract';
import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {queryKeys} from './queryKeys';
import {useDebounced} from './useDebounced';
import {useBackend} from './useSession';

/** Asks the server, once typing pauses, because only it can match words. */
export const useTrial = (trial: Trial | null): UseQueryResult<TrialResult> => {
  const backend = useBackend();
  const settled = useDebounced(trial);
  return useQuery({
    queryKey: queryKeys.trial(settled),
    queryFn: settled ? () => backend.tryComment(settled) : skipToken,
    placeholderData: settled ? keepPreviousData : undefined,
    // The verdict also depends on the seller's other automations.
    gcTime: 0,
  });
};
