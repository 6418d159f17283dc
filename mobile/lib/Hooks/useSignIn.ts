import {useMutation} from '@tanstack/react-query';
import type {Action} from '../../types/action';
import {errorCodeOf} from '../Helpers/errors';
import {useLanguage} from './useLanguage';
import {usePushPermission} from './usePushPermission';
import {useBackend, useSession} from './useSession';

export const useRequestCode = (): Action<string> => {
  const backend = useBackend();
  const language = useLanguage();
  return useMutation({
    mutationFn: email => backend.requestCode(email, language),
  });
};

export const useSignIn = (email: string): Action<string> => {
  const {backend, begin} = useSession();
  const language = useLanguage();
  return useMutation({
    mutationFn: async code => {
      const {token} = await backend.signIn(email, code, language);
      await begin(token);
    },
  });
};

/**
 * Only the server can stop its pushes. So when it cannot be told, a phone that
 * gets them stays signed in, and any other forgets the session all the same.
 */
export const useSignOut = (): Action => {
  const {backend, end} = useSession();
  const {permission} = usePushPermission();
  return useMutation({
    mutationFn: () =>
      backend.signOut().catch((error: Error) => {
        if (permission === 'granted' && errorCodeOf(error) !== 'unauthorized') {
          throw error;
        }
      }),
    onSuccess: end,
  });
};
