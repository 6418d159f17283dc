import {setTimeout as sleep} from 'node:timers/promises';

/** Repeats a check until it passes, for what runs outside the test's clock. */
export const eventually = async <Value>(
  check: () => Value | Promise<Value>,
  patienceMs = 20_000,
): Promise<Value> => {
  const deadline = Date.now() + patienceMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(50);
    }
  }
};
