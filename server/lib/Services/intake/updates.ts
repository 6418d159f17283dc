import type {Update} from '../../../types/incoming';
import {findAccountInUse} from '../../Store/accounts';
import {findPostNotes, notePost} from '../../Store/posts';
import type {Context} from '../context';
import {takeEcho} from '../delivery/proof';
import {takeComment} from './comments';
import {takeTap} from './taps';

const takeUpdate = (context: Context, update: Update): void => {
  const {db} = context;
  const account = findAccountInUse(db, update.platform, update.externalId);
  if (!account) {
    return;
  }
  if (update.kind === 'tap') {
    return takeTap(context, account.id, update.tap);
  }
  if (update.kind === 'echo') {
    return takeEcho(context, account.id, update.echo);
  }
  const {postId, adCopyId} = update.comment;
  // No list shows ad copies, so the sweep knows only those that webhooks reveal.
  if (adCopyId && !findPostNotes(db, account.id, adCopyId).adCopyOf) {
    notePost(db, account.id, adCopyId, {adCopyOf: postId});
  }
  takeComment(context, account, update.comment);
};

/** Resolves once every update of a webhook is on disk. */
export const takeUpdates = (
  context: Context,
  updates: Update[],
): Promise<unknown> =>
  context.db.writeEach(updates, update => takeUpdate(context, update));
