/** Every error the API gives: its HTTP status and its English message. */
export const API_ERRORS = {
  invalid_input: [400, 'Some fields are not valid'],
  wrong_code: [400, 'That code is wrong or has expired'],
  receipt_refused: [400, 'The purchase could not be confirmed'],
  billing_unavailable: [400, "Buying isn't available yet"],
  too_many_accounts: [400, 'You have reached the limit of connected accounts'],
  too_many_automations: [400, 'You have reached the limit of automations'],
  unauthorized: [401, 'The session or signature is not valid'],
  forbidden: [403, 'The verify token is wrong'],
  not_found: [404, 'Not found'],
  account_taken: [
    409,
    'This account is connected to another Replywren user. Disconnect it there, or remove Replywren in its Instagram or Facebook settings, then try again',
  ],
  reconnect: [409, 'Reconnect your account'],
  too_large: [413, 'The request is too large'],
  rate_limited: [429, 'Too many requests. Try again shortly'],
  internal: [500, 'Something went wrong on our side'],
  platform_failed: [502, 'The platform did not accept the request. Try again'],
  unavailable: [503, 'The server cannot serve right now'],
} as const;

export type ApiErrorCode = keyof typeof API_ERRORS;

/** What can be wrong with one field. The schemas use these as their messages. */
export const FIELD_PROBLEMS = [
  'required',
  'invalid',
  'too_long',
  'too_many',
  'invalid_email',
  'invalid_link',
  'no_token',
  'instagram_only',
  'too_long_for_platform',
  'too_long_with_details',
] as const;

export type FieldProblem = (typeof FIELD_PROBLEMS)[number];

export type FieldProblems = Record<string, FieldProblem>;

export interface ApiErrorBody {
  error: {code: ApiErrorCode; message: string; fields?: FieldProblems};
}
