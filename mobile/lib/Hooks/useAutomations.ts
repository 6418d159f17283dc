import type {Automation} from '@replywren/contract';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {queryKeys} from './queryKeys';
import {useBackend} from './useSession';

export const useAutomations = (): UseQueryResult<Automation[]> =>
  useQuery({
    queryKey: queryKeys.automations,
    queryFn: useBackend().listAutomations,
  });
