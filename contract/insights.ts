import * as z from 'zod/mini';
import type {FailureCode} from './failures';
import {idField, wholeNumber} from './fields';

export const insightsQuerySchema = z.object({
  automationId: z.optional(idField),
  days: z.prefault(wholeNumber(1, 90), 30),
  /** Minutes east of UTC, so that days end at the seller's midnight. */
  utcOffset: z.prefault(wholeNumber(-840, 840), 0),
});
export type InsightsQuery = z.infer<typeof insightsQuerySchema>;

export interface Insights {
  sent: number;
  /** Every day of the range, oldest first; `date` is `YYYY-MM-DD`. */
  days: {date: string; sent: number}[];
  topPosts: {accountId: string; postId: string; sent: number}[];
  /** An empty word stands for "any comment". */
  topWords: {word: string; sent: number}[];
  failures: {failureCode: FailureCode; count: number}[];
  /** People asked to follow, and those of them who went on to get the message. */
  follows: {prompted: number; followed: number};
  /** Messages sent with a counted link, those opened, and all openings. */
  clicks: {messages: number; opened: number; total: number};
}
