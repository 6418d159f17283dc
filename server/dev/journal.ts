import type {Cancel} from '../types/adapters';

/** What a stand-in has received, oldest first, and news of each new entry. */
export interface Journal<Entry> {
  entries: readonly Entry[];
  record(entry: Entry): void;
  subscribe(listener: (entry: Entry) => void): Cancel;
}

export const createJournal = <Entry>(): Journal<Entry> => {
  const entries: Entry[] = [];
  const listeners = new Set<(entry: Entry) => void>();
  return {
    entries,
    record: entry => {
      entries.push(entry);
      listeners.forEach(listener => listener(entry));
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
