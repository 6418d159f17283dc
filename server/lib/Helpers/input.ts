import {
  FIELD_PROBLEMS,
  type FieldProblem,
  type FieldProblems,
} from '@replywren/contract';
import type * as z from 'zod/mini';
import {ApiError} from './errors';

const problemOf = ({message, input}: z.core.$ZodIssue): FieldProblem =>
  FIELD_PROBLEMS.find(problem => problem === message) ??
  (input === undefined ? 'required' : 'invalid');

/** Checks a caller's input, or throws the 400 that names each bad field. */
export const parseInput = <Value>(
  schema: z.ZodMiniType<Value>,
  input: unknown,
): Value => {
  const result = schema.safeParse(input ?? {}, {reportInput: true});
  if (result.success) {
    return result.data;
  }
  const fields: FieldProblems = {};
  for (const issue of result.error.issues) {
    fields[String(issue.path[0] ?? 'body')] ??= problemOf(issue);
  }
  throw new ApiError('invalid_input', fields);
};
