import type {Session} from '@replywren/contract';
import type {Command} from '@replywren/contract/dev/commands';
import {CONTROL_PATH, type Scene} from '@replywren/contract/dev/playground';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import axios, {type AxiosError} from 'axios';
import {useEffect, useState} from 'react';
import {connectToControl} from '../../controlSocket';

const control = axios.create({baseURL: CONTROL_PATH});

control.interceptors.response.use(null, (error: AxiosError<string>) => {
  throw new Error(error.response?.data || 'The dev server does not answer.');
});

export const useCommand = (): UseMutationResult<unknown, Error, Command> =>
  useMutation({mutationFn: command => control.post('/commands', command)});

export const useTestLogin = (
  onSuccess: (session: Session) => void,
): UseMutationResult<Session, Error, void> =>
  useMutation({
    mutationFn: async () => (await control.post<Session>('/test-login')).data,
    onSuccess,
  });

/** Null while the dev server is out of reach. */
export const useScene = (): Scene | null => {
  const [scene, setScene] = useState<Scene | null>(null);
  useEffect(() => {
    const socket = connectToControl(location.origin)
      .on('scene', setScene)
      .on('disconnect', () => setScene(null));
    return () => {
      socket.close();
    };
  }, []);
  return scene;
};
