import {type Job, LANES} from '../../types/jobs';
import type {Database} from '../Compat/database';
import {columns} from './columns';

export type NewJob = Omit<
  Job,
  'id' | 'claimed' | 'attemptedAt' | 'quotaUserId' | 'placeInLine'
>;
type Row = Omit<Job, 'state'> & {state: string};

const CHANGING =
  'lane kind dueAt claimed attemptedAt quotaUserId placeInLine state';
const SELECT = `SELECT ${columns(`id queue eventSeq automationId channel ${CHANGING}`).select} FROM outbox`;
const INSERT = `INSERT INTO outbox ${columns('queue lane kind dueAt eventSeq automationId channel state').insert}`;
const SAVE = `UPDATE outbox SET ${columns(CHANGING).update} WHERE id = @id`;
const CLAIMED = `${SELECT} WHERE id = ? AND claimed`;
const FIRST_IN_LINE = `${SELECT} WHERE queue = ? AND lane >= ? AND NOT claimed
  ORDER BY lane, due_at, id LIMIT 1`;
const ON_CHANNEL = `${SELECT} WHERE channel = ? AND +queue = ?`;
const ATTEMPT_ON_CHANNEL = `${ON_CHANNEL} AND attempted_at IS NOT NULL`;
const PARKED_ON_CHANNEL = `${ON_CHANNEL} AND place_in_line IS NOT NULL AND due_at <= ?`;

const fromRow = (row: Row): Job => ({...row, state: JSON.parse(row.state)});

const first = (
  db: Database,
  sql: string,
  ...values: unknown[]
): Job | undefined => {
  const row = db.get<Row>(sql, ...values);
  return row && fromRow(row);
};

export const insertJob = (db: Database, job: NewJob): void => {
  db.run(INSERT, {...job, state: JSON.stringify(job.state)});
};

export const saveJob = (db: Database, job: Job): void => {
  db.run(SAVE, {...job, state: JSON.stringify(job.state)});
};

export const setChannel = (
  db: Database,
  id: number,
  channel: string | null,
): void => {
  db.run('UPDATE outbox SET channel = ? WHERE id = ?', channel, id);
};

export const deleteJob = (db: Database, id: number): void => {
  db.run('DELETE FROM outbox WHERE id = ?', id);
};

export const findClaimedJob = (db: Database, id: number): Job | undefined =>
  first(db, CLAIMED, id);

/** The job at the head of the first lane, from `lane` on, that has any. */
export const findFirstInLine = (
  db: Database,
  queue: string,
  lane: number,
): Job | undefined => first(db, FIRST_IN_LINE, queue, lane);

export const listJobsOnChannel = (
  db: Database,
  queue: string,
  channel: string | null,
): Job[] => db.all<Row>(ON_CHANNEL, channel, queue).map(fromRow);

/** The send on a channel whose outcome is not known yet. There is at most one. */
export const findAttemptOnChannel = (
  db: Database,
  queue: string,
  channel: string | null,
): Job | undefined => first(db, ATTEMPT_ON_CHANNEL, channel, queue);

export const findParkedOnChannel = (
  db: Database,
  {queue, channel}: Job,
  dueBy: number,
): Job | undefined => first(db, PARKED_ON_CHANNEL, channel, queue, dueBy);

export const countQuotaHeld = (db: Database, userId: string): number =>
  db.value('SELECT count(*) FROM outbox WHERE quota_user_id = ?', userId);

export const countWaitingForPace = (
  db: Database,
  queue: string,
  now: number,
): number =>
  db.value(
    'SELECT count(*) FROM outbox WHERE queue = ? AND lane = ? AND due_at <= ? AND NOT claimed',
    queue,
    LANES.paced,
    now,
  );

export const listQueues = (db: Database): string[] =>
  db.column('SELECT DISTINCT queue FROM outbox WHERE NOT claimed');

// Naming the lanes lets the index skip to `@after` in each.
const someJobsOfAutomation = (condition: string): string => `
  SELECT id FROM outbox
  WHERE queue = @queue AND lane IN (${Object.values(LANES)}) AND due_at > @after AND NOT claimed
    AND automation_id = @automationId AND ${condition}
  ORDER BY lane, due_at LIMIT 100`;

/** Returns a few of an automation's parked jobs to their places. False when none is left. */
export const unparkSomeJobs = (
  db: Database,
  {queue, automationId}: Job,
  now: number,
): boolean =>
  db.run(
    `UPDATE outbox SET due_at = place_in_line, place_in_line = NULL
     WHERE id IN (${someJobsOfAutomation('place_in_line IS NOT NULL')})`,
    {queue, automationId, after: now},
  ).changes > 0;

/** Moves a few of an automation's jobs to the head of their lanes. False when none is left. */
export const hastenSomeJobs = (
  db: Database,
  {queue, automationId}: Job,
): boolean =>
  db.run(
    `UPDATE outbox SET due_at = 0, place_in_line = NULL
     WHERE id IN (${someJobsOfAutomation('attempted_at IS NULL')})`,
    {queue, automationId, after: 0},
  ).changes > 0;

/** Frees the claims of a server that died. A send that it began is looked up first. */
export const recoverClaims = (db: Database, lookUpAt: number): number =>
  db.run(
    `UPDATE outbox SET claimed = 0,
       lane = iif(attempted_at IS NULL, lane, ?), due_at = iif(attempted_at IS NULL, due_at, ?)
     WHERE claimed`,
    LANES.lookUp,
    lookUpAt,
  ).changes;

export const deleteJobsOnChannel = (db: Database, channel: string): void => {
  db.run('DELETE FROM outbox WHERE channel = ?', channel);
};

/** Drops the comments that wait to learn of their post, and have no event yet. */
export const deleteUnloggedComments = (db: Database, queue: string): void => {
  db.run(
    "DELETE FROM outbox WHERE event_seq IS NULL AND queue = ? AND kind = 'find_post'",
    queue,
  );
};
