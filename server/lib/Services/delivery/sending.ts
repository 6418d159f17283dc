import {LANES, type Step} from '../../../types/jobs';
import type {Receipt, Result} from '../../../types/platform';
import {insertPacedSend} from '../../Store/pacedSends';
import type {PlatformCall} from '../accounts/platformCalls';
import type {Handler} from '../outbox/jobs';
import {channelFree} from './guards';
import {lookUpSend, scheduleLookUp, type Traceable} from './lookUp';
import {withText} from './proof';
import {handleSetback} from './setbacks';
import {
  calling,
  passGuards,
  readTask,
  type Task,
  type WantedTask,
} from './task';

export interface Attempt {
  text: string;
  hasButton?: boolean;
  transmit: PlatformCall<Receipt>;
}

/** A message, a prompt or a public reply: something that must go out exactly once. */
export interface Send extends Traceable {
  countsAsReply: boolean;
  /** Composes the text at the last moment, so that a fixed typo reaches the queue. */
  prepare(task: WantedTask): Attempt;
}

const settle = (task: Task, send: Send, result: Result<Receipt>): Step => {
  if (result.ok) {
    return send.delivered(task, result.value);
  }
  const {fault, error} = result;
  const {earlier, proof} = task.job.state;
  if (fault === 'unclear') {
    return scheduleLookUp(task, {error});
  }
  if (!earlier) {
    return handleSetback(task, result, send.giveUp);
  }
  // This try delivered nothing, but the unclear one before it still may have.
  const first = withText(task, earlier.text);
  if (proof || fault === 'already_replied') {
    return send.delivered(first, proof ?? {id: null});
  }
  return fault === 'invalid_comment'
    ? scheduleLookUp(first, {error})
    : handleSetback(first, result, send.giveUp);
};

const spendPace = ({context: {db, replyPace}, account, now}: Task): void => {
  insertPacedSend(db, account.id, now);
  replyPace.record(account.id, now);
  db.onRollback(() => replyPace.takeBack(account.id));
};

const attempt = (task: WantedTask, send: Send): Step => {
  const {job, user, now} = task;
  const {text, hasButton, transmit} = send.prepare(task);
  if (job.lane === LANES.paced) {
    spendPace(task);
  }
  return calling(
    task,
    transmit,
    (current, result) => settle(current, send, result),
    {
      attemptedAt: now,
      quotaUserId: send.countsAsReply ? user.id : null,
      state: {...job.state, text, ...(hasButton && {hadButton: true})},
    },
  );
};

export const sending = (send: Send): Handler => {
  const stage = {...send, guards: [...send.guards, channelFree]};
  return (context, job) => {
    const task = readTask(context, job);
    const {earlier, proof} = job.state;
    return job.attemptedAt === null && !(earlier && proof)
      ? passGuards(task, stage, wanted => attempt(wanted, send))
      : lookUpSend(task, send);
  };
};
