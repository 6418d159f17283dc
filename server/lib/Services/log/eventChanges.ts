import {
  FAILURE_STATUS,
  type FailureCode,
  type MetaError,
  OUTCOME_WORDING,
  type ReplyEvent,
} from '@replywren/contract';
import type {EventProgress, EventRecord} from '../../../types/records';
import {reachableUntil} from '../../Helpers/reach';
import {toIso} from '../../Helpers/time';
import {findAutomation} from '../../Store/automations';
import {findHistory, saveProgress} from '../../Store/events';
import {getUser} from '../../Store/users';
import type {Context} from '../context';
import {tellLimitOnce} from '../users/quota';

/** Nothing reached these people, for a reason that the seller can put right. */
const WAITING_LIST_CODES: FailureCode[] = [
  'limit_reached',
  'reconnect',
  'messages_off',
  'other_app',
  'busy',
  'no_details',
];

export const toReplyEvent = (
  {db}: Context,
  event: EventRecord,
): ReplyEvent => ({
  id: event.id,
  automationId: event.automationId,
  automationName:
    findAutomation(db, event.automationId)?.name ?? event.automationName,
  accountId: event.accountId,
  platform: event.platform,
  commentId: event.commentId,
  postId: event.postId,
  commenterId: event.commenterId,
  commenterHandle: event.commenterHandle,
  commentText: event.commentText,
  matchedWord: event.matchedWord,
  status: event.status,
  failureCode: event.failureCode,
  failureText:
    event.failureCode && OUTCOME_WORDING.en.failures[event.failureCode],
  metaError: event.metaError && JSON.parse(event.metaError),
  messageSent: event.messageSent,
  publicReplyStatus: event.publicReplyStatus,
  createdAt: toIso(event.createdAt),
  sentAt: event.sentAt === null ? null : toIso(event.sentAt),
  reachableUntil: toIso(reachableUntil(event)),
});

export const announceEvent = (context: Context, event: EventRecord): void =>
  context.db.afterCommit(() =>
    context.sockets.emit(event.userId, 'reply:event', () =>
      toReplyEvent(context, event),
    ),
  );

/** Every change of an event passes through here. */
export const changeEvent = (
  context: Context,
  event: EventRecord,
  changes: Partial<EventProgress>,
): EventRecord => {
  const changed = {...event, ...changes};
  saveProgress(context.db, changed);
  if (
    changed.status !== event.status ||
    changed.publicReplyStatus !== event.publicReplyStatus
  ) {
    announceEvent(context, changed);
  }
  return changed;
};

export const failEvent = (
  context: Context,
  event: EventRecord,
  failureCode: FailureCode,
  error: MetaError | null = null,
): void => {
  const isListed = WAITING_LIST_CODES.includes(failureCode);
  changeEvent(context, event, {
    status: FAILURE_STATUS[failureCode],
    failureCode,
    metaError: error && JSON.stringify(error),
    // A person is listed once: a later comment takes over as the earlier one expires.
    listedFrom: isListed
      ? (findHistory(context.db, event).listedUntil ?? 0)
      : null,
    listedUntil: isListed ? reachableUntil(event) : null,
  });
  if (failureCode === 'limit_reached') {
    tellLimitOnce(context, getUser(context.db, event.userId));
  }
};
