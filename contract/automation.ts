import * as z from 'zod/mini';
import {
  idField,
  linkField,
  optionalText,
  platformIdField,
  requiredText,
  textField,
} from './fields';
import {LIMITS} from './limits';

/** `next` turns into `selected` once the next post is published and found. */
export const SCOPES = ['all', 'selected', 'next'] as const;
export type Scope = (typeof SCOPES)[number];

const withoutRepeats = (texts: string[]): string[] => {
  const seen = new Set<string>();
  return texts.filter(
    text => !seen.has(text.toLowerCase()) && seen.add(text.toLowerCase()),
  );
};

const listOf = (
  item: z.ZodMiniString<string>,
  most: number,
): z.ZodMiniPrefault<z.ZodMiniArray<z.ZodMiniString<string>>> =>
  z.prefault(
    z
      .array(item)
      .check(z.maxLength(most, 'too_many'), z.overwrite(withoutRepeats)),
    [],
  );

const offByDefault = z.prefault(z.boolean(), false);

const postDetailsSchema = z.object({
  postId: platformIdField,
  price: optionalText(textField(LIMITS.price)),
  link: optionalText(linkField),
});
export type PostDetails = z.infer<typeof postDetailsSchema>;

/** The fields that decide which comments an automation answers. */
export const matchingFieldsSchema = z.object({
  accountId: idField,
  triggerWords: listOf(requiredText(LIMITS.word), LIMITS.triggerWords),
  excludedWords: listOf(requiredText(LIMITS.word), LIMITS.excludedWords),
  anyComment: offByDefault,
  scope: z.prefault(z.enum(SCOPES), 'all'),
  postIds: listOf(platformIdField, LIMITS.posts),
});
export type MatchingFields = z.infer<typeof matchingFieldsSchema>;

/** Each field on its own. `automationSchemaFor` adds the rules between them. */
export const automationFieldsSchema = z.extend(matchingFieldsSchema, {
  name: optionalText(textField(LIMITS.name)),
  message: requiredText(LIMITS.message),
  buttonLabel: optionalText(textField(LIMITS.buttonLabel)),
  buttonUrl: optionalText(linkField),
  countClicks: offByDefault,
  postDetails: z.prefault(
    z.array(postDetailsSchema).check(z.maxLength(LIMITS.posts, 'too_many')),
    [],
  ),
  requireFollow: offByDefault,
  /** Null means the default, in the user's language. So does a null label. */
  followPrompt: optionalText(textField(LIMITS.followPrompt)),
  followButtonLabel: optionalText(textField(LIMITS.buttonLabel)),
  publicReply: offByDefault,
  publicReplyText: optionalText(textField(LIMITS.publicReply)),
  publicReplyVariants: listOf(
    requiredText(LIMITS.publicReply),
    LIMITS.publicReplyVariants,
  ),
  notify: offByDefault,
  active: z.prefault(z.boolean(), true),
});
export type AutomationFields = z.infer<typeof automationFieldsSchema>;

export interface Automation extends AutomationFields {
  id: string;
  userId: string;
  name: string;
  createdAt: string;
  updatedAt: string;
  repliesThisMonth: number;
}
