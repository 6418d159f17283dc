import type {SessionRecord} from '../../types/records';
import type {Database} from '../Compat/database';
import {columns} from './columns';

const SESSION = columns('digest userId expiresAt');

export const insertSession = (db: Database, session: SessionRecord): void => {
  db.run(`INSERT INTO sessions ${SESSION.insert}`, session);
};

export const findSession = (
  db: Database,
  digest: string,
  now: number,
): SessionRecord | undefined =>
  db.get(
    `SELECT ${SESSION.select} FROM sessions WHERE digest = ? AND expires_at > ?`,
    digest,
    now,
  );

export const extendSession = (
  db: Database,
  digest: string,
  expiresAt: number,
): void => {
  db.run(
    'UPDATE sessions SET expires_at = ? WHERE digest = ?',
    expiresAt,
    digest,
  );
};

/** A phone has one user at a time, so the token leaves any other session. */
export const setPushToken = (
  db: Database,
  digest: string,
  pushToken: string | null,
): void => {
  db.run(
    'UPDATE sessions SET push_token = NULL WHERE push_token = ?',
    pushToken,
  );
  db.run(
    'UPDATE sessions SET push_token = ? WHERE digest = ?',
    pushToken,
    digest,
  );
};

/** The newest session's comes first. */
export const listPushTokens = (
  db: Database,
  userId: string,
  now: number,
): string[] =>
  db.column(
    `SELECT push_token FROM sessions
     WHERE user_id = ? AND push_token IS NOT NULL AND expires_at > ? ORDER BY rowid DESC`,
    userId,
    now,
  );

export const deleteSession = (db: Database, digest: string): void => {
  db.run('DELETE FROM sessions WHERE digest = ?', digest);
};

export const deleteSessionsOf = (db: Database, userId: string): string[] =>
  db.column('DELETE FROM sessions WHERE user_id = ? RETURNING digest', userId);

export const deleteExpiredSessions = (db: Database, now: number): string[] =>
  db.column('DELETE FROM sessions WHERE expires_at <= ? RETURNING digest', now);
