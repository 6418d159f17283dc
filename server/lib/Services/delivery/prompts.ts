import {composePrompt} from '@replywren/contract';
import {personOf} from '../../Helpers/reach';
import {setChannel} from '../../Store/outbox';
import {awaitFollow, tapStillOpen} from './followWait';
import {inTime, MESSAGE_GUARDS, notPromptedYet, withinPace} from './guards';
import {
  addressed,
  composing,
  lookInConversation,
  recordDelivery,
} from './privateMessage';
import {queuePublicReply} from './publicReplies';
import {type Send, sending} from './sending';
import {giveUpEvent, isWanted, readTasksFor, type Task} from './task';

const PROMPT: Pick<Send, 'countsAsReply' | 'lookUp' | 'prepare'> = {
  countsAsReply: false,
  lookUp: lookInConversation,
  prepare: task =>
    addressed(
      task,
      composePrompt(task.automation, composing(task, task.account.textOnly)),
    ),
};

export const sendPrompt = sending({
  ...PROMPT,
  guards: [inTime, notPromptedYet, ...MESSAGE_GUARDS, withinPace],
  giveUp: giveUpEvent,
  delivered: (task, receipt) => {
    const event = recordDelivery(task, receipt, {
      status: 'waiting_follow',
      promptedAt: task.now,
    });
    // Taps find the job by the person's messaging id, which only the receipt may have.
    setChannel(task.context.db, task.job.id, personOf(event));
    queuePublicReply(task);
    return awaitFollow({...task, event});
  },
});

const promptText = (task: Task): string | null =>
  isWanted(task)
    ? composePrompt(task.automation, composing(task, true)).text
    : null;

/** A typed message is the tap for all of a person's waits, and brings each text once. */
export const isRemindedByAnotherWait = (task: Task): boolean =>
  task.event.typedAt !== null &&
  readTasksFor(task.context, task.account.id, task.job.channel).some(
    other =>
      other.event.repromptedAt !== null &&
      promptText(other) === promptText(task),
  );

/** Whatever becomes of the one reminder, the person goes on waiting. */
export const sendReprompt = sending({
  ...PROMPT,
  guards: [tapStillOpen, ...MESSAGE_GUARDS],
  giveUp: awaitFollow,
  delivered: (task, receipt) =>
    awaitFollow({...task, event: recordDelivery(task, receipt, {})}),
});
