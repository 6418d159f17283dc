import type {PageQuery, WaitingList} from '@replywren/contract';
import type {AutomationRecord} from '../../../types/records';
import {planAt} from '../../Helpers/plan';
import {hasNeededDetails} from '../../Helpers/postDetails';
import {findAccount} from '../../Store/accounts';
import {findAutomation, listUserAutomations} from '../../Store/automations';
import {countQueuedEvents} from '../../Store/eventLog';
import {countListedByPost, listListedEvents} from '../../Store/listedEvents';
import {getUser} from '../../Store/users';
import type {Context} from '../context';
import {requeueEvent} from '../intake/queueing';
import {readPage} from './eventLog';

const EVENTS_PER_WRITE = 100;

const canAnswerNow = (
  {db}: Context,
  automation: AutomationRecord | undefined,
  postId: string,
): boolean =>
  automation?.active === true &&
  findAccount(db, automation.accountId)?.status === 'connected' &&
  hasNeededDetails(automation, postId);

/** The replies left once those already queued have gone. */
const spareReplies = ({db, clock}: Context, userId: string): number =>
  Math.max(
    0,
    planAt(getUser(db, userId), clock.now()).repliesLeft -
      countQueuedEvents(db, userId),
  );

export const readWaitingList = (
  context: Context,
  userId: string,
  page: PageQuery,
): WaitingList => {
  const {db, clock} = context;
  const now = clock.now();
  let total = 0;
  let answerable = 0;
  for (const automation of listUserAutomations(db, userId)) {
    for (const {postKey, count} of countListedByPost(db, automation.id, now)) {
      total += count;
      answerable += canAnswerNow(context, automation, postKey) ? count : 0;
    }
  }
  return {
    ...readPage(context, page, query =>
      listListedEvents(db, userId, now, query),
    ),
    total,
    releasable: Math.min(answerable, spareReplies(context, userId)),
  };
};

/** Requeues those who can be answered now, oldest first, as far as the quota goes. */
export const releaseWaitingList = async (
  context: Context,
  userId: string,
): Promise<number> => {
  const {db, clock} = context;
  const spare = spareReplies(context, userId);
  let released = 0;
  let cursor: number | undefined = 0;
  while (cursor !== undefined && released < spare) {
    const page: PageQuery = {cursor, limit: EVENTS_PER_WRITE};
    cursor = await db.write(() => {
      const listed = listListedEvents(db, userId, clock.now(), page);
      const chosen = listed
        .filter(event =>
          canAnswerNow(
            context,
            findAutomation(db, event.automationId),
            event.postId,
          ),
        )
        .slice(0, spare - released);
      chosen.forEach(event => requeueEvent(context, event));
      released += chosen.length;
      return listed.at(-1)?.seq;
    });
  }
  return released;
};
