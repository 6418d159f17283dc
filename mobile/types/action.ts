import type {UseMutationResult} from '@tanstack/react-query';

/** Something that the seller does, with its progress and its error. */
export type Action<Input = void, Result = unknown> = UseMutationResult<
  Result,
  Error,
  Input
>;
