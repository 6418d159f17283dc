import type {User} from '@replywren/contract';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {queryKeys} from './queryKeys';
import {useBackend} from './useSession';

export const useMe = (): UseQueryResult<User> =>
  useQuery({queryKey: queryKeys.me, queryFn: useBackend().getMe});
