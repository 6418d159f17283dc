import {setImmediate} from 'node:timers/promises';
import {
  LIMITS,
  type RecentComment,
  type RecentComments,
} from '@replywren/contract';
import type {ListedComment} from '../../../types/platform';
import type {AutomationRecord, EventRecord} from '../../../types/records';
import {compileRule} from '../../Helpers/choosing';
import {visitEach} from '../../Helpers/collections';
import {owned} from '../../Helpers/errors';
import {idKey} from '../../Helpers/platformIds';
import {REPLY_WINDOW} from '../../Helpers/reach';
import {toIso} from '../../Helpers/time';
import {findAccount} from '../../Store/accounts';
import {findEventOfComment, reassignEvent} from '../../Store/events';
import {ownAccount} from '../accounts/accounts';
import {askPlatform} from '../accounts/platformCalls';
import {ownAutomation} from '../automations/automations';
import {judge} from '../automations/trial';
import type {Context} from '../context';
import {isFromSeller} from './comments';
import {handAnswersAmong} from './handAnswers';
import {listNewPosts} from './nextPost';
import {queueEvent, requeueEvent} from './queueing';
import {
  commentPages,
  findWatchedPosts,
  type Reader,
  type WatchedPost,
  withCommentCount,
} from './watchedPosts';

// The seller waits while these are read, and Meta rations the calls.
const MOST_POSTS = 100;
const MOST_COMMENTS = 2 * LIMITS.answersAtOnce;
const POSTS_AT_ONCE = 6;

interface Found extends ListedComment {
  isAnsweredByHand: boolean;
}

/** Visitors' comments of the last 7 days on the watched posts. They are not stored. */
const gather = async (
  context: Context,
  automation: AutomationRecord,
): Promise<{found: Found[]; partial: boolean}> => {
  const account = owned(
    findAccount(context.db, automation.accountId),
    automation.userId,
  );
  const read: Reader = call => askPlatform(context, account, call);
  const since = context.clock.now() - REPLY_WINDOW;
  const recent = await read(listNewPosts(context, account.id));
  const {listed, unlisted} = findWatchedPosts(
    context,
    account.id,
    [compileRule(automation)],
    recent,
  );
  const posts = [...listed, ...unlisted];

  const found: Found[] = [];
  let partial = posts.length > MOST_POSTS;
  const readRecent = async (post: WatchedPost): Promise<ListedComment[]> => {
    const comments: ListedComment[] = [];
    for await (const page of commentPages(read, post)) {
      comments.push(...page);
      if (page.some(({createdAt}) => createdAt <= since)) {
        break;
      }
      if (found.length + comments.length >= MOST_COMMENTS) {
        partial = true;
        break;
      }
    }
    return comments;
  };
  await visitEach(posts.slice(0, MOST_POSTS), POSTS_AT_ONCE, async watched => {
    const post = listed.includes(watched)
      ? watched
      : await withCommentCount(read, watched);
    const comments =
      post && post.commentCount !== 0 ? await readRecent(post) : [];
    const isAnsweredByHand = handAnswersAmong(context, account, comments);
    found.push(
      ...comments
        .filter(
          comment =>
            comment.createdAt > since &&
            !isFromSeller(context, account, comment),
        )
        .map(comment => ({
          ...comment,
          isAnsweredByHand: isAnsweredByHand(comment),
        })),
    );
  });
  return {found: found.sort((a, b) => b.createdAt - a.createdAt), partial};
};

/** Anything that did or may have reached the person counts, so nobody is messaged twice. */
const isAnswered = (comment: Found, event: EventRecord | undefined): boolean =>
  comment.isAnsweredByHand ||
  (event !== undefined &&
    (event.promptedAt !== null ||
      [null, 'already_replied', 'unconfirmed'].includes(event.failureCode)));

export const listRecentComments = async (
  context: Context,
  userId: string,
  automationId: string,
): Promise<RecentComments> => {
  const automation = ownAutomation(context, userId, automationId);
  const rule = compileRule(automation);
  const {found, partial} = await gather(context, automation);
  const items: RecentComment[] = [];
  for (const comment of found) {
    // Looking for near misses in long comments must not hold up replies.
    await setImmediate();
    items.push({
      commentId: comment.id,
      postId: comment.postId,
      commenterHandle: comment.authorHandle,
      text: comment.text,
      createdAt: toIso(comment.createdAt),
      ...(isAnswered(
        comment,
        findEventOfComment(context.db, automation.accountId, comment.id),
      )
        ? {verdict: 'answered', word: null}
        : judge(rule, comment.text, comment.parentId === null)),
    });
  }
  return {items, nextCursor: null, partial};
};

/** Answers the ticked comments, which are read again so that only real ones count. */
export const answerComments = async (
  context: Context,
  userId: string,
  automationId: string,
  commentIds: string[],
): Promise<number> => {
  const automation = ownAutomation(context, userId, automationId);
  const rule = compileRule(automation);
  const ticked = new Set(commentIds.map(idKey));
  const {found} = await gather(context, automation);

  const answer = (comment: Found): boolean => {
    const account = ownAccount(context, userId, automation.accountId);
    const event = findEventOfComment(context.db, account.id, comment.id);
    if (isAnswered(comment, event)) {
      return false;
    }
    const word =
      judge(rule, comment.text, comment.parentId === null).word ?? '';
    if (!event) {
      return queueEvent(context, account, comment, {automation, word});
    }
    // A comment has one event, which another automation may have logged.
    const taken = {
      ...event,
      automationId,
      automationName: automation.name,
      matchedWord: word,
    };
    reassignEvent(context.db, taken);
    requeueEvent(context, taken);
    return true;
  };
  const oldestFirst = found.filter(({id}) => ticked.has(idKey(id))).reverse();
  const outcomes = await context.db.writeEach(oldestFirst, answer);
  return outcomes.filter(Boolean).length;
};
