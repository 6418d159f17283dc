import type {Page, Post} from '@replywren/contract';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {BY_CURSOR} from './paging';
import {queryKeys} from './queryKeys';
import {useBackend} from './useSession';

type PostPages = InfiniteData<Page<Post>>;

/** A post published between two pages pushes one onto both. */
const distinctPosts = ({pages}: PostPages): Post[] => [
  ...new Map(
    pages.flatMap(page => page.items).map(post => [post.id, post]),
  ).values(),
];

/** An account's posts, newest first. */
export const usePosts = (
  accountId: string,
  {enabled} = {enabled: true},
): UseInfiniteQueryResult<Post[]> => {
  const backend = useBackend();
  return useInfiniteQuery({
    queryKey: queryKeys.posts(accountId),
    queryFn: ({pageParam}) => backend.listPosts(accountId, pageParam),
    ...BY_CURSOR,
    select: distinctPosts,
    enabled,
    // A refetch asks Meta for every page again, so the list is read once a visit.
    staleTime: Infinity,
    gcTime: 0,
  });
};

/** Starts again from the first page. */
export const useReloadPosts = (accountId: string): (() => void) => {
  const client = useQueryClient();
  return () => client.resetQueries({queryKey: queryKeys.posts(accountId)});
};

/** One post, which costs no request if its page is loaded. */
export const usePost = (
  accountId: string,
  postId: string,
): UseQueryResult<Post> => {
  const backend = useBackend();
  const client = useQueryClient();
  return useQuery({
    queryKey: queryKeys.post(accountId, postId),
    queryFn: () => backend.getPost(accountId, postId),
    initialData: () =>
      client
        .getQueryData<PostPages>(queryKeys.posts(accountId))
        ?.pages.flatMap(page => page.items)
        .find(({id}) => id === postId),
    staleTime: Infinity,
    // A deleted post is not asked for again by each row that scrolls into view.
    retryOnMount: false,
  });
};
