import type {Database} from '../Compat/database';
import {idKey} from '../Helpers/platformIds';
import {columns} from './columns';

export interface PostNotes {
  adCopyOf: string | null;
  publishedAt: number | null;
  /** As it stood when the sweep last read the post's comments, at `readAt`. */
  commentCount: number | null;
  readAt: number | null;
}

const NOTHING_KNOWN: PostNotes = {
  adCopyOf: null,
  publishedAt: null,
  commentCount: null,
  readAt: null,
};
const FIELDS = Object.keys(NOTHING_KNOWN).join(' ');
const NOTES = columns(FIELDS);
const SAVE = `INSERT INTO posts ${columns(`accountId postKey ${FIELDS}`).insert}
  ON CONFLICT DO UPDATE SET ${NOTES.update}`;

export const findPostNotes = (
  db: Database,
  accountId: string,
  postId: string,
): PostNotes =>
  db.get(
    `SELECT ${NOTES.select} FROM posts WHERE account_id = ? AND post_key = ?`,
    accountId,
    idKey(postId),
  ) ?? NOTHING_KNOWN;

export const notePost = (
  db: Database,
  accountId: string,
  postId: string,
  notes: Partial<PostNotes>,
): void => {
  db.run(SAVE, {
    ...findPostNotes(db, accountId, postId),
    ...notes,
    accountId,
    postKey: idKey(postId),
  });
};

/** The most recently seen come first. */
export const listAdCopies = (
  db: Database,
  accountId: string,
  limit: number,
): {id: string; postId: string}[] =>
  db.all(
    `SELECT post_key AS id, ad_copy_of AS postId FROM posts
     WHERE account_id = ? AND ad_copy_of IS NOT NULL ORDER BY rowid DESC LIMIT ?`,
    accountId,
    limit,
  );

export const deletePostNotes = (db: Database, accountId: string): void => {
  db.run('DELETE FROM posts WHERE account_id = ?', accountId);
};
