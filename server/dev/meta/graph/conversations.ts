import {SECOND} from '../../../lib/Helpers/time';
import {ERRORS, invalid, Refusal} from '../errors';
import {graphTime} from '../http';
import {identity} from '../payloads';
import type {Account, Person} from '../records';
import type {GraphCall, Handler} from './call';
import {selectFields} from './fields';
import {expansion, pageOf} from './paging';

/** A conversation's id is this, followed by the person's. */
export const CONVERSATION_PREFIX = 'thread';

const MESSAGES_WITH_DETAILS = 20;

const latestReads = new WeakMap<Account, number[]>();

const countRead = ({world, quirks}: GraphCall, account: Account): void => {
  const now = world.clock.now();
  const reads = (latestReads.get(account) ?? []).filter(
    time => now - time < SECOND,
  );
  if (reads.length >= quirks.conversationReadsPerSecond) {
    throw new Refusal(ERRORS.rateLimited);
  }
  latestReads.set(account, [...reads, now]);
};

export const listMessages: Handler<Person> = (call, person) => {
  const {world, platform, params} = call;
  const account = world.accountOf(person);
  return pageOf(call, {
    edge: `${CONVERSATION_PREFIX}${person.id}/messages`,
    items: world.messages.by('person', person.id).slice(-MESSAGES_WITH_DETAILS),
    newestFirst: true,
    largestPage: MESSAGES_WITH_DETAILS,
    show: ({id, createdAt, author, text, buttons}) => {
      const [from, to] =
        author === 'person' ? [person, account] : [account, person];
      return selectFields(
        {
          id,
          created_time: graphTime(createdAt),
          from: identity(platform, from),
          to: {data: [identity(platform, to)]},
          // Meta shows no text for a template.
          message: buttons.length > 0 ? '' : text,
        },
        params.fields ?? 'created_time',
      );
    },
  });
};

export const readConversation: Handler<Person> = (call, person) =>
  selectFields(
    {
      id: `${CONVERSATION_PREFIX}${person.id}`,
      messages: params => listMessages(expansion(call, params), person),
    },
    call.params.fields ?? 'id',
  );

export const findConversation: Handler<Account> = (call, account) => {
  const {world, params} = call;
  if (!params.user_id) {
    throw invalid('Ask by user_id: a list of all conversations times out');
  }
  countRead(call, account);
  const person = world.people.find(params.user_id);
  const exists =
    person?.accountId === account.id &&
    world.messages.by('person', person.id).length > 0;
  return {data: exists ? [readConversation(call, person)] : []};
};
