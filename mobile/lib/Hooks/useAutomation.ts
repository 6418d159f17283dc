import type {Automation, AutomationFields} from '@replywren/contract';
import {
  type QueryClient,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Action} from '../../types/action';
import {queryKeys} from './queryKeys';
import {useOnline} from './useOnline';
import {useBackend} from './useSession';

type Saving =
  {fields: AutomationFields} | {id: string; changes: Partial<AutomationFields>};

/** Shows a change in the list at once, and rereads what depends on it. */
const changeList = (
  client: QueryClient,
  change: (list: Automation[]) => Automation[],
): void => {
  client.setQueryData<Automation[]>(
    queryKeys.automations,
    list => list && change(list),
  );
  client.invalidateQueries({queryKey: queryKeys.automations});
  client.invalidateQueries({queryKey: queryKeys.waitingList});
};

/** Read afresh each time a screen opens. Offline, it is the list's copy. */
export const useAutomation = (
  id: string | undefined,
): UseQueryResult<Automation> => {
  const backend = useBackend();
  const list = useQueryClient().getQueryData<Automation[]>(
    queryKeys.automations,
  );
  return useQuery({
    queryKey: queryKeys.automation(id ?? ''),
    queryFn: id ? () => backend.getAutomation(id) : skipToken,
    gcTime: 0,
    placeholderData: useOnline()
      ? undefined
      : list?.find(automation => automation.id === id),
  });
};

export const useSaveAutomation = (): Action<Saving, Automation> => {
  const backend = useBackend();
  const client = useQueryClient();
  return useMutation({
    mutationFn: saving =>
      'id' in saving
        ? backend.updateAutomation(saving.id, saving.changes)
        : backend.createAutomation(saving.fields),
    onSuccess: saved => {
      client.setQueryData<Automation>(
        queryKeys.automation(saved.id),
        shown => shown && saved,
      );
      changeList(client, list =>
        list.some(({id}) => id === saved.id)
          ? list.map(listed => (listed.id === saved.id ? saved : listed))
          : [...list, saved],
      );
    },
  });
};

export const useDeleteAutomation = (): Action<string> => {
  const backend = useBackend();
  const client = useQueryClient();
  return useMutation({
    mutationFn: id => backend.deleteAutomation(id),
    onSuccess: (_, deleted) =>
      changeList(client, list => list.filter(({id}) => id !== deleted)),
  });
};
