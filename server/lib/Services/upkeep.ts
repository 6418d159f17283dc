import {setImmediate} from 'node:timers/promises';
import {remembered, visitEach} from '../Helpers/collections';
import {REPLY_WINDOW} from '../Helpers/reach';
import {DAY, HOUR} from '../Helpers/time';
import {createTimers} from '../Helpers/timers';
import {listConnectedAccountIds} from '../Store/accounts';
import {deleteForgottenBefore} from '../Store/forgottenComments';
import {unlistSomeExpired} from '../Store/listedEvents';
import {deleteSomePacedSends} from '../Store/pacedSends';
import {deleteExpiredPasses} from '../Store/passes';
import {deleteExpiredSessions} from '../Store/sessions';
import {deleteCodesBefore} from '../Store/signInCodes';
import {checkAccount} from './accounts/health';
import type {Context} from './context';
import {finishErasures} from './erasure';
import {sweepAccount, type SweepMemory} from './intake/sweep';
import {CODE_WINDOW} from './users/signIn';

const ACCOUNTS_AT_ONCE = 16;
const ROWS_PER_WRITE = 500;

const visitAccounts = (
  {db, logger, activity}: Context,
  visit: (id: string) => Promise<void>,
): Promise<void> =>
  visitEach(listConnectedAccountIds(db), ACCOUNTS_AT_ONCE, async accountId => {
    await setImmediate();
    if (!activity.signal.aborted) {
      await visit(accountId).catch(err =>
        logger.error({err, accountId}, 'Upkeep failed for an account'),
      );
    }
  });

const prune = async ({db, clock, sockets}: Context): Promise<void> => {
  const now = clock.now();
  const sessions = await db.write(() => {
    deleteCodesBefore(db, now - CODE_WINDOW);
    deleteExpiredPasses(db, now);
    deleteForgottenBefore(db, now - REPLY_WINDOW);
    return deleteExpiredSessions(db, now);
  });
  sessions.forEach(sockets.closeSession);
  let pruned: number;
  do {
    pruned = await db.write(
      () =>
        deleteSomePacedSends(db, now - 2 * HOUR, ROWS_PER_WRITE) +
        unlistSomeExpired(db, now, ROWS_PER_WRITE),
    );
  } while (pruned >= ROWS_PER_WRITE);
};

/** Starts the rounds that run from start-up until the server stops. */
export const startUpkeep = (context: Context): void => {
  const {clock, activity, settings} = context;
  const setTimer = createTimers(clock, activity.signal);
  const repeat = (pause: number, round: () => Promise<void>): void =>
    activity.track(
      round().finally(() =>
        setTimer(round, clock.now() + pause, () => repeat(pause, round)),
      ),
    );

  const sweeps = new Map<string, SweepMemory>();
  const sweep = (id: string): Promise<void> =>
    sweepAccount(
      context,
      id,
      remembered(sweeps, id, () => ({restUntil: 0, nextOlderPost: 0})),
    );

  // Each account is checked daily, and hourly for as long as its check fails.
  const checkedAt = new Map<string, number>();
  const check = async (id: string): Promise<void> => {
    const now = clock.now();
    if (
      now - (checkedAt.get(id) ?? 0) >= DAY &&
      (await checkAccount(context, id))
    ) {
      checkedAt.set(id, now);
    }
  };

  repeat(settings.sweepMs, () => visitAccounts(context, sweep));
  repeat(HOUR, () => visitAccounts(context, check));
  repeat(HOUR, () => finishErasures(context));
  repeat(HOUR, () => prune(context));
};
