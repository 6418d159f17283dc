import type {ListedComment} from '../../../types/platform';
import type {AccountRecord} from '../../../types/records';
import {REPLY_WINDOW} from '../../Helpers/reach';
import {MINUTE, toWholeSecond} from '../../Helpers/time';
import {findAccount} from '../../Store/accounts';
import {findPostNotes, notePost} from '../../Store/posts';
import {findUnchangedConnection} from '../accounts/accountState';
import {callPlatform} from '../accounts/platformCalls';
import {activeRules} from '../automations/rules';
import type {Context} from '../context';
import {takeComment} from './comments';
import {handAnswersAmong} from './handAnswers';
import {awaitsPost, bindNextPosts, listNewPosts} from './nextPost';
import {
  commentPages,
  findWatchedPosts,
  isBound,
  type Reader,
  type WatchedPost,
  withCommentCount,
} from './watchedPosts';

/** A comment can show in Meta's list a while after its own time. */
const OVERLAP = 10 * MINUTE;
/** A new reply can hide under an old comment. This many old ones are searched. */
const MOST_OLD_COMMENTS = 500;
/** Each older chosen post costs a call, so one sweep takes this many, in turn. */
const OLDER_POSTS_PER_SWEEP = 25;

/** What one account's sweeps remember from one to the next. */
export interface SweepMemory {
  restUntil: number;
  nextOlderPost: number;
}

/** Ends the reading of one post, or with `restUntil` set, of the account. */
class ReadingEnded extends Error {}

const readerFor =
  (context: Context, account: AccountRecord, memory: SweepMemory): Reader =>
  async call => {
    const {clock, activity, settings} = context;
    const current = findUnchangedConnection(context, account);
    if (
      !current ||
      activity.signal.aborted ||
      clock.now() < Math.max(memory.restUntil, current.heldUntil)
    ) {
      throw new ReadingEnded();
    }
    const result = await callPlatform(context, account, call);
    const isThrottled = !result.ok && result.fault === 'throttled';
    memory.restUntil =
      clock.now() + (result.restMs ?? (isThrottled ? settings.sweepMs : 0));
    if (!result.ok) {
      throw new ReadingEnded();
    }
    return result.value;
  };

const unlessReadingEnds = <Value>(
  reading: Promise<Value>,
): Promise<Value | null> =>
  reading.catch(error => {
    if (!(error instanceof ReadingEnded)) {
      throw error;
    }
    return null;
  });

/** Only automations that were already watching when the comment was made may answer it. */
const takeMissedComment = (
  context: Context,
  used: AccountRecord,
  comment: ListedComment,
): void => {
  const account = findUnchangedConnection(context, used);
  if (account) {
    // A "my next post" that this sweep could not bind watches none of its posts.
    const rules = activeRules(context, account.id).filter(
      rule =>
        isBound(rule) && rule.automation.watchingSince <= comment.createdAt,
    );
    takeComment(context, account, comment, rules);
  }
};

/** Reads back to `since`, and on past it while fewer new comments show than expected. */
const readSince = async (
  pages: AsyncIterable<ListedComment[]>,
  since: number,
  expected: number,
): Promise<{comments: ListedComment[]; isWhole: boolean}> => {
  const comments: ListedComment[] = [];
  const readPages = async (): Promise<true> => {
    let [fresh, old] = [0, 0];
    for await (const page of pages) {
      comments.push(...page);
      fresh += page.filter(
        ({createdAt}) => createdAt >= toWholeSecond(since),
      ).length;
      old += page.filter(({createdAt}) => createdAt < since - OVERLAP).length;
      if (old > (fresh >= expected ? 0 : MOST_OLD_COMMENTS)) {
        break;
      }
    }
    return true;
  };
  // On a busy post Meta may never allow a whole reading, so part of one counts.
  return {comments, isWhole: (await unlessReadingEnds(readPages())) ?? false};
};

const sweepPost = async (
  context: Context,
  account: AccountRecord,
  read: Reader,
  post: WatchedPost,
): Promise<void> => {
  const {db, clock} = context;
  const {commentCount} = post;
  const notes = findPostNotes(db, account.id, post.id);
  if (commentCount === (notes.commentCount ?? 0)) {
    return;
  }
  const readAt = clock.now();
  const watchedSince = Math.min(
    ...activeRules(context, account.id).map(
      ({automation}) => automation.watchingSince,
    ),
  );
  const earliest = Math.max(
    readAt - REPLY_WINDOW,
    account.connectedAt,
    watchedSince,
  );
  const lastReadAt = Math.max(earliest, notes.readAt ?? 0);
  const expected =
    notes.commentCount === null ? 0 : (commentCount ?? 0) - notes.commentCount;

  const {comments, isWhole} = await readSince(
    commentPages(read, post),
    lastReadAt,
    expected,
  );
  const isAnsweredByHand = handAnswersAmong(context, account, comments);
  const missed = comments
    .filter(
      comment => comment.createdAt >= earliest && !isAnsweredByHand(comment),
    )
    .reverse()
    .sort((a, b) => a.createdAt - b.createdAt);

  await db.writeEach(missed, comment =>
    takeMissedComment(context, account, comment),
  );
  if (isWhole) {
    await db.write(
      () =>
        findUnchangedConnection(context, account) &&
        notePost(db, account.id, post.id, {commentCount, readAt}),
    );
  }
};

const sweep = async (
  context: Context,
  account: AccountRecord,
  memory: SweepMemory,
): Promise<void> => {
  const read = readerFor(context, account, memory);
  const recent = await read(listNewPosts(context, account.id));
  if (awaitsPost(context, account.id, null)) {
    await context.db.write(() => bindNextPosts(context, account.id, recent));
  }
  const {listed, unlisted} = findWatchedPosts(
    context,
    account.id,
    activeRules(context, account.id),
    recent,
  );
  for (const post of listed) {
    await sweepPost(context, account, read, post);
  }
  const start =
    memory.nextOlderPost < unlisted.length ? memory.nextOlderPost : 0;
  memory.nextOlderPost = start + OLDER_POSTS_PER_SWEEP;
  for (const older of unlisted.slice(start, memory.nextOlderPost)) {
    const post = await unlessReadingEnds(withCommentCount(read, older));
    if (post) {
      await sweepPost(context, account, read, post);
    }
  }
};

/** Some comments never fire a webhook, so the watched posts are read for them. */
export const sweepAccount = async (
  context: Context,
  id: string,
  memory: SweepMemory,
): Promise<void> => {
  const account = findAccount(context.db, id);
  if (account && activeRules(context, id).length > 0) {
    await unlessReadingEnds(sweep(context, account, memory));
  }
};
