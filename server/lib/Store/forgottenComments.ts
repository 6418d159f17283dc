import type {Database} from '../Compat/database';

export const markForgotten = (db: Database, eventSeqs: number[]): void => {
  db.run(
    `REPLACE INTO forgotten_comments
     SELECT comment_key, commented_at FROM events WHERE seq IN (SELECT value FROM json_each(?))`,
    JSON.stringify(eventSeqs),
  );
};

export const isForgotten = (db: Database, commentKey: string): boolean =>
  db.value(
    'SELECT 1 FROM forgotten_comments WHERE comment_key = ?',
    commentKey,
  ) === 1;

export const deleteForgottenBefore = (db: Database, before: number): void => {
  db.run('DELETE FROM forgotten_comments WHERE commented_at < ?', before);
};
