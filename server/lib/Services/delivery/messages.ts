import {composeMessage} from '@replywren/contract';
import {idKey} from '../../Helpers/platformIds';
import {withCountedLinks} from '../log/clicks';
import {finish, HANDLED} from '../outbox/jobs';
import {countReply} from '../users/quota';
import {noteReplyToTell} from '../users/replyDigest';
import {tapStillOpen} from './followWait';
import {MESSAGE_GUARDS, PRIVATE_REPLY_GUARDS} from './guards';
import {
  addressed,
  composing,
  lookInConversation,
  recordDelivery,
} from './privateMessage';
import {queuePublicReply} from './publicReplies';
import {type Send, sending} from './sending';
import {giveUpEvent, isWanted, readTasksFor, type Task} from './task';

const plainText = (task: Task): string | null =>
  isWanted(task)
    ? composeMessage(task.automation, composing(task, true)).text
    : null;

/** Whether the message just sent gave a waiting person what they wait for. */
const answers = (sent: Task, wait: Task): boolean => {
  const sameAutomation = wait.event.automationId === sent.event.automationId;
  const samePost = idKey(wait.event.postId) === idKey(sent.event.postId);
  // A typed message settles all of a person's waits, with each text sent once.
  const goTogether =
    wait.event.typedAt !== null ||
    (sameAutomation && sent.event.promptedAt === null);
  return (
    (sameAutomation && samePost) ||
    (goTogether && plainText(wait) === plainText(sent))
  );
};

const closeAnsweredWaits = (sent: Task): void =>
  readTasksFor(sent.context, sent.account.id, sent.job.channel)
    .filter(
      ({event, job}) => event.promptedAt !== null && job.attemptedAt === null,
    )
    .filter(wait => answers(sent, wait))
    .forEach(wait => giveUpEvent(wait, 'already_replied'));

const MESSAGE: Omit<Send, 'guards'> = {
  countsAsReply: true,
  giveUp: giveUpEvent,
  lookUp: lookInConversation,
  prepare: task => {
    const {context, event, account, automation} = task;
    // Instagram refuses buttons only to people who have not written yet.
    const message = composeMessage(
      automation,
      composing(task, account.textOnly && event.tappedAt === null),
    );
    return addressed(
      task,
      automation.countClicks
        ? withCountedLinks(context, event, message)
        : message,
    );
  },
  delivered: (task, receipt) => {
    const {context, job, event, user, automation, now} = task;
    finish(context, job);
    recordDelivery(task, receipt, {status: 'sent', sentAt: now});
    countReply(context, user, event.automationId);
    closeAnsweredWaits(task);
    if (event.promptedAt === null) {
      queuePublicReply(task);
    }
    if (automation?.notify) {
      noteReplyToTell(context, user, event.id);
    }
    return HANDLED;
  },
};

export const sendMessage = sending({...MESSAGE, guards: PRIVATE_REPLY_GUARDS});

/** The message for someone who was prompted and has tapped. It is outside the pace. */
export const sendFollowUp = sending({
  ...MESSAGE,
  guards: [tapStillOpen, ...MESSAGE_GUARDS],
});
