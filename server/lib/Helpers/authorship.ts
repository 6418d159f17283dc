import type {Comment} from '../../types/incoming';
import type {AccountRecord} from '../../types/records';

type Authored = Pick<Comment, 'authorId' | 'authorHandle' | 'isOwn'>;

/** Instagram scopes ids to the account that sees them, so there the username tells. */
export const isWrittenBy = (
  comment: Authored,
  account: AccountRecord,
): boolean =>
  comment.isOwn ||
  comment.authorId === account.externalId ||
  (account.platform === 'instagram' &&
    comment.authorHandle.toLowerCase() === account.name.toLowerCase());
