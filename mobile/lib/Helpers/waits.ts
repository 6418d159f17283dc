/** How long a spinner shows before it gives way to a retry row. */
export const SHORT_WAIT_MS = 15_000;

/** For changes: the server finishes one even if the app has stopped waiting. */
export const LONG_WAIT_MS = 120_000;
