import {remembered} from './collections';

/** At most so many uses in any stretch of time, counted for each key. */
export interface RateWindow {
  record(key: string, at: number): void;
  /** Forgets the latest use, which did not happen after all. */
  takeBack(key: string): void;
  /** When the `nth` next use may happen. It is `now` when there is room. */
  opensAt(key: string, now: number, nth?: number): number;
}

export const createRateWindow = (cap: number, windowMs: number): RateWindow => {
  const usesByKey = new Map<string, number[]>();
  const usesOf = (key: string): number[] =>
    remembered(usesByKey, key, (): number[] => []);

  return {
    record: (key, at) => usesOf(key).push(at),
    takeBack: key => usesOf(key).pop(),
    opensAt: (key, now, nth = 1) => {
      const uses = usesOf(key);
      while ((uses[0] ?? Infinity) + windowMs <= now) {
        uses.shift();
      }
      // The use that must leave the window first, and the full windows after it.
      const blocking = uses[uses.length - cap + ((nth - 1) % cap)];
      const rounds = Math.floor((nth - 1) / cap);
      return (
        (blocking === undefined ? now : blocking + windowMs) + rounds * windowMs
      );
    },
  };
};
