import * as z from 'zod/mini';
import {matchingFieldsSchema} from './automation';
import {idField, type Page, platformIdField, textField} from './fields';
import {LIMITS} from './limits';

export type Verdict = 'match' | 'near_miss' | 'no_match' | 'answered';

export interface Judgement {
  verdict: Verdict;
  /** The trigger that matched, or for a near miss the word as it was typed. */
  word: string | null;
}

export interface RecentComment extends Judgement {
  commentId: string;
  postId: string;
  commenterHandle: string;
  text: string;
  createdAt: string;
}

export interface RecentComments extends Page<RecentComment> {
  /** There were more comments than one look reads; these are the newest. */
  partial: boolean;
}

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

export interface TrialResult extends Judgement {
  /** The excluded word that kept the draft from matching. */
  excludedBy: string | null;
  /** Another automation that would answer in the draft's place. */
  winner: {id: string; name: string; onSomePosts: boolean} | null;
}
