import type {Automation, RecentComments} from '@replywren/contract';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {addWords} from '../Helpers/words';
import {queryKeys} from './queryKeys';
import {useSaveAutomation} from './useAutomation';
import {useBackend} from './useSession';

/** Read from Meta when the seller asks, and forgotten when they leave. */
export const useRecentComments = (
  automationId: string,
): UseQueryResult<RecentComments> => {
  const backend = useBackend();
  return useQuery({
    queryKey: queryKeys.recentComments(automationId),
    queryFn: () => backend.listRecentComments(automationId),
    staleTime: Infinity,
    gcTime: 0,
  });
};

export const useAnswerComments = (
  automationId: string,
): UseMutationResult<{queued: number}, Error, string[]> => {
  const backend = useBackend();
  const client = useQueryClient();
  return useMutation({
    mutationFn: commentIds => backend.answerComments(automationId, commentIds),
    onSuccess: () => {
      client.invalidateQueries({
        queryKey: queryKeys.recentComments(automationId),
      });
    },
  });
};

/** Stays pending until the comments have been judged again with the new word. */
export const useAddTriggerWord = ({
  id,
  triggerWords,
}: Automation): UseMutationResult<Automation, Error, string> => {
  const saving = useSaveAutomation();
  const client = useQueryClient();
  return useMutation({
    mutationFn: word =>
      saving.mutateAsync({
        id,
        changes: {triggerWords: addWords(triggerWords, word)},
      }),
    onSuccess: () =>
      client.invalidateQueries({queryKey: queryKeys.recentComments(id)}),
  });
};
