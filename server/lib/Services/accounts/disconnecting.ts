import {setTimeout} from 'node:timers/promises';
import type {AccountRecord} from '../../../types/records';
import {SECOND} from '../../Helpers/time';
import {listAccountAutomations} from '../../Store/automations';
import {deleteUnloggedComments} from '../../Store/outbox';
import {reviewWaitingJobs, reviseAutomation} from '../automations/revision';
import type {Context} from '../context';
import {ownAccount} from './accounts';
import {publishAccount} from './accountState';
import {callPlatform} from './platformCalls';

const FAREWELL_WAIT = 5 * SECOND;

/** Erases the token and pauses the automations. The outbox then skips what waited. */
export const closeConnection = (
  context: Context,
  account: AccountRecord,
): void => {
  for (const automation of listAccountAutomations(context.db, account.id)) {
    if (automation.active) {
      reviseAutomation(context, automation, {
        active: false,
        pausedByDisconnect: true,
      });
    } else {
      reviewWaitingJobs(context, automation);
    }
  }
  deleteUnloggedComments(context.db, account.id);
  publishAccount(context, {
    ...account,
    status: 'disconnected',
    sealedToken: null,
    renewTokenAt: null,
    problem: null,
  });
};

/** Leaving never depends on Meta: its answer is awaited briefly, and ignored. */
export const awaitBriefly = async (
  farewell: Promise<unknown>,
): Promise<void> => {
  await Promise.race([farewell, setTimeout(FAREWELL_WAIT, null, {ref: false})]);
};

export const unsubscribe = (
  context: Context,
  account: AccountRecord,
): Promise<unknown> =>
  callPlatform(context, account, (api, access) => api.unsubscribe(access));

export const disconnectAccount = async (
  context: Context,
  userId: string,
  id: string,
): Promise<void> => {
  const account = await context.db.write(() => {
    const current = ownAccount(context, userId, id);
    closeConnection(context, current);
    return current;
  });
  await awaitBriefly(unsubscribe(context, account));
};
