/** Each reason that a reply did not go out, and the status that it gives. */
export const FAILURE_STATUS = {
  already_replied: 'skipped',
  limit_reached: 'skipped',
  stopped: 'skipped',
  no_details: 'skipped',
  reconnect: 'failed',
  blocked: 'failed',
  busy: 'failed',
  too_old: 'failed',
  follow_expired: 'failed',
  unconfirmed: 'failed',
  button_refused: 'failed',
  messages_off: 'failed',
  other_app: 'failed',
  refused: 'failed',
} as const;

export type FailureCode = keyof typeof FAILURE_STATUS;

/** Meta's own identifiers for an error, which its support asks for. */
export interface MetaError {
  code: number | null;
  subcode: number | null;
  traceId: string | null;
}
