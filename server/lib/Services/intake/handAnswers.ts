import type {ListedComment} from '../../../types/platform';
import type {AccountRecord} from '../../../types/records';
import {isWrittenBy} from '../../Helpers/authorship';
import {idKey} from '../../Helpers/platformIds';
import type {Context} from '../context';
import {isAppReply} from './comments';

/** Given a post's comments, tells which of them the seller has answered by hand. */
export const handAnswersAmong = (
  context: Context,
  account: AccountRecord,
  comments: ListedComment[],
): ((comment: ListedComment) => boolean) => {
  const lastAnswerInThread = new Map<string, number>();
  for (const reply of comments) {
    if (
      reply.parentId &&
      isWrittenBy(reply, account) &&
      !isAppReply(context, account.id, reply)
    ) {
      const thread = idKey(reply.parentId);
      lastAnswerInThread.set(
        thread,
        Math.max(reply.createdAt, lastAnswerInThread.get(thread) ?? 0),
      );
    }
  }
  return ({id, parentId, createdAt, canReplyPrivately}) =>
    !canReplyPrivately ||
    (lastAnswerInThread.get(idKey(parentId ?? id)) ?? 0) >= createdAt;
};
