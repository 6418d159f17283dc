import type {Automation} from '@replywren/contract';
import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {queryKeys} from './queryKeys';
import {useSaveAutomation} from './useAutomation';
import {useBackend} from './useSession';
import {useToast} from './useToast';

export const useAutomations = <Data = Automation[]>(
  options?: Pick<
    UseQueryOptions<Automation[], Error, Data>,
    'select' | 'subscribed'
  >,
): UseQueryResult<Data> =>
  useQuery({
    ...options,
    queryKey: queryKeys.automations,
    queryFn: useBackend().listAutomations,
  });

/** The switch moves at once, and goes back if the change is not saved. */
export const useActiveSwitch = ({
  id,
  active,
}: Automation): [boolean, (active: boolean) => void] => {
  const toast = useToast();
  const {mutate, isPending, variables} = useSaveAutomation();
  const saving = isPending && 'changes' in variables ? variables.changes : {};
  return [
    saving.active ?? active,
    next => mutate({id, changes: {active: next}}, {onError: toast.showError}),
  ];
};
