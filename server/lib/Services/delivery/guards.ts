import type {Step} from '../../../types/jobs';
import {planAt} from '../../Helpers/plan';
import {hasNeededDetails} from '../../Helpers/postDetails';
import {isRecentReply, reachableUntil} from '../../Helpers/reach';
import {MINUTE} from '../../Helpers/time';
import {findHistory} from '../../Store/events';
import {countQuotaHeld, findAttemptOnChannel} from '../../Store/outbox';
import {CHANNEL_WAIT, park} from '../outbox/jobs';
import type {Guard, Task} from './task';

export const blockedUntil = (until: number, now: number): Step | false =>
  until > now && {kind: 'blocked', until};

export const inTime: Guard = ({event, now}) =>
  now >= reachableUntil(event) && 'too_old';

export const notPaused: Guard = ({context, job, event, automation}) =>
  !automation.active && park(context, job, reachableUntil(event));

export const connected: Guard = ({account}) =>
  account.status !== 'connected' && 'reconnect';

const notMessagedYet: Guard = ({context, event, now}) =>
  isRecentReply(findHistory(context.db, event).lastSentAt, now) &&
  'already_replied';

export const notPromptedYet: Guard = ({context, event, now}) =>
  isRecentReply(findHistory(context.db, event).lastPromptedAt, now) &&
  'already_replied';

export const detailsSet: Guard = ({automation, event}) =>
  !hasNeededDetails(automation, event.postId) && 'no_details';

/** Sends in flight may yet fail, so a comment held back only by them waits. */
const withinQuota: Guard = ({context, user, now}) => {
  const {repliesLeft} = planAt(user, now);
  if (repliesLeft === 0) {
    return 'limit_reached';
  }
  return (
    repliesLeft < Infinity &&
    countQuotaHeld(context.db, user.id) >= repliesLeft && {
      kind: 'blocked',
      until: now + MINUTE,
      orCallEnds: true,
    }
  );
};

/** Calls made while throttled extend the block. */
export const notHeld = ({account, now}: Task): Step | false =>
  blockedUntil(account.heldUntil, now);

export const withinPace: Guard = ({context, account, now}) =>
  blockedUntil(context.replyPace.opensAt(account.id, now), now);

/** One send at a time to a person or thread, so a look-up cannot mistake one for another. */
export const channelFree: Guard = ({context, job, now}) =>
  findAttemptOnChannel(context.db, job.queue, job.channel) !== undefined &&
  park(context, job, now + CHANNEL_WAIT);

/** For anything that leads to the seller's message. */
export const MESSAGE_GUARDS = [
  notPaused,
  notMessagedYet,
  connected,
  detailsSet,
  withinQuota,
  notHeld,
];

/** For a comment's one private reply. */
export const PRIVATE_REPLY_GUARDS = [inTime, ...MESSAGE_GUARDS, withinPace];
