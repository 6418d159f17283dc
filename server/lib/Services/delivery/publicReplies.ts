import {composePublicReply} from '@replywren/contract';
import {isWrittenBy} from '../../Helpers/authorship';
import {idKey} from '../../Helpers/platformIds';
import {REPLY_WINDOW, threadChannel, threadOf} from '../../Helpers/reach';
import {takePublicTurn} from '../../Store/tallies';
import {changeEvent} from '../log/eventChanges';
import {enqueue, finish, park} from '../outbox/jobs';
import {blockedUntil, connected, detailsSet, notHeld} from './guards';
import {placeholderValues} from './privateMessage';
import {sending} from './sending';
import type {Guard, Task} from './task';

/** Only once Meta has taken the private reply, so nobody is promised a DM in vain. */
export const queuePublicReply = ({context, event, automation}: Task): void => {
  if (automation?.publicReply) {
    enqueue(context, {
      queue: event.accountId,
      kind: 'public_reply',
      eventSeq: event.seq,
      automationId: event.automationId,
      channel: threadChannel(threadOf(event)),
    });
  }
};

const stillCalledFor: Guard = ({context, job, event, automation, now}) => {
  const deadline = event.commentedAt + REPLY_WINDOW;
  if (!automation.publicReply) {
    return finish(context, job);
  }
  return (
    !automation.active &&
    (now < deadline ? park(context, job, deadline) : 'too_old')
  );
};

const commentingAllowed: Guard = ({account, now}) =>
  blockedUntil(account.publicHeldUntil, now);

export const sendPublicReply = sending({
  countsAsReply: false,
  guards: [stillCalledFor, connected, detailsSet, notHeld, commentingAllowed],
  prepare: task => {
    const {context, event, automation} = task;
    const text = composePublicReply(
      automation,
      placeholderValues(task),
      takePublicTurn(context.db, automation.id),
    );
    return {
      text,
      transmit: (api, access) =>
        api.replyPublicly(access, event.commentId, text),
    };
  },
  lookUp:
    ({event, account}) =>
    async (api, access) => {
      const replies = await api.listReplies(access, threadOf(event));
      // Where Meta hides the author, the text and the time must tell.
      return replies.ok
        ? {
            ok: true,
            value: replies.value.filter(
              reply => !reply.authorId || isWrittenBy(reply, account),
            ),
          }
        : replies;
    },
  delivered: ({context, job, event}, {id}) => {
    changeEvent(context, event, {
      publicReplyStatus: 'sent',
      publicReplyKey: id && idKey(id),
    });
    return finish(context, job);
  },
  giveUp: ({context, job, event}) => {
    changeEvent(context, event, {publicReplyStatus: 'failed'});
    return finish(context, job);
  },
});
