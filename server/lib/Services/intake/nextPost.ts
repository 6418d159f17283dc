import type {Settle} from '../../../types/jobs';
import type {PlatformPost} from '../../../types/platform';
import type {AccountRecord} from '../../../types/records';
import {REPLY_WINDOW} from '../../Helpers/reach';
import {findAccount} from '../../Store/accounts';
import {saveAutomation} from '../../Store/automations';
import {findPostNotes, notePost} from '../../Store/posts';
import {
  callPlatform,
  type PlatformCall,
  postIfThere,
} from '../accounts/platformCalls';
import {activeRules} from '../automations/rules';
import type {Context} from '../context';
import {blockedUntil} from '../delivery/guards';
import {finish, type Handler, requeue, retryLater} from '../outbox/jobs';
import {couldBeNextPost, takeComment} from './comments';

const MOST_PAGES = 20;

export const awaitsPost = (
  context: Context,
  accountId: string,
  publishedAt: number | null,
): boolean =>
  activeRules(context, accountId).some(rule =>
    couldBeNextPost(rule, publishedAt),
  );

/** Lists posts, newest first, back to before the oldest "my next post" was set. */
export const listNewPosts =
  (context: Context, accountId: string): PlatformCall<PlatformPost[]> =>
  async (api, access) => {
    const posts: PlatformPost[] = [];
    let cursor: string | undefined;
    for (let pages = 1; ; pages++) {
      const page = await api.listPosts(access, cursor);
      if (!page.ok) {
        return page;
      }
      posts.push(...page.value.items);
      cursor = page.value.nextCursor ?? undefined;
      if (
        !cursor ||
        pages === MOST_PAGES ||
        (posts.length > 0 &&
          !awaitsPost(context, accountId, posts.at(-1)?.createdAt ?? null))
      ) {
        return {...page, value: posts};
      }
    }
  };

/** Ties each "my next post" to the earliest of these that was published since. */
export const bindNextPosts = (
  context: Context,
  accountId: string,
  posts: PlatformPost[],
): void => {
  const oldestFirst = posts
    .toReversed()
    .sort((a, b) => a.createdAt - b.createdAt);
  for (const rule of activeRules(context, accountId)) {
    const next = oldestFirst.find(({createdAt}) =>
      couldBeNextPost(rule, createdAt),
    );
    if (next) {
      saveAutomation(context.db, {
        ...rule.automation,
        scope: 'selected',
        postIds: [next.id],
      });
    }
  }
};

const learnAboutPost = async (
  context: Context,
  account: AccountRecord,
  postId: string,
): Promise<Settle> => {
  // The post is read by itself too, since a new one may not be listed yet.
  const read = await callPlatform(context, account, postIfThere(postId));
  const post = read.ok ? read.value : null;
  const isNew = post && awaitsPost(context, account.id, post.createdAt);
  const listed =
    isNew &&
    (await callPlatform(context, account, listNewPosts(context, account.id)));
  return job => {
    if (!read.ok || (listed && !listed.ok)) {
      return retryLater(context, job);
    }
    notePost(context.db, account.id, postId, {
      publishedAt: post?.createdAt ?? 0,
    });
    if (listed) {
      bindNextPosts(context, account.id, [post, ...listed.value]);
    }
    return requeue(context, job);
  };
};

/** Holds a comment until it is known whether its post is the seller's next post. */
export const findPost: Handler = (context, job) => {
  const now = context.clock.now();
  const {comment} = job.state;
  const account = findAccount(context.db, job.queue);
  if (!account || !comment || now >= comment.createdAt + REPLY_WINDOW) {
    return finish(context, job);
  }
  if (
    !awaitsPost(
      context,
      account.id,
      findPostNotes(context.db, account.id, comment.postId).publishedAt,
    )
  ) {
    takeComment(context, account, comment);
    return finish(context, job);
  }
  if (account.status !== 'connected') {
    return retryLater(context, job);
  }
  return (
    blockedUntil(account.heldUntil, now) || {
      kind: 'call',
      call: () => learnAboutPost(context, account, comment.postId),
    }
  );
};
