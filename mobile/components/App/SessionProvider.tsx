import {onlineManager} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {createBackend} from '../../lib/Apis/backend';
import type {BackendError} from '../../lib/Helpers/errors';
import {createOfflineCopy, type OfflineCopy} from '../../lib/Hooks/offlineCopy';
import {createQueryClient} from '../../lib/Hooks/queryClient';
import {useConnectivity} from '../../lib/Hooks/useConnectivity';
import {useServices} from '../../lib/Hooks/useServices';
import {type CurrentSession, SessionContext} from '../../lib/Hooks/useSession';
import {useToast} from '../../lib/Hooks/useToast';

interface SessionProviderProps {
  children: ReactNode;
}

interface SessionScopeProps extends SessionProviderProps {
  token: string | null;
  offlineCopy: OfflineCopy;
  onTokenChange: (token: string | null) => void;
}

/** Each token gets a cache of its own, so nothing passes from user to user. */
const SessionScope = ({
  token,
  offlineCopy,
  onTokenChange,
  children,
}: SessionScopeProps): ReactElement => {
  const {apiUrl, sessionStore} = useServices();
  const toast = useToast();
  const [queryClient] = useState(createQueryClient);

  const session = useMemo((): CurrentSession => {
    // A late 401 for this token must not end the session that follows it.
    let ended = false;

    const begin = async (next: string): Promise<void> => {
      await offlineCopy.erase();
      await sessionStore.write(next);
      toast.dismiss();
      onTokenChange(next);
    };
    const end = async (): Promise<void> => {
      ended = true;
      await Promise.allSettled([offlineCopy.erase(), sessionStore.clear()]);
      onTokenChange(null);
    };
    const onError = (error: BackendError): void => {
      if (error.code === 'unauthorized' && !ended) {
        end().then(() => toast.showError(error));
      } else if (error.code === 'unreachable') {
        onlineManager.setOnline(false);
      }
    };
    return {
      token,
      begin,
      end,
      backend: createBackend({apiUrl, token, onError}),
    };
  }, [apiUrl, offlineCopy, onTokenChange, sessionStore, toast, token]);

  useConnectivity(session.backend);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <SessionContext value={session}>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={offlineCopy.persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </SessionContext>
  );
};

export const SessionProvider = ({
  children,
}: SessionProviderProps): ReactElement | null => {
  const {sessionStore} = useServices();
  const [token, setToken] = useState<string | null>();
  const [offlineCopy, setOfflineCopy] = useState(createOfflineCopy);
  const changeToken = useCallback((next: string | null): void => {
    setToken(next);
    setOfflineCopy(createOfflineCopy());
  }, []);

  useEffect(() => {
    // A keychain that cannot be read, as after a restore, means signing in again.
    sessionStore.read().then(setToken, () => setToken(null));
  }, [sessionStore]);

  return token === undefined ? null : (
    <SessionScope
      key={token}
      token={token}
      offlineCopy={offlineCopy}
      onTokenChange={changeToken}>
      {children}
    </SessionScope>
  );
};
