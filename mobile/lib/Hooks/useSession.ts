import {createContext} from 'react';
import type {Backend} from '../Apis/backend';
import {useProvided} from './useProvided';

export interface CurrentSession {
  /** Null while signed out. */
  token: string | null;
  backend: Backend;
  begin(token: string): Promise<void>;
  /** Forgets the token and the offline copy, and returns to Welcome. */
  end(): Promise<void>;
}

export const SessionContext = createContext<CurrentSession | null>(null);

export const useSession = (): CurrentSession => useProvided(SessionContext);

export const useBackend = (): Backend => useSession().backend;
