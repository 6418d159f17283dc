import {useMutation} from '@tanstack/react-query';
import type {Action} from '../../types/action';
import {useLanguage} from './useLanguage';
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

/** The phone forgets the session even when the server cannot be told. */
export const useSignOut = (): Action => {
  const {backend, end} = useSession();
  return useMutation({mutationFn: backend.signOut, onSettled: end});
};
