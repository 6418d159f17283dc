import {randomBytes} from 'node:crypto';
import type {Platform} from '@replywren/contract';
import type {AccountRecord} from '../../types/records';
import type {Database} from '../Compat/database';
import {
  listAccountsBeingErased,
  listAccountsEverUsed,
  listAccountsOfIdentity,
  saveAccount,
} from '../Store/accounts';
import {
  type DeletionRequest,
  findDeletionRequest,
  listOpenDeletionCodes,
  saveDeletionRequest,
} from '../Store/deletionRequests';
import {
  deleteEvents,
  listCommenterEventSeqs,
  listEventSeqs,
} from '../Store/events';
import {markForgotten} from '../Store/forgottenComments';
import {deleteJobsOnChannel} from '../Store/outbox';
import {deleteUserPacedSends} from '../Store/pacedSends';
import {deletePostNotes} from '../Store/posts';
import {deleteSessionsOf} from '../Store/sessions';
import {deleteCodesOf} from '../Store/signInCodes';
import {
  deleteUser,
  getUser,
  listErasingUserIds,
  markUserErasing,
} from '../Store/users';
import {
  awaitBriefly,
  closeConnection,
  unsubscribe,
} from './accounts/disconnecting';
import type {Context} from './context';

// An erasure is marked first and then done in small writes, so it holds up
// nobody's replies, and the next start finishes one that a crash cut short.
const EVENTS_PER_WRITE = 50;

const eraseEvents = async (
  db: Database,
  seqs: number[],
  accountId: string | null = null,
): Promise<void> => {
  for (let start = 0; start < seqs.length; start += EVENTS_PER_WRITE) {
    await db.write(() =>
      deleteEvents(db, seqs.slice(start, start + EVENTS_PER_WRITE), accountId),
    );
  }
};

/** Erases one commenter from every seller's log, and returns how many events went. */
export const forgetCommenter = async (
  db: Database,
  idOrHandle: string,
): Promise<number> => {
  const seqs = listCommenterEventSeqs(db, idOrHandle);
  await db.write(() => markForgotten(db, seqs));
  await eraseEvents(db, seqs);
  db.scrub();
  return seqs.length;
};

const finishUserErasure = async (
  db: Database,
  userId: string,
): Promise<void> => {
  await eraseEvents(db, listEventSeqs(db, userId));
  await db.write(() => {
    // While the user is being erased, their id stands in for their address.
    deleteJobsOnChannel(db, userId);
    deleteUserPacedSends(db, userId);
    deleteUser(db, userId);
  });
  db.scrub();
};

const leavePlatforms = async (
  context: Context,
  accounts: AccountRecord[],
): Promise<void> => {
  const grants = new Map(
    accounts.map(({ownerId, platform}) => [ownerId, platform]),
  );
  // Revoking kills every token that the person granted, to other users too.
  const unshared = [...grants].filter(
    ([ownerId, platform]) =>
      ownerId &&
      listAccountsOfIdentity(context.db, platform, ownerId).every(
        ({status}) => status !== 'connected',
      ),
  );
  await Promise.all(accounts.map(account => unsubscribe(context, account)));
  await Promise.all(
    unshared.map(([ownerId, platform]) =>
      context.platforms[platform]?.revokeGrant?.(ownerId),
    ),
  );
};

export const eraseUser = async (
  context: Context,
  userId: string,
): Promise<void> => {
  const {db, sockets} = context;
  const accounts = await db.write(() => {
    const {email} = getUser(db, userId);
    const held = listAccountsEverUsed(db, userId);
    const sessions = deleteSessionsOf(db, userId);
    db.afterCommit(() => sessions.forEach(sockets.closeSession));
    held.forEach(account => closeConnection(context, account));
    deleteCodesOf(db, email);
    deleteJobsOnChannel(db, email);
    markUserErasing(db, userId);
    return held;
  });
  await Promise.all([
    awaitBriefly(leavePlatforms(context, accounts)),
    finishUserErasure(db, userId),
  ]);
};

const finishDeletionRequest = async (
  {db, clock}: Context,
  code: string,
): Promise<void> => {
  for (const {id, userId} of listAccountsBeingErased(db, code)) {
    await eraseEvents(db, listEventSeqs(db, userId), id);
  }
  await db.write(() => {
    for (const account of listAccountsBeingErased(db, code)) {
      deletePostNotes(db, account.id);
      saveAccount(db, {...account, erasureCode: null});
    }
    saveDeletionRequest(db, code, clock.now());
  });
  db.scrub();
};

/**
 * Meta's deletion request; returns its confirmation code. Merely removing the
 * app in Instagram can fire it, so the user and their automations stay.
 */
export const erasePlatformIdentity = async (
  context: Context,
  platform: Platform,
  identity: string,
): Promise<string> => {
  const {db, sealer} = context;
  const code = randomBytes(12).toString('hex');
  await db.write(() => {
    saveDeletionRequest(db, code, null);
    for (const account of listAccountsOfIdentity(db, platform, identity)) {
      closeConnection(context, {
        ...account,
        externalId: sealer.digest(account.externalId),
        ownerId: '',
        name: '',
        pictureUrl: null,
        erasureCode: code,
      });
    }
  });
  await finishDeletionRequest(context, code);
  return code;
};

export const readDeletionRequest = (
  {db}: Context,
  code: string,
): DeletionRequest | undefined => findDeletionRequest(db, code);

export const finishErasures = async (context: Context): Promise<void> => {
  const {db} = context;
  await Promise.all([
    ...listErasingUserIds(db).map(userId => finishUserErasure(db, userId)),
    ...listOpenDeletionCodes(db).map(code =>
      finishDeletionRequest(context, code),
    ),
  ]);
};
