import type {Automation, RecentComments} from '@replywren/contract';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Action} from '../../types/action';
import {addWords} from '../Helpers/words';
import {queryKeys} from './queryKeys';
import {useSaveAutomation} from './useAutomation';
import {useInvalidate} from './useInvalidate';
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
): Action<string[], {queued: number}> => {
  const backend = useBackend();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: commentIds => backend.answerComments(automationId, commentIds),
    onSuccess: () => {
      // Not awaited: the seller hears at once, while Meta is read again.
      invalidate(queryKeys.recentComments(automationId));
    },
  });
};

/** Stays pending until the comments have been judged again with the new word. */
export const useAddTriggerWord = ({
  id,
  triggerWords,
}: Automation): Action<string> => {
  const saving = useSaveAutomation();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: word =>
      saving.mutateAsync({
        id,
        changes: {triggerWords: addWords(triggerWords, word)},
      }),
    onSuccess: () => invalidate(queryKeys.recentComments(id)),
  });
};
