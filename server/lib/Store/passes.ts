import type {Database} from '../Compat/database';
import {columns} from './columns';

export interface PassRecord {
  digest: string;
  purpose: string;
  userId: string;
  sealedContent: string;
  expiresAt: number;
}

const PASS = columns('digest purpose userId sealedContent expiresAt');

export const insertPass = (db: Database, pass: PassRecord): void => {
  db.run(`INSERT INTO passes ${PASS.insert}`, pass);
};

export const findPass = (
  db: Database,
  digest: string,
  now: number,
): PassRecord | undefined =>
  db.get(
    `SELECT ${PASS.select} FROM passes WHERE digest = ? AND expires_at > ?`,
    digest,
    now,
  );

export const deletePass = (db: Database, digest: string): void => {
  db.run('DELETE FROM passes WHERE digest = ?', digest);
};

export const deleteExpiredPasses = (db: Database, now: number): void => {
  db.run('DELETE FROM passes WHERE expires_at <= ?', now);
};
