import type {Echo} from '../../../types/incoming';
import type {OwnPost} from '../../../types/platform';
import {toWholeSecond} from '../../Helpers/time';
import {isRecordedMessage, isRecordedPublicReply} from '../../Store/events';
import {listJobsOnChannel, saveJob} from '../../Store/outbox';
import type {Context} from '../context';
import {requeue} from '../outbox/jobs';
import {readTask, type Task} from './task';

const squeezed = (text?: string): string | undefined =>
  text?.normalize().replace(/\s/g, '');

/** Whether something that the account wrote is this task's unclear send. */
export const isProof = (
  {context, job, event}: Task,
  post: OwnPost,
): boolean => {
  const {text, earlier, hadButton} = job.state;
  const ourTexts = [text, earlier?.text, hadButton ? '' : undefined];
  const firstAttemptAt = earlier?.attemptedAt ?? job.attemptedAt;
  return (
    firstAttemptAt !== null &&
    post.createdAt >= toWholeSecond(firstAttemptAt) &&
    (post.text === null ||
      ourTexts.map(squeezed).includes(squeezed(post.text))) &&
    !isRecordedMessage(context.db, event.commenterId, post.id) &&
    !isRecordedPublicReply(context.db, post.id)
  );
};

/** The text can be edited between two tries, and the log must show the one that arrived. */
export const withText = (task: Task, text: string | null): Task =>
  text ? {...task, job: {...task.job, state: {...task.job.state, text}}} : task;

/** An echo can come before its call returns, or after a look-up has found nothing. */
export const takeEcho = (
  context: Context,
  accountId: string,
  echo: Echo,
): void => {
  const jobs = listJobsOnChannel(context.db, accountId, echo.personId);
  const job =
    jobs.find(({attemptedAt}) => attemptedAt !== null) ??
    jobs.find(({state}) => state.earlier);
  if (
    !job ||
    !isProof(readTask(context, job), {...echo, text: echo.text ?? ''})
  ) {
    return;
  }
  const text = echo.text ?? job.state.text;
  const state = {...job.state, text, proof: {id: echo.id}};
  if (job.claimed || job.attemptedAt !== null) {
    saveJob(context.db, {...job, state});
  } else {
    requeue(context, job, {dueAt: job.placeInLine ?? job.dueAt, state});
  }
};
