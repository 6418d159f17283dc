import {useSyncExternalStore} from 'react';
import type {Stored} from '../phoneState';

export const useStored = <Value>({subscribe, get}: Stored<Value>): Value =>
  useSyncExternalStore(subscribe, get);
