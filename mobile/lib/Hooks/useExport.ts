import type {EventFilters} from '@replywren/contract';
import {useMutation} from '@tanstack/react-query';
import type {Action} from '../../types/action';
import {useServices} from './useServices';
import {useBackend} from './useSession';
import {useToast} from './useToast';

/** Has the system's browser download the log as CSV, by a one-time link. */
export const useExport = (): Action<EventFilters> => {
  const backend = useBackend();
  const {links} = useServices();
  return useMutation({
    mutationFn: async filters => {
      const {url} = await backend.createExport(filters);
      await links.openPage(url);
    },
    onError: useToast().showError,
  });
};
