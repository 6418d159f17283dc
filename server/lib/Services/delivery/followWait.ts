import type {Step} from '../../../types/jobs';
import {reachableUntil} from '../../Helpers/reach';
import {DAY, SECOND} from '../../Helpers/time';
import {changeEvent} from '../log/eventChanges';
import {type Handler, requeue} from '../outbox/jobs';
import {giveUpEvent, type Guard, readTask, type Task} from './task';

const WAIT_LIMIT = 7 * DAY;

/** A new follow can take a minute to show, so one "no" is not believed. */
const RECHECKS_AFTER_TAP = [20 * SECOND, 60 * SECOND, 120 * SECOND];

/** Puts a prompted person's job to sleep until its next check, or its end. */
export const awaitFollow = (task: Task): Step => {
  const {context, job, event, automation, now} = task;
  const expiresAt = (event.promptedAt ?? now) + WAIT_LIMIT;
  if (!automation) {
    return giveUpEvent(task, 'stopped');
  }
  if (job.state.tapped) {
    return requeue(context, job, {kind: 'recheck', dueAt: now, state: {}});
  }
  const recheckAt = RECHECKS_AFTER_TAP.map(
    delay => (event.tappedAt ?? 0) + delay,
  ).find(time => time > now);
  if (!recheckAt && now >= expiresAt) {
    return giveUpEvent(task, 'follow_expired');
  }
  changeEvent(context, event, {status: 'waiting_follow'});
  return recheckAt
    ? requeue(context, job, {
        kind: 'recheck',
        dueAt: recheckAt,
        state: {unasked: true},
      })
    : requeue(context, job, {kind: 'wait', dueAt: expiresAt, state: {}});
};

/** A day after a tap nothing more can be sent, until the person taps again. */
export const tapStillOpen: Guard = task =>
  task.now >= reachableUntil(task.event) && awaitFollow(task);

export const reviewWait: Handler = (context, job) =>
  awaitFollow(readTask(context, job));
