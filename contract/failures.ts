/** Each reason a reply did not go out: the status it gives, and its text. */
export const FAILURES = {
  already_replied: {status: 'skipped', text: 'Already replied'},
  limit_reached: {status: 'skipped', text: 'Monthly limit reached'},
  stopped: {status: 'skipped', text: 'Stopped before it was sent'},
  no_details: {status: 'skipped', text: 'No price or link set for this post'},
  reconnect: {status: 'failed', text: 'Reconnect your account'},
  blocked: {status: 'failed', text: "This person doesn't accept messages"},
  busy: {status: 'failed', text: 'The platform is busy, not sent'},
  too_old: {status: 'failed', text: 'Comment too old to reply'},
  follow_expired: {status: 'failed', text: 'Follow not confirmed in time'},
  unconfirmed: {status: 'failed', text: "Couldn't confirm delivery"},
  button_refused: {status: 'failed', text: 'Instagram refused the button'},
  messages_off: {
    status: 'failed',
    text: 'Access to messages is turned off for this account',
  },
  other_app: {status: 'failed', text: 'Another app is handling your messages'},
  refused: {status: 'failed', text: 'The platform refused this reply'},
} as const;

export type FailureCode = keyof typeof FAILURES;

/** Meta's own identifiers for an error, which its support asks for. */
export interface MetaError {
  code: number | null;
  subcode: number | null;
  traceId: string | null;
}
