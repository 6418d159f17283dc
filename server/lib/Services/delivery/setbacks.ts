import type {FailureCode} from '@replywren/contract';
import type {Step} from '../../../types/jobs';
import type {Failure, Fault} from '../../../types/platform';
import {saveAccount} from '../../Store/accounts';
import {markProblem, switchToTextOnly} from '../accounts/accountState';
import {requeue, RETRY_DELAYS} from '../outbox/jobs';
import type {GiveUp, Task} from './task';

const FINAL_REASONS: Partial<Record<Fault, FailureCode>> = {
  blocked: 'blocked',
  too_old: 'too_old',
  // The comment's one private reply was spent, by hand or by another tool.
  already_replied: 'too_old',
};

export const isThrottle = (fault: Fault): boolean =>
  fault === 'throttled' || fault === 'action_blocked';

export const holdAccount = (
  {context, job, account, now}: Task,
  fault: Fault,
  delay: number,
): void => {
  // A block on commenting does not stop messages.
  const hold =
    fault === 'action_blocked' && job.kind === 'public_reply'
      ? 'publicHeldUntil'
      : 'heldUntil';
  saveAccount(context.db, {
    ...account,
    [hold]: Math.max(account[hold], now + delay),
  });
};

/** Holds the account, and keeps the job at the head of its line. */
const backOff = (task: Task, {fault, error}: Failure, giveUp: GiveUp): Step => {
  const {context, job} = task;
  const {retries = 0} = job.state;
  const delay = RETRY_DELAYS[retries];
  if (delay === undefined) {
    return giveUp(task, 'busy', error);
  }
  holdAccount(task, fault, delay);
  return requeue(context, job, {state: {...job.state, retries: retries + 1}});
};

/** Deals with a call that certainly delivered nothing. */
export const handleSetback = (
  task: Task,
  failure: Failure,
  giveUp: GiveUp,
): Step => {
  const {context, job, account} = task;
  const {fault, error} = failure;
  if (isThrottle(fault)) {
    return backOff(task, failure, giveUp);
  }
  if (fault === 'dead_token') {
    // Otherwise the account got a new token, or was disconnected, during the call.
    return account.status === 'needs_reconnect'
      ? giveUp(task, 'reconnect', error)
      : requeue(context, job);
  }
  if (
    (fault === 'messages_off' || fault === 'other_app') &&
    job.kind !== 'public_reply'
  ) {
    markProblem(context, account, fault);
    return giveUp(task, fault, error);
  }
  if (job.state.buttonRefused) {
    return giveUp(task, 'button_refused', error);
  }
  if (fault === 'button_refused') {
    // The refusal usually spends the comment's reply, but text gets through at times.
    switchToTextOnly(context, account);
    return requeue(context, job, {state: {...job.state, buttonRefused: true}});
  }
  return giveUp(task, FINAL_REASONS[fault] ?? 'refused', error);
};
