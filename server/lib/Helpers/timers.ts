import type {Cancel, Clock} from '../../types/adapters';

/** Replaces the timer under `key`. A time of Infinity leaves none. */
export type SetTimer = (key: unknown, at: number, callback: () => void) => void;

/** Timers that all end when `signal` is aborted. */
export const createTimers = (clock: Clock, signal: AbortSignal): SetTimer => {
  const timers = new Map<unknown, Cancel>();
  signal.addEventListener('abort', () => timers.forEach(cancel => cancel()));

  return (key, at, callback) => {
    timers.get(key)?.();
    timers.delete(key);
    if (at < Infinity && !signal.aborted) {
      const fire = (): void => {
        timers.delete(key);
        callback();
      };
      timers.set(key, clock.after(Math.max(0, at - clock.now()), fire));
    }
  };
};
