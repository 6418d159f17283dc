import {neededDetails, type Post} from '@replywren/contract';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {rowsOf} from '../../../lib/Helpers/eventPages';
import {postsLackingDetails} from '../../../lib/Helpers/postDetails';
import {usePosts} from '../../../lib/Hooks/usePosts';
import {useWaitingList} from '../../../lib/Hooks/useWaitingList';
import {useEditing} from './editing';

interface WatchedPosts {
  /**
   * The chosen posts, latest first. For "all posts": those where someone waits
   * for a detail, however old, and then those loaded so far.
   */
  postIds: string[];
  /** Those of them without a price or link that the texts need. */
  lacking: string[];
  accountPosts: UseInfiniteQueryResult<Post[]>;
}

export const useWatchedPosts = (): WatchedPosts => {
  const {draft, fields, account} = useEditing();
  const watchesAll = draft.scope === 'all';
  const usesDetails = draft.hasDetails || neededDetails(fields).length > 0;
  const enabled = account !== undefined && watchesAll && usesDetails;
  const accountPosts = usePosts(draft.accountId, {enabled});
  const waiting = useWaitingList({enabled}).data;
  const awaited = (waiting ? rowsOf(waiting) : [])
    .filter(
      ({accountId, failureCode}) =>
        accountId === draft.accountId && failureCode === 'no_details',
    )
    .map(({postId}) => postId);
  const loaded = (accountPosts.data ?? []).map(({id}) => id);
  const postIds = watchesAll
    ? [...new Set([...awaited, ...loaded])]
    : [...fields.postIds].reverse();
  return {postIds, lacking: postsLackingDetails(fields, postIds), accountPosts};
};
