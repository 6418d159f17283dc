import {createContext} from 'react';
import {useProvided} from './useProvided';

export interface Toaster {
  show(text: string): void;
  showError(error: Error): void;
  dismiss(): void;
}

export const ToasterContext = createContext<Toaster | null>(null);

export const useToast = (): Toaster => useProvided(ToasterContext);
