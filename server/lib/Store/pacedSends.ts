import type {Database} from '../Compat/database';

export const insertPacedSend = (
  db: Database,
  accountId: string,
  sentAt: number,
): void => {
  db.run(
    'INSERT INTO paced_sends (account_id, sent_at) VALUES (?, ?)',
    accountId,
    sentAt,
  );
};

export const listPacedSends = (
  db: Database,
): {accountId: string; sentAt: number}[] =>
  db.all(
    'SELECT account_id AS accountId, sent_at AS sentAt FROM paced_sends ORDER BY rowid',
  );

/** Rows are in time order, so only the first few need a look. */
export const deleteSomePacedSends = (
  db: Database,
  before: number,
  limit: number,
): number =>
  db.run(
    `DELETE FROM paced_sends
     WHERE rowid IN (SELECT rowid FROM paced_sends ORDER BY rowid LIMIT ?) AND sent_at < ?`,
    limit,
    before,
  ).changes;

export const deleteUserPacedSends = (db: Database, userId: string): void => {
  db.run(
    'DELETE FROM paced_sends WHERE account_id IN (SELECT id FROM accounts WHERE user_id = ?)',
    userId,
  );
};
