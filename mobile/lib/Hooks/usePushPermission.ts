import {useQuery, useQueryClient} from '@tanstack/react-query';
import type {PushPermission} from '../../types/services';
import {queryKeys} from './queryKeys';
import {useServices} from './useServices';

interface PushPermissionState {
  /** Undefined until the system has answered. */
  permission: PushPermission | undefined;
  ask(): Promise<PushPermission>;
}

/** A build with no push counts as denied. */
export const usePushPermission = (): PushPermissionState => {
  const {push} = useServices();
  const client = useQueryClient();
  const {data: permission} = useQuery({
    queryKey: queryKeys.pushPermission,
    queryFn: async () => (await push?.getPermission()) ?? 'denied',
    networkMode: 'always',
    // Read on every return to the app, which may be from the system's settings.
    staleTime: 0,
  });
  return {
    permission,
    ask: async () => {
      const answer = (await push?.requestPermission()) ?? 'denied';
      // A reading from before the question may still be on its way.
      await client.cancelQueries({queryKey: queryKeys.pushPermission});
      client.setQueryData(queryKeys.pushPermission, answer);
      return answer;
    },
  };
};
