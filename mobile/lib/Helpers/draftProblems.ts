import {FIELD_PROBLEMS, type FieldProblem} from '@replywren/contract';

/** The fields that can show a problem, in the editor's order, by where they are. */
const FIELDS_BY_PLACE = {
  top: ['accountId', 'postIds'],
  main: [
    'triggerWords',
    'message',
    'buttonLabel',
    'buttonUrl',
    'followPrompt',
    'publicReplyText',
  ],
  more: [
    'postDetails',
    'excludedWords',
    'publicReplyVariants',
    'followButtonLabel',
    'name',
  ],
} as const;

export const CHECKED_FIELDS = Object.values(FIELDS_BY_PLACE).flat();
export type CheckedField = (typeof CHECKED_FIELDS)[number];

export const isIn = (
  place: keyof typeof FIELDS_BY_PLACE,
  field: CheckedField,
): boolean => FIELDS_BY_PLACE[place].some(name => name === field);

/** The problem in a form error, which for a list may belong to any item. */
export const problemIn = (error: unknown): FieldProblem | undefined => {
  if (typeof error !== 'object' || error === null) {
    return undefined;
  }
  return 'message' in error
    ? (FIELD_PROBLEMS.find(problem => problem === error.message) ?? 'invalid')
    : Object.values(error).map(problemIn).find(Boolean);
};
