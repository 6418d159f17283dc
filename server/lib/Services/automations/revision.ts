import {isDeepStrictEqual} from 'node:util';
import {type MatchingFields, matchingFieldsSchema} from '@replywren/contract';
import type {AutomationRecord} from '../../../types/records';
import {findAccount} from '../../Store/accounts';
import {findAutomation, saveAutomation} from '../../Store/automations';
import {hastenSomeJobs, unparkSomeJobs} from '../../Store/outbox';
import type {Context} from '../context';
import {enqueue, finish, HANDLED, type Handler} from '../outbox/jobs';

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

/** The automation, unless the seller has deleted it, moved it or disconnected. */
export const findAutomationInForce = (
  {db}: Context,
  accountId: string,
  id: string,
): AutomationRecord | undefined => {
  const automation = findAutomation(db, id);
  return automation?.accountId === accountId &&
    findAccount(db, accountId)?.status !== 'disconnected'
    ? automation
    : undefined;
};

/** A viral post can leave very many jobs to move, so this one stays until all are. */
export const rouseJobs: Handler = (context, job) => {
  const movedSome = findAutomationInForce(
    context,
    job.queue,
    job.automationId ?? '',
  )
    ? unparkSomeJobs(context.db, job, context.clock.now())
    : hastenSomeJobs(context.db, job);
  return movedSome ? HANDLED : finish(context, job);
};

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
