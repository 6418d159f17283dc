import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import type {Backend} from '../Apis/backend';
import {useOnline} from './useOnline';

const PROBE_INTERVAL_MS = 3000;

// Only our own server's reach matters, so NetInfo need not call its test page.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Tells the query cache when the app is in front, and when it is online. */
export const useConnectivity = (backend: Backend): void => {
  const online = useOnline();

  useEffect(
    () =>
      NetInfo.addEventListener(({isConnected}) =>
        onlineManager.setOnline(isConnected !== false),
      ),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (online) {
      return;
    }
    const probe = (): Promise<void> =>
      backend.checkHealth().then(
        () => onlineManager.setOnline(true),
        () => undefined,
      );
    const timer = setInterval(probe, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [backend, online]);
};
