import type {Automation} from '@replywren/contract';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Action} from '../../types/action';
import {queryKeys} from './queryKeys';
import {useInvalidate} from './useInvalidate';
import {useBackend} from './useSession';
import {useToast} from './useToast';

export const useAutomations = (): UseQueryResult<Automation[]> =>
  useQuery({
    queryKey: queryKeys.automations,
    queryFn: useBackend().listAutomations,
  });

export const useSetActive = (automationId: string): Action<boolean> => {
  const backend = useBackend();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: active => backend.updateAutomation(automationId, {active}),
    onSuccess: () =>
      invalidate(
        queryKeys.automations,
        queryKeys.waitingList,
        queryKeys.accounts,
      ),
    onError: useToast().showError,
  });
};
