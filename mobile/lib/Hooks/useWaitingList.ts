import type {WaitingList} from '@replywren/contract';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../types/action';
import {BY_CURSOR} from './paging';
import {queryKeys} from './queryKeys';
import {useInvalidate} from './useInvalidate';
import {useBackend} from './useSession';
import {useToast} from './useToast';

export const useWaitingList = (
  {enabled} = {enabled: true},
): UseInfiniteQueryResult<InfiniteData<WaitingList>> => {
  const backend = useBackend();
  return useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: queryKeys.waitingRows,
    queryFn: ({pageParam}) => backend.getWaitingList({cursor: pageParam}),
    enabled,
    staleTime: 0,
  });
};

/** Apart from the rows, because every burst of replies asks for it again. */
export const useWaitingCounts = (): Pick<
  WaitingList,
  'total' | 'releasable'
> => {
  const backend = useBackend();
  const {data} = useQuery({
    queryKey: queryKeys.waitingCounts,
    queryFn: () => backend.getWaitingList({limit: 1}),
    staleTime: 0,
  });
  return data ?? {total: 0, releasable: 0};
};

export const useRelease = (): Action<void, {released: number}> => {
  const {t} = useTranslation('activity');
  const invalidate = useInvalidate();
  const toast = useToast();
  return useMutation({
    mutationFn: useBackend().releaseWaitingList,
    onSuccess: ({released}) => {
      toast.show(t('waiting.released', {count: released}));
      return invalidate(queryKeys.waitingList, queryKeys.everyEventList);
    },
    onError: toast.showError,
  });
};
