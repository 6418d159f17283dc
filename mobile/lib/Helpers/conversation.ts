import {
  type AutomationFields,
  completeLink,
  composeMessage,
  composePrompt,
  composePublicReply,
  type OutgoingMessage,
  type Sender,
} from '@replywren/contract';

/** What one commenter would see, in order. */
export interface Conversation {
  publicReply: string | null;
  prompt: OutgoingMessage | null;
  message: OutgoingMessage;
  /** The message has a button, but goes as text with the link written out. */
  losesButton: boolean;
}

/** The conversation under the first watched post that has a price or a link. */
export const conversationOf = (
  fields: AutomationFields,
  sender: Sender & {textOnly: boolean},
  commenter: string,
): Conversation => {
  const details = fields.postDetails.find(
    ({postId}) => fields.scope === 'all' || fields.postIds.includes(postId),
  );
  const values = {
    name: commenter,
    price: details?.price?.trim(),
    link: completeLink(details?.link ?? ''),
  };
  const composing = {...sender, values};
  const message = composeMessage(fields, composing);
  return {
    publicReply:
      fields.publicReply && fields.publicReplyText
        ? composePublicReply(fields, values, 0)
        : null,
    prompt: fields.requireFollow ? composePrompt(fields, composing) : null,
    message,
    losesButton: Boolean(
      fields.buttonLabel && fields.buttonUrl && !message.button,
    ),
  };
};
