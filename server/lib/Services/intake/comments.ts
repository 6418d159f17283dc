import type {Comment} from '../../../types/incoming';
import type {AccountRecord} from '../../../types/records';
import {isWrittenBy} from '../../Helpers/authorship';
import {chooseMatch, mayWatch} from '../../Helpers/choosing';
import {readComment} from '../../Helpers/matching';
import {REPLY_WINDOW, threadChannel} from '../../Helpers/reach';
import {toWholeSecond} from '../../Helpers/time';
import {listAccountsInUse} from '../../Store/accounts';
import {isRecordedPublicReply} from '../../Store/events';
import {findAttemptOnChannel} from '../../Store/outbox';
import {findPostNotes} from '../../Store/posts';
import {type ActiveRule, activeRules} from '../automations/rules';
import type {Context} from '../context';
import {enqueue} from '../outbox/jobs';
import {queueEvent} from './queueing';

/** Our public reply can come back as a comment before its own call has returned. */
export const isAppReply = (
  {db}: Context,
  accountId: string,
  {id, parentId, text}: Comment,
): boolean =>
  parentId !== null &&
  (isRecordedPublicReply(db, id) ||
    findAttemptOnChannel(db, accountId, threadChannel(parentId))?.state.text ===
      text);

export const isFromSeller = (
  context: Context,
  account: AccountRecord,
  comment: Comment,
): boolean =>
  listAccountsInUse(context.db, account.userId).some(
    own => own.platform === account.platform && isWrittenBy(comment, own),
  ) || isAppReply(context, account.id, comment);

export const couldBeNextPost = (
  {automation}: ActiveRule,
  publishedAt: number | null,
): boolean =>
  automation.scope === 'next' &&
  (publishedAt ?? Infinity) >= toWholeSecond(automation.scopeSince);

const watches = ({db}: Context, rule: ActiveRule, postId: string): boolean =>
  rule.automation.scope === 'next'
    ? couldBeNextPost(
        rule,
        findPostNotes(db, rule.automation.accountId, postId).publishedAt,
      )
    : mayWatch(rule, postId);

/** Where every comment enters, from a webhook or the sweep. No match writes nothing. */
export const takeComment = (
  context: Context,
  account: AccountRecord,
  comment: Comment,
  rules = activeRules(context, account.id),
): void => {
  const watching = rules.filter(rule => watches(context, rule, comment.postId));
  const match =
    watching.length > 0 &&
    chooseMatch(watching, readComment(comment.text), comment.parentId === null);
  if (!match || isFromSeller(context, account, comment)) {
    return;
  }
  const {automation} = match.rule;
  const isInTime = context.clock.now() < comment.createdAt + REPLY_WINDOW;
  if (automation.scope === 'next' && isInTime) {
    enqueue(context, {
      queue: account.id,
      kind: 'find_post',
      automationId: automation.id,
      state: {comment},
    });
  } else {
    queueEvent(context, account, comment, {automation, word: match.word});
  }
};
