import type {
  AccountChoice,
  ConnectedAccount,
  Platform,
} from '@replywren/contract';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Action} from '../../types/action';
import {queryKeys} from './queryKeys';
import {useAccountsChanged} from './useAccounts';
import {useServices} from './useServices';
import {useBackend} from './useSession';
import {useToast} from './useToast';

/** Done once the browser is open, so an abandoned login leaves nothing waiting. */
export const usePlatformLogin = (): Action<Platform> => {
  const backend = useBackend();
  const {links} = useServices();
  return useMutation({
    mutationFn: async platform => {
      const {authorizeUrl} = await backend.beginConnection(platform);
      await links.openLogin(authorizeUrl);
    },
    onError: useToast().showError,
  });
};

export const useChoices = (ticket: string): UseQueryResult<AccountChoice[]> => {
  const backend = useBackend();
  return useQuery({
    queryKey: queryKeys.choices(ticket),
    queryFn: () => backend.listChoices(ticket),
    staleTime: 'static',
    gcTime: 0,
  });
};

export const useConnect = (
  ticket: string,
): Action<string[], ConnectedAccount[]> => {
  const backend = useBackend();
  return useMutation({
    mutationFn: externalIds => backend.connect(ticket, externalIds),
    // Some of several Pages may have connected before one failed.
    onSettled: useAccountsChanged(),
  });
};
