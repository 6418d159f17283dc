import type {ConnectedAccount} from '@replywren/contract';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {queryKeys} from './queryKeys';
import {useBackend} from './useSession';

export const useAccounts = (): UseQueryResult<ConnectedAccount[]> =>
  useQuery({queryKey: queryKeys.accounts, queryFn: useBackend().listAccounts});
