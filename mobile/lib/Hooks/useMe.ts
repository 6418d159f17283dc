import type {User} from '@replywren/contract';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../types/action';
import {queryKeys} from './queryKeys';
import {useBackend, useSession} from './useSession';
import {useToast} from './useToast';

export const useMe = (): UseQueryResult<User> =>
  useQuery({queryKey: queryKeys.me, queryFn: useBackend().getMe});

export const useDeleteMe = (): Action => {
  const {t} = useTranslation('settings');
  const {backend, end} = useSession();
  const toast = useToast();
  return useMutation({
    mutationFn: backend.deleteMe,
    onSuccess: async () => {
      await end();
      toast.show(t('deletion.done'));
    },
  });
};
