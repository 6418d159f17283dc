import type {FailureCode} from './failures';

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
