import type {Database} from '../Compat/database';

export const insertTally = (db: Database, automationId: string): void => {
  db.run('INSERT INTO tallies (automation_id) VALUES (?)', automationId);
};

export const tallyReply = (
  db: Database,
  automationId: string,
  periodStart: number,
): void => {
  db.run(
    `UPDATE tallies SET replies = iif(period_start = ?, replies + 1, 1), period_start = ?
     WHERE automation_id = ?`,
    periodStart,
    periodStart,
    automationId,
  );
};

export const repliesInPeriod = (
  db: Database,
  automationId: string,
  periodStart: number,
): number =>
  db.value<number | undefined>(
    'SELECT replies FROM tallies WHERE automation_id = ? AND period_start = ?',
    automationId,
    periodStart,
  ) ?? 0;

/** Counts from 0, so that the first public reply has the main wording. */
export const takePublicTurn = (db: Database, automationId: string): number =>
  db.value(
    `UPDATE tallies SET public_turns = public_turns + 1 WHERE automation_id = ?
     RETURNING public_turns - 1`,
    automationId,
  );
