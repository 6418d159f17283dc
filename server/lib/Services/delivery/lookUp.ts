import {type JobState, LANES, type Step} from '../../../types/jobs';
import type {OwnPost, Receipt, Result} from '../../../types/platform';
import {SECOND} from '../../Helpers/time';
import {saveJob} from '../../Store/outbox';
import type {PlatformCall} from '../accounts/platformCalls';
import {HANDLED, requeue, RETRY_DELAYS} from '../outbox/jobs';
import {blockedUntil, notHeld} from './guards';
import {isProof, withText} from './proof';
import {holdAccount, isThrottle} from './setbacks';
import {calling, readTask, type Stage, type Task} from './task';

/** Time for an unclear send to show up at Meta. */
export const LOOK_UP_DELAY = 10 * SECOND;
const MOST_FAILED_LOOK_UPS = 3;

/** A send whose outcome can be found out afterwards. */
export interface Traceable extends Stage {
  /** Lists where the send would show. Null when there is nowhere to look. */
  lookUp(task: Task): PlatformCall<OwnPost[]> | null;
  delivered(task: Task, receipt: Receipt): Step;
}

/** The job keeps its attempt, and so its place in the quota and its channel. */
export const scheduleLookUp = (
  {context, job, now}: Task,
  notes: JobState,
  delay = LOOK_UP_DELAY,
): Step => {
  saveJob(context.db, {
    ...job,
    lane: LANES.lookUp,
    claimed: 0,
    dueAt: now + delay,
    state: {...job.state, ...notes},
  });
  return HANDLED;
};

/** `result` is null when no look-up was made. */
const conclude = (
  task: Task,
  send: Traceable,
  result: Result<OwnPost[]> | null,
): Step => {
  const {context, job, event} = task;
  const {proof, earlier, text = '', failedLookUps = 0, error} = job.state;
  const found = result?.ok && result.value.find(post => isProof(task, post));
  if (found) {
    return send.delivered(withText(task, found.text), found);
  }
  if (proof) {
    return send.delivered(task, proof);
  }
  if (result?.ok === false && failedLookUps + 1 < MOST_FAILED_LOOK_UPS) {
    const delay = RETRY_DELAYS[failedLookUps] ?? LOOK_UP_DELAY;
    if (isThrottle(result.fault)) {
      holdAccount(task, result.fault, delay);
    }
    return scheduleLookUp(task, {failedLookUps: failedLookUps + 1}, delay);
  }
  if (result?.ok && !earlier) {
    return requeue(context, job, {
      dueAt: event.commentedAt,
      state: {
        ...job.state,
        earlier: {attemptedAt: job.attemptedAt ?? task.now, text},
      },
    });
  }
  return send.giveUp(task, 'unconfirmed', error);
};

/** Meta may have delivered an unclear send, so look before sending again. */
export const lookUpSend = (task: Task, send: Traceable): Step => {
  const {context, job, account, now} = task;
  const list = !job.state.proof && account.sealedToken && send.lookUp(task);
  if (!list) {
    // Settled as a call is, which wakes whoever waits for its place in the quota.
    return {
      kind: 'call',
      call: async () => current =>
        conclude(readTask(context, current), send, null),
    };
  }
  const wait =
    notHeld(task) ||
    blockedUntil(context.lookUpPace.opensAt(account.id, now), now);
  if (wait) {
    return wait;
  }
  context.lookUpPace.record(account.id, now);
  return calling(task, list, (current, result) =>
    conclude(current, send, result),
  );
};
