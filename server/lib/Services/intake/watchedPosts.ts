import type {ListedComment, PlatformPost} from '../../../types/platform';
import {mayWatch, type Rule} from '../../Helpers/choosing';
import {idKey} from '../../Helpers/platformIds';
import {listAdCopies} from '../../Store/posts';
import {type PlatformCall, postIfThere} from '../accounts/platformCalls';
import type {Context} from '../context';

const MOST_AD_COPIES = 20;

/** Makes a call for one account, and throws when reading must end. */
export type Reader = <Value>(call: PlatformCall<Value>) => Promise<Value>;

/** A place where comments gather: a post, or an ad copy of one. */
export interface WatchedPost {
  id: string;
  postId: string;
  commentCount: number | null;
}

/** All but a "my next post" that has not found its post yet. */
export const isBound = ({automation}: Rule): boolean =>
  automation.scope !== 'next';

/** Those of the recent posts that the rules watch, and what else they watch. */
export const findWatchedPosts = (
  {db}: Context,
  accountId: string,
  rules: Rule[],
  recent: PlatformPost[],
): {listed: WatchedPost[]; unlisted: WatchedPost[]} => {
  const bound = rules.filter(isBound);
  const isWatched = ({postId}: {postId: string}): boolean =>
    bound.some(rule => mayWatch(rule, postId));
  const recentKeys = new Set(recent.map(({id}) => idKey(id)));
  const older = [
    ...new Set(bound.flatMap(({automation}) => automation.postIds)),
  ]
    .filter(id => !recentKeys.has(idKey(id)))
    .map(id => ({id, postId: id}));
  return {
    listed: recent
      .map(({id, commentCount}) => ({id, postId: id, commentCount}))
      .filter(isWatched),
    unlisted: [
      ...listAdCopies(db, accountId, MOST_AD_COPIES).filter(isWatched),
      ...older,
    ].map(post => ({...post, commentCount: null})),
  };
};

/** The post with its comment count, or null if it is gone. */
export const withCommentCount = async (
  read: Reader,
  post: WatchedPost,
): Promise<WatchedPost | null> => {
  const found = await read(postIfThere(post.id));
  return found && {...post, commentCount: found.commentCount};
};

/** A post's comments, newest first. Each page costs a call, so stop when you can. */
export async function* commentPages(
  read: Reader,
  {id, postId}: WatchedPost,
): AsyncGenerator<ListedComment[]> {
  let cursor: string | undefined;
  do {
    const page = await read((api, access) =>
      api.listComments(access, id, cursor),
    );
    yield page.items.map(comment => ({...comment, postId}));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
