import type {Tap} from '../../../types/incoming';
import {isTapPayload, tapPayloadOf} from '../../Helpers/reach';
import {saveJob} from '../../Store/outbox';
import type {Context} from '../context';
import {awaitFollow} from '../delivery/followWait';
import {readTasksFor, type Task} from '../delivery/task';
import {changeEvent} from '../log/eventChanges';

/** A tap can arrive before we know that the prompt did. */
const mayHaveBeenPrompted = ({job, event}: Task): boolean =>
  event.promptedAt !== null ||
  (job.kind === 'prompt' &&
    (job.attemptedAt !== null || job.state.earlier !== undefined));

const recordTap = (task: Task, tap: Tap): void => {
  const {context, job} = task;
  const event = changeEvent(context, task.event, {
    tappedAt: Math.max(tap.createdAt, task.event.tappedAt ?? 0),
    typedAt: tap.payload === null ? tap.createdAt : task.event.typedAt,
  });
  const provesPrompt = job.kind === 'prompt' && tap.payload !== null;
  const tapped = {
    ...job,
    state: {
      ...(provesPrompt && {proof: {id: null}}),
      ...job.state,
      tapped: true,
    },
  };
  if (!job.claimed && (job.kind === 'wait' || job.kind === 'recheck')) {
    awaitFollow({...task, job: tapped, event});
  } else {
    saveJob(context.db, tapped);
  }
};

/** A follow button settles its own event; any other message, all of that person's waits. */
export const takeTap = (
  context: Context,
  accountId: string,
  received: Tap,
): void => {
  const tap = isTapPayload(received.payload)
    ? received
    : {...received, payload: null};
  readTasksFor(context, accountId, tap.personId)
    .filter(mayHaveBeenPrompted)
    .filter(({event}) =>
      tap.payload === null
        ? tap.createdAt >= event.commentedAt
        : tap.payload === tapPayloadOf(event),
    )
    .forEach(task => recordTap(task, tap));
};
