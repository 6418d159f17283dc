import {onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

/** False with no network, and also while the server cannot be reached. */
export const useOnline = (): boolean =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
