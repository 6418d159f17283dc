import {neededDetails, type Post} from '@replywren/contract';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {postsLackingDetails} from '../../../lib/Helpers/postDetails';
import {usePosts} from '../../../lib/Hooks/usePosts';
import {useEditing} from './editing';

interface WatchedPosts {
  /** Latest first: the chosen posts, or for "all posts" those loaded so far. */
  postIds: string[];
  /** Those of them without a price or link that the texts need. */
  lacking: string[];
  accountPosts: UseInfiniteQueryResult<Post[]>;
}

export const useWatchedPosts = (): WatchedPosts => {
  const {draft, fields, account} = useEditing();
  const watchesAll = draft.scope === 'all';
  const usesDetails = draft.hasDetails || neededDetails(fields).length > 0;
  const accountPosts = usePosts(draft.accountId, {
    enabled: account !== undefined && watchesAll && usesDetails,
  });
  const postIds = watchesAll
    ? (accountPosts.data ?? []).map(({id}) => id)
    : [...fields.postIds].reverse();
  return {postIds, lacking: postsLackingDetails(fields, postIds), accountPosts};
};
