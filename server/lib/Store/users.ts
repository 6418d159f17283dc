import type {Language} from '@replywren/contract';
import type {Period, TierGrant, UserRecord} from '../../types/records';
import type {Database} from '../Compat/database';
import {ApiError} from '../Helpers/errors';
import {columns} from './columns';

const USER = columns(`
  id email language createdAt tier tierExpiresAt tierSource
  periodStart periodEnd repliesUsed
`);
const BY_ID = `SELECT ${USER.select} FROM users WHERE id = ?`;

/** A user outlives their sessions, accounts and events, so an id from those is found. */
export const getUser = (db: Database, id: string): UserRecord => {
  const user = db.get<UserRecord>(BY_ID, id);
  if (!user) {
    throw new ApiError('unauthorized');
  }
  return user;
};

export const findUserByEmail = (
  db: Database,
  email: string,
): UserRecord | undefined =>
  db.get(`SELECT ${USER.select} FROM users WHERE email = ?`, email);

export const insertUser = (db: Database, user: UserRecord): void => {
  db.run(`INSERT INTO users ${USER.insert}`, user);
};

export const setLanguage = (
  db: Database,
  id: string,
  language: Language,
): void => {
  db.run('UPDATE users SET language = ? WHERE id = ?', language, id);
};

export const setTier = (db: Database, id: string, grant: TierGrant): void => {
  db.run(
    `UPDATE users SET tier = @tier, tier_expires_at = @tierExpiresAt, tier_source = @tierSource
     WHERE id = ?`,
    grant,
    id,
  );
};

export const setUsage = (
  db: Database,
  id: string,
  period: Period,
  repliesUsed: number,
): void => {
  db.run(
    'UPDATE users SET period_start = ?, period_end = ?, replies_used = ? WHERE id = ?',
    period.periodStart,
    period.periodEnd,
    repliesUsed,
    id,
  );
};

/** True the first time in a period, and false after that. */
export const markLimitTold = (
  db: Database,
  id: string,
  periodStart: number,
): boolean =>
  db.run(
    'UPDATE users SET limit_told_at = @periodStart WHERE id = @id AND limit_told_at < @periodStart',
    {id, periodStart},
  ).changes > 0;

export interface UntoldReplies {
  count: number;
  eventId: string | null;
  toldAt: number;
}

export const findUntoldReplies = (db: Database, id: string): UntoldReplies =>
  db.one(
    `SELECT untold_replies AS count, untold_event_id AS eventId, replies_told_at AS toldAt
     FROM users WHERE id = ?`,
    id,
  );

export const setUntoldReplies = (
  db: Database,
  id: string,
  untold: UntoldReplies,
): void => {
  db.run(
    `UPDATE users SET untold_replies = @count, untold_event_id = @eventId, replies_told_at = @toldAt
     WHERE id = ?`,
    untold,
    id,
  );
};

/** Frees the address at once, so that signing in again starts afresh. */
export const markUserErasing = (db: Database, id: string): void => {
  db.run('UPDATE users SET erasing = 1, email = id WHERE id = ?', id);
};

export const listErasingUserIds = (db: Database): string[] =>
  db.column('SELECT id FROM users WHERE erasing');

export const deleteUser = (db: Database, id: string): void => {
  db.run('DELETE FROM users WHERE id = ?', id);
  db.dropCache();
};
