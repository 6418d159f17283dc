import type {
  Composing,
  OutgoingMessage,
  PlaceholderValues,
} from '@replywren/contract';
import type {Receipt} from '../../../types/platform';
import type {EventProgress, EventRecord} from '../../../types/records';
import {detailsOf} from '../../Helpers/postDetails';
import {personOf, tapPayloadOf} from '../../Helpers/reach';
import {unlistSiblings} from '../../Store/events';
import {clearProblem} from '../accounts/accountState';
import {changeEvent} from '../log/eventChanges';
import type {Attempt, Send} from './sending';
import type {Task, WantedTask} from './task';

// What messages and prompts share.

export const placeholderValues = ({
  automation,
  event,
}: WantedTask): PlaceholderValues => {
  const {price, link} = detailsOf(automation, event.postId);
  return {name: event.commenterHandle, price, link};
};

export const composing = (task: WantedTask, textOnly: boolean): Composing => ({
  platform: task.account.platform,
  accountName: task.account.name,
  language: task.user.language,
  values: placeholderValues(task),
  textOnly: textOnly || task.job.state.buttonRefused === true,
});

/** The first send answers the comment. A prompt spends that, so later ones go to the person. */
export const addressed = ({event}: Task, message: OutgoingMessage): Attempt => {
  const personId = event.promptedAt !== null && personOf(event);
  const recipient = personId ? {personId} : {commentId: event.commentId};
  return {
    text: message.text,
    hasButton: message.button !== null,
    transmit: (api, access) =>
      api.sendMessage(access, recipient, message, tapPayloadOf(event)),
  };
};

export const lookInConversation: Send['lookUp'] = ({event}) => {
  const personId = personOf(event);
  return personId
    ? (api, access) => api.listOwnMessages(access, personId)
    : null;
};

export const recordDelivery = (
  {context, job, event, account}: Task,
  receipt: Receipt,
  changes: Partial<EventProgress>,
): EventRecord => {
  clearProblem(context, account);
  unlistSiblings(context.db, event);
  return changeEvent(context, event, {
    messageSent: job.state.text ?? '',
    messageIds: receipt.id
      ? `${event.messageIds}${receipt.id} `
      : event.messageIds,
    recipientId: receipt.recipientId ?? event.recipientId,
    ...changes,
  });
};
