import {displayHandle} from '@replywren/contract';
import {TEXTS} from '../../../locales';
import type {UserRecord} from '../../../types/records';
import {HOUR, MINUTE} from '../../Helpers/time';
import {findEventById} from '../../Store/events';
import {
  findUntoldReplies,
  findUserByEmail,
  setUntoldReplies,
} from '../../Store/users';
import type {Context} from '../context';
import {enqueue, finish, type Handler} from '../outbox/jobs';
import {queueMail, queuePush} from './notices';

/** The first reply is told at once. Those that follow are told together, later. */
export const noteReplyToTell = (
  context: Context,
  user: UserRecord,
  eventId: string,
): void => {
  const {db, clock, pushSender} = context;
  const {count, toldAt} = findUntoldReplies(db, user.id);
  setUntoldReplies(db, user.id, {count: count + 1, eventId, toldAt});
  if (count === 0) {
    enqueue(context, {
      queue: 'push',
      kind: 'reply_digest',
      channel: user.email,
      dueAt: Math.max(clock.now(), toldAt + (pushSender ? MINUTE : HOUR)),
    });
  }
};

const tellReplies = (context: Context, user: UserRecord): void => {
  const {db, clock, pushSender} = context;
  const {count, eventId} = findUntoldReplies(db, user.id);
  setUntoldReplies(db, user.id, {count: 0, eventId: null, toldAt: clock.now()});
  const event = findEventById(db, eventId);
  if (!event) {
    return;
  }
  const texts = TEXTS[user.language];
  const handle = displayHandle(event.platform, event.commenterHandle);
  const notice = texts.replied(handle || texts.someone, count - 1);
  if (pushSender) {
    queuePush(context, user, notice, {screen: 'reply', eventId: event.id});
  } else {
    queueMail(context, user, notice, HOUR);
  }
};

export const sendReplyDigest: Handler = (context, job) => {
  const user = findUserByEmail(context.db, job.channel ?? '');
  if (user) {
    tellReplies(context, user);
  }
  return finish(context, job);
};
