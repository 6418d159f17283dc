export interface Throttled {
  request(): void;
  stop(): void;
}

/**
 * Runs the task at once, then rests after it ends. However many requests come
 * meanwhile, one more run follows.
 */
export const throttle = (task: () => unknown, restMs: number): Throttled => {
  let state: 'idle' | 'busy' | 'due' | 'stopped' = 'idle';
  let timer: ReturnType<typeof setTimeout> | undefined;

  const wake = (): void => {
    if (state === 'due') {
      run();
    } else {
      state = 'idle';
    }
  };
  const rest = (): void => {
    if (state !== 'stopped') {
      timer = setTimeout(wake, restMs);
    }
  };
  const run = (): void => {
    state = 'busy';
    Promise.resolve(task()).finally(rest);
  };

  return {
    request: () => {
      if (state === 'idle') {
        run();
      } else if (state === 'busy') {
        state = 'due';
      }
    },
    stop: () => {
      state = 'stopped';
      clearTimeout(timer);
    },
  };
};
