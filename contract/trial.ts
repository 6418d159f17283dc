import type {Page} from './fields';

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

export interface TrialResult extends Judgement {
  /** The excluded word that kept the draft from matching. */
  excludedBy: string | null;
  /** Another automation that would answer in the draft's place. */
  winner: {id: string; name: string; onSomePosts: boolean} | null;
}
