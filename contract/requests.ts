import * as z from 'zod/mini';
import {PLATFORMS} from './account';
import {matchingFieldsSchema} from './automation';
import {EVENT_STATUSES} from './event';
import {
  idField,
  platformIdField,
  requiredText,
  textField,
  wholeNumber,
} from './fields';
import {LIMITS} from './limits';
import {LANGUAGES, SIGN_IN_CODE_LENGTH} from './user';

export const emailField = z
  .string()
  .check(
    z.trim(),
    z.toLowerCase(),
    z.minLength(1, 'required'),
    z.maxLength(254, 'too_long'),
    z.regex(
      /^[\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]+@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u,
      'invalid_email',
    ),
  );

export const codeRequestSchema = z.object({
  email: emailField,
  language: z.optional(z.enum(LANGUAGES)),
});

export const sessionRequestSchema = z.extend(codeRequestSchema, {
  code: z.string().check(
    z.overwrite(code => code.normalize('NFKC').replace(/[\s\p{Cf}-]/gu, '')),
    z.length(SIGN_IN_CODE_LENGTH, 'invalid'),
  ),
});

export const userChangeSchema = z.object({language: z.enum(LANGUAGES)});

export const pushTokenSchema = z.object({
  pushToken: z.nullable(requiredText(4096)),
});

export const receiptSchema = z.object({receipt: requiredText(100_000)});

export const connectionRequestSchema = z.object({platform: z.enum(PLATFORMS)});

export const connectionChoiceSchema = z.object({
  externalIds: z
    .array(platformIdField)
    .check(
      z.minLength(1, 'required'),
      z.maxLength(LIMITS.accountsPerUser, 'too_many'),
    ),
});

export const accountChangeSchema = z.object({textOnly: z.boolean()});

export const postsQuerySchema = z.object({cursor: z.optional(textField(2000))});

export const postParamsSchema = z.object({postId: platformIdField});

export const answerSchema = z.object({
  commentIds: z
    .array(platformIdField)
    .check(
      z.minLength(1, 'required'),
      z.maxLength(LIMITS.answersAtOnce, 'too_many'),
    ),
});

export const trialSchema = z.object({
  text: textField(LIMITS.trialComment),
  draft: matchingFieldsSchema,
  /** The saved automation that the draft would replace. */
  automationId: z.optional(idField),
});
export type Trial = z.infer<typeof trialSchema>;

export const eventFiltersSchema = z.object({
  automationId: z.optional(idField),
  status: z.optional(z.enum(EVENT_STATUSES)),
  /** Any part of a handle. */
  search: z.optional(textField(100)),
});
export type EventFilters = z.infer<typeof eventFiltersSchema>;

export const pageQuerySchema = z.object({
  cursor: z.optional(wholeNumber(0, Number.MAX_SAFE_INTEGER)),
  limit: z.prefault(wholeNumber(1, LIMITS.pageSize), 50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const insightsQuerySchema = z.object({
  automationId: z.optional(idField),
  days: z.prefault(wholeNumber(1, 90), 30),
  /** Minutes east of UTC, so that days end at the seller's midnight. */
  utcOffset: z.prefault(wholeNumber(-840, 840), 0),
});
export type InsightsQuery = z.infer<typeof insightsQuerySchema>;
