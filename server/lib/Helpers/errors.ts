import {
  API_ERRORS,
  type ApiErrorCode,
  type FieldProblems,
} from '@replywren/contract';

/** A refusal that the API reports to its caller. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly fields?: FieldProblems,
  ) {
    super(API_ERRORS[code][1]);
  }
}

/** A problem that the operator can fix. It is printed without a stack. */
export class OperatorError extends Error {}

/** Node and SQLite name their errors in `code`. */
export const errorCodeOf = (error: unknown): string =>
  String((error as {code?: unknown} | null)?.code ?? '');

/** The record, if it is this user's. Another user's looks like a missing one. */
export const owned = <Item extends {userId: string}>(
  record: Item | undefined,
  userId: string,
): Item => {
  if (record?.userId !== userId) {
    throw new ApiError('not_found');
  }
  return record;
};

export const exitWithError = (error: unknown): never => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
};
