import type {Platform} from '@replywren/contract';
import type {AccountRecord} from '../../types/records';
import type {Database} from '../Compat/database';
import {columns} from './columns';

const CHANGING = `
  externalId ownerId name pictureUrl status connectedAt sealedToken renewTokenAt
  problem textOnly heldUntil publicHeldUntil erasureCode
`;
const ACCOUNT = columns(`id userId platform ${CHANGING}`);
const SAVE = `INSERT INTO accounts ${ACCOUNT.insert}
  ON CONFLICT (id) DO UPDATE SET ${columns(CHANGING).update}`;

const where = (
  db: Database,
  condition: string,
  ...values: unknown[]
): AccountRecord[] =>
  db
    .all<AccountRecord>(
      `SELECT ${ACCOUNT.select} FROM accounts WHERE ${condition} ORDER BY rowid`,
      ...values,
    )
    .map(row => ({...row, textOnly: Boolean(row.textOnly)}));

export const findAccount = (
  db: Database,
  id: string,
): AccountRecord | undefined =>
  db.cached(`account:${id}`, () => where(db, 'id = ?', id)[0]);

/** "In use" is connected or in need of a reconnect. */
export const findAccountInUse = (
  db: Database,
  platform: Platform,
  externalId: string,
): AccountRecord | undefined =>
  db.cached(
    `${platform}:${externalId}`,
    () =>
      where(
        db,
        "platform = ? AND external_id = ? AND status != 'disconnected'",
        platform,
        externalId,
      )[0],
  );

export const listAccountsInUse = (
  db: Database,
  userId: string,
): AccountRecord[] =>
  db.cached(`accounts:${userId}`, () =>
    where(db, "user_id = ? AND status != 'disconnected'", userId),
  );

export const listAccountsEverUsed = (
  db: Database,
  userId: string,
): AccountRecord[] => where(db, 'user_id = ?', userId);

/** Meta's callbacks name the person who logged in, or on Instagram maybe the account. */
export const listAccountsOfIdentity = (
  db: Database,
  platform: Platform,
  identity: string,
): AccountRecord[] =>
  where(
    db,
    'platform = ? AND ? IN (owner_id, external_id)',
    platform,
    identity,
  );

export const listAccountsBeingErased = (
  db: Database,
  code: string,
): AccountRecord[] => where(db, 'erasure_code = ?', code);

export const listConnectedAccountIds = (db: Database): string[] =>
  db.column("SELECT id FROM accounts WHERE status = 'connected'");

export const saveAccount = (db: Database, account: AccountRecord): void => {
  db.run(SAVE, {...account, textOnly: Number(account.textOnly)});
  db.dropCache();
};
