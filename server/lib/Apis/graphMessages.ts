import type {OutgoingMessage} from '@replywren/contract';
import * as z from 'zod/mini';
import type {PlatformApi, Receipt} from '../../types/platform';
import {type Graph, mapResult} from './graphClient';
import {graphTime, mapped, maybe, metaId, pageOf, withId} from './graphShapes';

type Messages = Pick<PlatformApi, 'sendMessage' | 'listOwnMessages'>;

/** Where Messenger and Instagram differ. */
interface MessagingDialect {
  inboxOwner(externalId: string): string;
  inbox?: 'messenger';
  messagingType?: 'RESPONSE';
}

const receipt = z.compile(
  mapped(
    z.object({message_id: metaId, recipient_id: maybe(metaId)}),
    (sent): Receipt => ({
      id: sent.message_id,
      recipientId: sent.recipient_id ?? undefined,
    }),
  ),
);

const conversations = pageOf(withId);

// Strict, unlike other lists: a message passed over here would be sent again.
const conversation = z.object({
  messages: z.object({
    data: z.array(
      z.object({
        id: metaId,
        created_time: graphTime,
        from: maybe(withId),
        message: maybe(z.string()),
      }),
    ),
  }),
});

const toWire = ({text, button}: OutgoingMessage, payload: string): object => {
  if (button === null) {
    return {text};
  }
  const {label: title, url} = button;
  const action =
    url === null
      ? {type: 'postback', title, payload}
      : {type: 'web_url', title, url};
  return {
    attachment: {
      type: 'template',
      payload: {template_type: 'button', text, buttons: [action]},
    },
  };
};

export const createMessages = (
  graph: Graph,
  {inboxOwner, inbox, messagingType}: MessagingDialect,
): Messages => ({
  sendMessage: ({externalId, token}, to, outgoing, tapPayload) => {
    const message = toWire(outgoing, tapPayload);
    const json =
      'commentId' in to
        ? {recipient: {comment_id: to.commentId}, message}
        : {
            recipient: {id: to.personId},
            messaging_type: messagingType,
            message,
          };
    return graph(
      {method: 'POST', path: [externalId, 'messages'], token, json},
      receipt,
    );
  },

  listOwnMessages: async ({externalId, token}, personId) => {
    // By person, because listing every conversation times out on large accounts.
    const found = await graph(
      {
        path: [inboxOwner(externalId), 'conversations'],
        token,
        query: {platform: inbox, user_id: personId},
      },
      conversations,
    );
    const thread = found.ok && found.value.items[0];
    if (!thread) {
      return mapResult(found, () => []);
    }
    const read = await graph(
      {
        path: [thread.id],
        token,
        query: {fields: 'messages{id,created_time,from,message}'},
      },
      conversation,
    );
    // An Instagram account has two ids, so its own are those not by the person.
    return mapResult(read, ({messages}) =>
      messages.data
        .filter(({from}) => from !== null && from.id !== personId)
        .map(own => ({
          id: own.id,
          createdAt: own.created_time,
          text: own.message,
        })),
    );
  },
});
