import type {Backlog, ConnectedAccount} from '@replywren/contract';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {millisecondsInMinute} from 'date-fns/constants';
import type {Action} from '../../types/action';
import {queryKeys} from './queryKeys';
import {useInvalidate} from './useInvalidate';
import {useBackend} from './useSession';
import {useToast} from './useToast';

export const useAccounts = (): UseQueryResult<ConnectedAccount[]> =>
  useQuery({queryKey: queryKeys.accounts, queryFn: useBackend().listAccounts});

export const useBacklog = (accountId: string): Backlog | undefined =>
  useQuery({
    queryKey: queryKeys.backlog,
    queryFn: useBackend().listBacklog,
    // The estimate runs down while nothing is sent, so no event reports it.
    refetchInterval: ({state}) =>
      state.data?.length ? millisecondsInMinute : false,
  }).data?.find(backlog => backlog.accountId === accountId);

/** Reads again everything that depends on which accounts are connected. */
export const useAccountsChanged = (): (() => Promise<unknown>) => {
  const invalidate = useInvalidate();
  return () =>
    invalidate(
      queryKeys.accounts,
      queryKeys.automations,
      queryKeys.backlog,
      queryKeys.waitingList,
    );
};

export const useDisconnect = (): Action<string> =>
  useMutation({
    mutationFn: useBackend().disconnect,
    onSuccess: useAccountsChanged(),
  });

export const useResumeAutomations = (): Action<string> =>
  useMutation({
    mutationFn: useBackend().resumeAutomations,
    onSuccess: useAccountsChanged(),
    onError: useToast().showError,
  });

export const useSetTextOnly = (accountId: string): Action<boolean> => {
  const backend = useBackend();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: textOnly => backend.setTextOnly(accountId, textOnly),
    onSuccess: () => invalidate(queryKeys.accounts),
    onError: useToast().showError,
  });
};
