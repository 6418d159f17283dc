import {isDeepStrictEqual} from 'node:util';
import {type MatchingFields, matchingFieldsSchema} from '@replywren/contract';
import type {AutomationRecord} from '../../../types/records';
import {saveAutomation} from '../../Store/automations';
import {rouseSomeJobs} from '../../Store/outbox';
import type {Context} from '../context';
import {enqueue, finish, HANDLED, type Handler} from '../outbox/jobs';

const JOBS_PER_TURN = 100;

const MATCHING_FIELDS = Object.keys(
  matchingFieldsSchema.shape,
) as (keyof MatchingFields)[];

/** Has the outbox look again at everything that waits on this automation. */
export const reviewWaitingJobs = (
  context: Context,
  {id, accountId}: AutomationRecord,
): void =>
  enqueue(context, {
    queue: accountId,
    kind: 'rouse',
    automationId: id,
    dueAt: 0,
  });

/** A viral post can leave very many jobs parked, so this one stays until all are back. */
export const rouseJobs: Handler = (context, job) =>
  rouseSomeJobs(context.db, job, context.clock.now(), JOBS_PER_TURN) <
  JOBS_PER_TURN
    ? finish(context, job)
    : HANDLED;

export const reviseAutomation = (
  context: Context,
  before: AutomationRecord,
  changes: Partial<AutomationRecord>,
): AutomationRecord => {
  const now = context.clock.now();
  const after = {...before, ...changes, updatedAt: now};
  const differs = (field: keyof AutomationRecord): boolean =>
    !isDeepStrictEqual(before[field], after[field]);

  if (differs('active') || MATCHING_FIELDS.some(differs)) {
    after.watchingSince = now;
  }
  if (differs('scope') || differs('accountId')) {
    after.scopeSince = now;
  }
  if (after.active || differs('accountId')) {
    after.pausedByDisconnect = false;
  }
  saveAutomation(context.db, after);
  if (differs('active') || differs('accountId')) {
    reviewWaitingJobs(context, before);
  }
  return after;
};
