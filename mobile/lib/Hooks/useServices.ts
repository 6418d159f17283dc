import {createContext} from 'react';
import type {AppServices} from '../../types/services';
import {useProvided} from './useProvided';

export const ServicesContext = createContext<AppServices | null>(null);

export const useServices = (): AppServices => useProvided(ServicesContext);
