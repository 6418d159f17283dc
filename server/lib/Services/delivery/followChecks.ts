import type {Step} from '../../../types/jobs';
import type {FollowStatus} from '../../../types/platform';
import {personOf} from '../../Helpers/reach';
import type {PlatformCall} from '../accounts/platformCalls';
import {changeEvent} from '../log/eventChanges';
import {become, type Handler} from '../outbox/jobs';
import {awaitFollow, tapStillOpen} from './followWait';
import {connected, notHeld, notPaused, PRIVATE_REPLY_GUARDS} from './guards';
import {isRemindedByAnotherWait} from './prompts';
import {handleSetback} from './setbacks';
import {
  calling,
  giveUpEvent,
  passGuards,
  readTask,
  type Stage,
  type Task,
  type WantedTask,
} from './task';

const followStatusOf =
  ({event, automation}: WantedTask): PlatformCall<FollowStatus> =>
  async (api, access) => {
    const personId = personOf(event);
    // The seller may have dropped the requirement while this person waited.
    if (!automation.requireFollow) {
      return {ok: true, value: 'follows'};
    }
    return personId && api.checkFollow
      ? api.checkFollow(access, personId)
      : {ok: true, value: 'unknown'};
  };

const checking =
  (stage: Stage, decide: (task: Task, status: FollowStatus) => Step): Handler =>
  (context, job) =>
    passGuards(readTask(context, job), stage, wanted =>
      calling(wanted, followStatusOf(wanted), (task, result) =>
        result.ok
          ? decide(task, result.value)
          : handleSetback(task, result, stage.giveUp),
      ),
    );

/** Meta tells only of people who have written before, so unknown is the usual answer. */
export const checkFollowAtComment = checking(
  {guards: PRIVATE_REPLY_GUARDS, giveUp: giveUpEvent},
  ({context, job}, status) =>
    become(context, job, status === 'follows' ? 'message' : 'prompt'),
);

export const recheckFollow = checking(
  {
    guards: [tapStillOpen, notPaused, connected, notHeld],
    giveUp: (task, code, error) =>
      task.job.state.unasked
        ? awaitFollow(task)
        : giveUpEvent(task, code, error),
  },
  (task, status) => {
    const {context, job, event, now} = task;
    // When Meta will not say, a person who tapped is taken at their word.
    if (status === 'follows' || (status === 'unknown' && !job.state.unasked)) {
      return become(context, job, 'follow_up');
    }
    if (event.repromptedAt !== null || isRemindedByAnotherWait(task)) {
      return awaitFollow(task);
    }
    changeEvent(context, event, {repromptedAt: now});
    return become(context, job, 'reprompt');
  },
);
