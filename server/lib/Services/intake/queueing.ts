import {v7 as timeOrderedUuid} from 'uuid';
import type {Comment} from '../../../types/incoming';
import type {
  AccountRecord,
  AutomationRecord,
  EventRecord,
} from '../../../types/records';
import {isRecentReply, personOf} from '../../Helpers/reach';
import {findAutomation} from '../../Store/automations';
import {findHistory, insertEvent} from '../../Store/events';
import type {Context} from '../context';
import {announceEvent, changeEvent, failEvent} from '../log/eventChanges';
import {enqueue} from '../outbox/jobs';

/** Its due time is the comment's, which keeps each account's line oldest first. */
const queueDelivery = (context: Context, event: EventRecord): void => {
  const firstKind = findAutomation(context.db, event.automationId)
    ?.requireFollow
    ? 'follow_check'
    : 'message';
  enqueue(context, {
    queue: event.accountId,
    kind: event.promptedAt === null ? firstKind : 'recheck',
    dueAt: event.commentedAt,
    eventSeq: event.seq,
    automationId: event.automationId,
    channel: personOf(event),
  });
};

/** Logs a comment that an automation answers. True if a reply is now on its way. */
export const queueEvent = (
  context: Context,
  account: AccountRecord,
  comment: Comment,
  {automation, word}: {automation: AutomationRecord; word: string},
): boolean => {
  const now = context.clock.now();
  const origin = {
    id: timeOrderedUuid(),
    userId: account.userId,
    accountId: account.id,
    platform: account.platform,
    automationId: automation.id,
    automationName: automation.name,
    commentId: comment.id,
    parentId: comment.parentId,
    postId: comment.postId,
    commenterId: comment.authorId,
    commenterHandle: comment.authorHandle,
    commentText: comment.text,
    matchedWord: word,
    commentedAt: Math.min(comment.createdAt, now),
    createdAt: now,
  };
  // Someone who only got a prompt is no repeat yet: they may follow by now.
  const {hasQueued, lastSentAt} = findHistory(context.db, origin);
  const isRepeat = hasQueued === 1 || isRecentReply(lastSentAt, now);
  const event = insertEvent(context.db, origin, isRepeat);
  if (!event) {
    return false;
  }
  if (isRepeat || account.status !== 'connected') {
    failEvent(context, event, isRepeat ? 'already_replied' : 'reconnect');
    return false;
  }
  announceEvent(context, event);
  queueDelivery(context, event);
  return true;
};

/** Gives an event that reached nobody another try, at the seller's request. */
export const requeueEvent = (context: Context, event: EventRecord): void =>
  queueDelivery(
    context,
    changeEvent(context, event, {
      status: 'queued',
      failureCode: null,
      metaError: null,
      listedUntil: null,
    }),
  );
