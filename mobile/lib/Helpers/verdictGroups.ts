import type {RecentComment, Verdict} from '@replywren/contract';

/** Those most likely to want an answer come first. */
const ORDER: Verdict[] = ['match', 'near_miss', 'no_match', 'answered'];

export interface VerdictGroup {
  verdict: Verdict;
  comments: RecentComment[];
}

export const groupByVerdict = (comments: RecentComment[]): VerdictGroup[] =>
  ORDER.map(verdict => ({
    verdict,
    comments: comments.filter(comment => comment.verdict === verdict),
  })).filter(group => group.comments.length > 0);
