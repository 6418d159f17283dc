import {isDeepStrictEqual} from 'node:util';
import {type MatchingFields, matchingFieldsSchema} from '@replywren/contract';
import type {AutomationRecord} from '../../../types/records';
import {saveAutomation} from '../../Store/automations';
import {rouseJobs} from '../../Store/outbox';
import type {Context} from '../context';

const MATCHING_FIELDS = Object.keys(
  matchingFieldsSchema.shape,
) as (keyof MatchingFields)[];

/** Has the outbox look again at everything that waits on this automation. */
export const reviewWaitingJobs = (
  {db, clock, outbox}: Context,
  {id, accountId}: AutomationRecord,
): void => {
  rouseJobs(db, accountId, id, clock.now());
  outbox.wake(accountId);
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
