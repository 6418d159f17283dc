import type {ApiErrorCode, FieldProblems} from '@replywren/contract';

/** The server's codes, and the two ways of getting no answer from it. */
export type ErrorCode = ApiErrorCode | 'unreachable' | 'timeout';

export class BackendError extends Error {
  readonly code: ErrorCode;
  readonly fields: FieldProblems;

  constructor(code: ErrorCode, fields: FieldProblems = {}) {
    super(code);
    this.code = code;
    this.fields = fields;
  }
}

export const errorCodeOf = (error: unknown): ErrorCode =>
  error instanceof BackendError ? error.code : 'internal';
