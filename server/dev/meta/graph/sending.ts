import {DAY, HOUR} from '../../../lib/Helpers/time';
import {ERRORS, type GraphError, invalid, Refusal} from '../errors';
import type {Account, Comment, Message, MessageContent} from '../records';
import {messageAsAccount} from '../writing';
import type {GraphCall, Handler} from './call';
import {readMessageContent} from './messageContent';

type Send = (
  call: GraphCall,
  account: Account,
  recipientId: string,
  content: MessageContent,
) => Message;

/** Why a comment cannot have its one private reply, if it cannot. */
export const privateReplyError = (
  {world, platform}: GraphCall,
  comment: Comment,
): GraphError | null => {
  if (comment.privateReply === 'sent') {
    return ERRORS[`${platform}AlreadyReplied`];
  }
  if (comment.privateReply === 'spoiled' || comment.author !== 'person') {
    return ERRORS.invalidComment;
  }
  return world.clock.now() - comment.createdAt > 7 * DAY
    ? ERRORS[`${platform}TooOld`]
    : null;
};

const isHourFull = ({world, quirks}: GraphCall, account: Account): boolean => {
  const oldestThatCounts = world.messages
    .by('privateReplyOf', account.id)
    .at(-quirks.hourlyCap);
  return world.clock.now() - (oldestThatCounts?.createdAt ?? -Infinity) < HOUR;
};

const sendToComment: Send = (call, account, commentId, content) => {
  const comment = call.world.comments.find(commentId);
  if (comment?.accountId !== account.id || !comment.personId) {
    throw new Refusal(ERRORS.invalidComment);
  }
  const error = isHourFull(call, account)
    ? ERRORS.rateLimited
    : privateReplyError(call, comment);
  if (error) {
    throw new Refusal(error);
  }
  const person = call.world.people.get(comment.personId);
  if (person.blocksMessages) {
    throw new Refusal(ERRORS.blocked);
  }
  const isStranger =
    person.followShowsAt === null && person.lastWroteAt === null;
  if (account.buttonRefusal && isStranger && content.buttons.length > 0) {
    if (account.buttonRefusal === 'spends_reply') {
      comment.privateReply = 'spoiled';
    }
    throw new Refusal(ERRORS.buttonRefused);
  }
  return messageAsAccount(call, person, {
    ...content,
    author: 'app',
    commentId: comment.id,
  });
};

const sendToPerson: Send = (call, account, personId, content) => {
  const {world, platform, params} = call;
  const person = world.people.find(personId);
  if (person?.accountId !== account.id) {
    throw new Refusal(ERRORS.noSuchPerson);
  }
  if (platform === 'facebook' && params.messaging_type !== 'RESPONSE') {
    throw invalid('The parameter messaging_type is required');
  }
  if (person.blocksMessages) {
    throw new Refusal(ERRORS.blocked);
  }
  if (world.clock.now() - (person.lastWroteAt ?? -Infinity) > DAY) {
    throw new Refusal(ERRORS[`${platform}WindowClosed`]);
  }
  return messageAsAccount(call, person, {...content, author: 'app'});
};

export const sendMessage: Handler<Account> = (call, account) => {
  const content = readMessageContent(call.platform, call.params.message);
  const recipient: {comment_id?: unknown; id?: unknown} = JSON.parse(
    call.params.recipient ?? '{}',
  );
  const message = recipient.comment_id
    ? sendToComment(call, account, String(recipient.comment_id), content)
    : sendToPerson(call, account, String(recipient.id), content);
  return {recipient_id: message.personId, message_id: message.id};
};
