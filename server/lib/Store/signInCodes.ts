import type {Database} from '../Compat/database';
import {columns} from './columns';

interface SignInCode {
  email: string;
  codeDigest: string;
  triesLeft: number;
  createdAt: number;
}

const CODE = columns('email codeDigest triesLeft createdAt');

export const insertCode = (db: Database, code: SignInCode): void => {
  db.run(`INSERT INTO sign_in_codes ${CODE.insert}`, code);
};

/** Newest first. */
export const listCodesAfter = (
  db: Database,
  email: string,
  after: number,
): (SignInCode & {id: number})[] =>
  db.all(
    `SELECT id, ${CODE.select} FROM sign_in_codes
     WHERE email = ? AND created_at > ? ORDER BY id DESC`,
    email,
    after,
  );

export const setTriesLeft = (
  db: Database,
  id: number,
  triesLeft: number,
): void => {
  db.run('UPDATE sign_in_codes SET tries_left = ? WHERE id = ?', triesLeft, id);
};

export const deleteCodesOf = (db: Database, email: string): void => {
  db.run('DELETE FROM sign_in_codes WHERE email = ?', email);
};

export const deleteCodesBefore = (db: Database, before: number): void => {
  db.run('DELETE FROM sign_in_codes WHERE created_at < ?', before);
};
