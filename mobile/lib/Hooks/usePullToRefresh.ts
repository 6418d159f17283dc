import {useMutation} from '@tanstack/react-query';
import {useOnline} from './useOnline';

interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** A list's refresh props. It spins for a pull, and not for a background refetch. */
export const usePullToRefresh = (
  refresh: () => Promise<unknown>,
): PullToRefresh => {
  const online = useOnline();
  const {mutate, isPending} = useMutation({mutationFn: refresh});
  return {refreshing: isPending && online, onRefresh: () => mutate()};
};
