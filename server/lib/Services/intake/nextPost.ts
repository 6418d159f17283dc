import type {Settle} from '../../../types/jobs';
import type {PlatformPost} from '../../../types/platform';
import type {AccountRecord} from '../../../types/records';
import {REPLY_WINDOW} from '../../Helpers/reach';
import {findAccount} from '../../Store/accounts';
import {findAutomation, saveAutomation} from '../../Store/automations';
import {findEventOfComment} from '../../Store/events';
import {findPostNotes, notePost} from '../../Store/posts';
import {
  callPlatform,
  type PlatformCall,
  postIfThere,
} from '../accounts/platformCalls';
import {activeRules} from '../automations/rules';
import type {Context} from '../context';
import {blockedUntil} from '../delivery/guards';
import {finish, type Handler, park, requeue, retryLater} from '../outbox/jobs';
import {couldBeNextPost, takeComment} from './comments';
import {isBound} from './watchedPosts';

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
    const last = listed || read;
    if (!last.ok) {
      return (last.fault === 'dead_token' ? requeue : retryLater)(context, job);
    }
    notePost(context.db, account.id, postId, {
      publishedAt: post?.createdAt ?? 0,
    });
    if (listed && listed.ok) {
      bindNextPosts(context, account.id, [post, ...listed.value]);
    }
    return requeue(context, job);
  };
};

/** Holds a comment until it is known whether its post is the seller's next post. */
export const findPost: Handler = (context, job) => {
  const {db, clock} = context;
  const {comment, missedOut} = job.state;
  const account = findAccount(db, job.queue);
  if (!account || !comment) {
    return finish(context, job);
  }
  const now = clock.now();
  const deadline = comment.createdAt + REPLY_WINDOW;
  const {publishedAt} = findPostNotes(db, account.id, comment.postId);
  if (now >= deadline || !awaitsPost(context, account.id, publishedAt)) {
    const status = missedOut ? 'needs_reconnect' : account.status;
    takeComment(context, {...account, status}, comment);
    const isPaused =
      findAutomation(db, job.automationId ?? '')?.active === false;
    return isPaused && now < deadline
      ? park(context, job, deadline)
      : finish(context, job);
  }
  if (account.status !== 'connected') {
    // Meta cannot be asked, so a rule that surely watches this post logs the failure.
    const sure = activeRules(context, account.id).filter(isBound);
    takeComment(context, account, comment, sure);
    return findEventOfComment(db, account.id, comment.id)
      ? finish(context, job)
      : retryLater(context, {...job, state: {...job.state, missedOut: true}});
  }
  return (
    blockedUntil(account.heldUntil, now) || {
      kind: 'call',
      call: () => learnAboutPost(context, account, comment.postId),
    }
  );
};
