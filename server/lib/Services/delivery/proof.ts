import type {Echo} from '../../../types/incoming';
import type {OwnPost} from '../../../types/platform';
import {toWholeSecond} from '../../Helpers/time';
import {isRecordedMessage, isRecordedPublicReply} from '../../Store/events';
import {findAttemptOnChannel, saveJob} from '../../Store/outbox';
import type {Context} from '../context';
import {readTask, type Task} from './task';

const squeezed = (text?: string): string | undefined =>
  text?.normalize().replace(/\s/g, '');

/** Whether something that the account wrote is this task's unclear send. */
export const isProof = (
  {context, job, event}: Task,
  post: OwnPost,
): boolean => {
  const {text, earlier} = job.state;
  const firstAttemptAt = earlier?.attemptedAt ?? job.attemptedAt;
  return (
    firstAttemptAt !== null &&
    post.createdAt >= toWholeSecond(firstAttemptAt) &&
    (post.text === null ||
      [text, earlier?.text].map(squeezed).includes(squeezed(post.text))) &&
    !isRecordedMessage(context.db, event.commenterId, post.id) &&
    !isRecordedPublicReply(context.db, post.id)
  );
};

/** An echo can come before its call returns, so it is kept with the job. */
export const takeEcho = (
  context: Context,
  accountId: string,
  echo: Echo,
): void => {
  const job = findAttemptOnChannel(context.db, accountId, echo.personId);
  if (job && isProof(readTask(context, job), echo)) {
    saveJob(context.db, {...job, state: {...job.state, proof: {id: echo.id}}});
  }
};
