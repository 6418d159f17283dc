import {
  type Job,
  type JobKind,
  LANE_OF_KIND,
  type Step,
} from '../../../types/jobs';
import {MINUTE, SECOND} from '../../Helpers/time';
import {
  deleteJob,
  findParkedOnChannel,
  insertJob,
  type NewJob,
  saveJob,
} from '../../Store/outbox';
import type {Context} from '../context';

export type Handler = (context: Context, job: Job) => Step;

export const HANDLED: Step = {kind: 'handled'};

const LONGEST_RETRY_DELAY = 5 * MINUTE;
export const RETRY_DELAYS = [10 * SECOND, MINUTE, LONGEST_RETRY_DELAY];

/** How long a job waits for its channel before it looks again unprompted. */
export const CHANNEL_WAIT = MINUTE;

export const enqueue = (
  {db, clock, outbox}: Context,
  job: Pick<NewJob, 'queue' | 'kind'> & Partial<NewJob>,
): void => {
  insertJob(db, {
    lane: LANE_OF_KIND[job.kind],
    dueAt: clock.now(),
    eventSeq: null,
    automationId: null,
    channel: null,
    state: {},
    ...job,
  });
  outbox.wake(job.queue);
};

/** When a job ends or moves on, the next one parked on its channel may go. */
const freeChannel = ({db, clock}: Context, job: Job): void => {
  const next = findParkedOnChannel(db, job, clock.now() + CHANNEL_WAIT);
  if (next) {
    saveJob(db, {
      ...next,
      dueAt: next.placeInLine ?? next.dueAt,
      placeInLine: null,
    });
  }
};

export const finish = (context: Context, job: Job): Step => {
  deleteJob(context.db, job.id);
  freeChannel(context, job);
  return HANDLED;
};

/** Puts a job back in line with no send outstanding. It keeps its place by default. */
export const requeue = (
  context: Context,
  job: Job,
  changes: Partial<Pick<Job, 'kind' | 'dueAt' | 'state' | 'placeInLine'>> = {},
): Step => {
  saveJob(context.db, {
    ...job,
    lane: LANE_OF_KIND[changes.kind ?? job.kind],
    claimed: 0,
    attemptedAt: null,
    quotaUserId: null,
    placeInLine: null,
    ...changes,
  });
  if (changes.placeInLine === undefined) {
    freeChannel(context, job);
  }
  context.outbox.wake(job.queue);
  return HANDLED;
};

/** Moves an event's job on to its next stage, in the same place in line. */
export const become = (context: Context, job: Job, kind: JobKind): Step =>
  requeue(context, job, {kind, state: {tapped: job.state.tapped}});

/** Takes a job out of line, so that those behind it can go. */
export const park = (context: Context, job: Job, until: number): Step =>
  requeue(context, job, {
    dueAt: until,
    placeInLine: job.placeInLine ?? job.dueAt,
  });

/** For work that is never given up: each try waits longer, up to five minutes. */
export const retryLater = (context: Context, job: Job): Step => {
  const {retries = 0} = job.state;
  return requeue(context, job, {
    dueAt: context.clock.now() + (RETRY_DELAYS[retries] ?? LONGEST_RETRY_DELAY),
    state: {...job.state, retries: retries + 1},
  });
};
