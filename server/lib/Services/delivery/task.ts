import type {FailureCode, MetaError} from '@replywren/contract';
import type {Job, Settle, Step} from '../../../types/jobs';
import type {Result} from '../../../types/platform';
import type {
  AccountRecord,
  AutomationRecord,
  EventRecord,
  UserRecord,
} from '../../../types/records';
import {findAccount} from '../../Store/accounts';
import {findEvent} from '../../Store/events';
import {listJobsOnChannel} from '../../Store/outbox';
import {getUser} from '../../Store/users';
import {callPlatform, type PlatformCall} from '../accounts/platformCalls';
import {findAutomationInForce} from '../automations/revision';
import type {Context} from '../context';
import {failEvent} from '../log/eventChanges';
import {finish} from '../outbox/jobs';

/** An event's job and all that bears on it, read within one transaction. */
export interface Task {
  context: Context;
  now: number;
  job: Job;
  event: EventRecord;
  account: AccountRecord;
  user: UserRecord;
  /** Missing once the seller has deleted it, moved it or disconnected. */
  automation: AutomationRecord | undefined;
}

export interface WantedTask extends Task {
  automation: AutomationRecord;
}

/** How a stage ends when it cannot do its work. */
export type GiveUp = (
  task: Task,
  code: FailureCode,
  error?: MetaError | null,
) => Step;

/** Stops a task, for good with a reason or for now with a step, or lets it pass. */
export type Guard = (task: WantedTask) => FailureCode | Step | false;

export interface Stage {
  guards: Guard[];
  giveUp: GiveUp;
}

export const readTask = (context: Context, job: Job): Task => {
  const {db, clock} = context;
  const event = findEvent(db, job.eventSeq);
  const account = findAccount(db, job.queue);
  if (!event || !account) {
    throw new Error(`Job ${job.id} has outlived its event or account`);
  }
  return {
    context,
    now: clock.now(),
    job,
    event,
    account,
    user: getUser(db, event.userId),
    automation: findAutomationInForce(context, account.id, event.automationId),
  };
};

/** Everything that one account still has to do for one person. */
export const readTasksFor = (
  context: Context,
  accountId: string,
  personId: string | null,
): Task[] =>
  listJobsOnChannel(context.db, accountId, personId).map(job =>
    readTask(context, job),
  );

export const giveUpEvent: GiveUp = ({context, job, event}, code, error) => {
  failEvent(context, event, code, error);
  return finish(context, job);
};

export const isWanted = (task: Task): task is WantedTask =>
  task.automation !== undefined;

/** Runs `proceed` unless one of the stage's guards objects. */
export const passGuards = (
  task: Task,
  {guards, giveUp}: Stage,
  proceed: (task: WantedTask) => Step,
): Step => {
  if (!isWanted(task)) {
    return giveUp(task, 'stopped');
  }
  for (const guard of guards) {
    const objection = guard(task);
    if (objection) {
      return typeof objection === 'string'
        ? giveUp(task, objection)
        : objection;
    }
  }
  return proceed(task);
};

/** One platform call. `settle` gets the task afresh, since much can change meanwhile. */
export const calling = <Value>(
  {context, account}: Task,
  call: PlatformCall<Value>,
  settle: (task: Task, result: Result<Value>) => unknown,
  marks?: Partial<Job>,
): Step => ({
  kind: 'call',
  marks,
  call: async (): Promise<Settle> => {
    const result = await callPlatform(context, account, call);
    return job => settle(readTask(context, job), result);
  },
});
