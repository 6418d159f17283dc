import {foldHandle} from '@replywren/contract';
import type {
  EventOrigin,
  EventProgress,
  EventRecord,
} from '../../types/records';
import type {Database} from '../Compat/database';
import {idKey} from '../Helpers/platformIds';
import {columns} from './columns';
import {isForgotten} from './forgottenComments';

const ORIGIN = `
  id userId accountId platform automationId automationName commentId parentId postId
  commenterId commenterHandle commentText matchedWord commentedAt createdAt
`;
const PROGRESS = `
  status failureCode metaError messageSent messageIds recipientId sentAt promptedAt
  repromptedAt tappedAt typedAt listedFrom listedUntil publicReplyStatus publicReplyKey
`;

export const SELECT_EVENTS = `SELECT ${columns(`seq ${ORIGIN} ${PROGRESS}`).select} FROM events`;

// A user's events lie in two partial indexes, and a query must say which it means.
export const QUEUED_OF_USER = `events INDEXED BY events_queued
  WHERE user_id = @userId AND status = 'queued'`;
export const OTHERS_OF_USER = `events INDEXED BY events_by_user
  WHERE user_id = @userId AND status != 'queued'`;

const BY_SEQ = `${SELECT_EVENTS} WHERE seq = ?`;
const BY_COMMENT = `${SELECT_EVENTS} WHERE account_id = ? AND comment_key = ?`;
const INSERT = `INSERT INTO events
  ${columns(`${ORIGIN} commentKey postKey handleKey isRepeat status`).insert}
  ON CONFLICT (comment_key, account_id) DO NOTHING`;
const SAVE_PROGRESS = `UPDATE events SET ${columns(PROGRESS).update} WHERE seq = @seq`;

const QUEUED: EventProgress = {
  status: 'queued',
  failureCode: null,
  metaError: null,
  messageSent: '',
  messageIds: '',
  recipientId: null,
  sentAt: null,
  promptedAt: null,
  repromptedAt: null,
  tappedAt: null,
  typedAt: null,
  listedFrom: null,
  listedUntil: null,
  publicReplyStatus: 'none',
  publicReplyKey: null,
};

/** Adds a queued event, unless its comment already has one or was forgotten. */
export const insertEvent = (
  db: Database,
  origin: EventOrigin,
  isRepeat: boolean,
): EventRecord | undefined => {
  const commentKey = idKey(origin.commentId);
  if (isForgotten(db, commentKey)) {
    return undefined;
  }
  // The spreads stand last, since V8 is many times slower at adding fields after one.
  const {changes, lastInsertRowid} = db.run(INSERT, {
    commentKey,
    postKey: idKey(origin.postId),
    handleKey: foldHandle(origin.commenterHandle),
    isRepeat: Number(isRepeat),
    status: QUEUED.status,
    ...origin,
  });
  return changes > 0
    ? {seq: Number(lastInsertRowid), ...origin, ...QUEUED}
    : undefined;
};

export const saveProgress = (db: Database, event: EventRecord): void => {
  db.run(SAVE_PROGRESS, event);
};

export const reassignEvent = (db: Database, event: EventRecord): void => {
  db.run(
    `UPDATE events SET automation_id = @automationId, automation_name = @automationName,
       matched_word = @matchedWord
     WHERE seq = @seq`,
    event,
  );
};

export const findEvent = (
  db: Database,
  seq: number | null,
): EventRecord | undefined => db.get(BY_SEQ, seq);

export const findEventById = (
  db: Database,
  id: string | null,
): EventRecord | undefined => db.get(`${SELECT_EVENTS} WHERE id = ?`, id);

export const findEventOfComment = (
  db: Database,
  accountId: string,
  commentId: string,
): EventRecord | undefined => db.get(BY_COMMENT, accountId, idKey(commentId));

/** What a person's other comments got from one automation on one post. */
export interface History {
  hasQueued: 0 | 1 | null;
  lastSentAt: number | null;
  /** Of a prompt that still waits for its follow. */
  lastPromptedAt: number | null;
  listedUntil: number | null;
}

// Commenters with no id are never taken for one person.
const SIBLINGS = `commenter_id = nullif(?, '') AND post_key = ? AND NOT is_repeat
  AND +automation_id = ? AND id != ?`;
const HISTORY = `
  SELECT max(status = 'queued') AS hasQueued, max(sent_at) AS lastSentAt,
    max(prompted_at) FILTER (WHERE status = 'waiting_follow') AS lastPromptedAt,
    max(listed_until) AS listedUntil
  FROM events WHERE ${SIBLINGS}`;
const UNLIST_SIBLINGS = `UPDATE events SET listed_until = NULL
  WHERE ${SIBLINGS} AND +listed_until IS NOT NULL`;

const siblingsOf = (event: EventOrigin): string[] => [
  event.commenterId,
  idKey(event.postId),
  event.automationId,
  event.id,
];

export const findHistory = (db: Database, event: EventOrigin): History =>
  db.one(HISTORY, siblingsOf(event));

export const unlistSiblings = (db: Database, event: EventOrigin): void => {
  db.run(UNLIST_SIBLINGS, siblingsOf(event));
};

export const isRecordedMessage = (
  db: Database,
  commenterId: string,
  messageId: string,
): boolean =>
  db.value(
    `SELECT 1 FROM events
     WHERE commenter_id = ? AND NOT is_repeat AND instr(' ' || message_ids, ?)`,
    commenterId,
    ` ${messageId} `,
  ) === 1;

export const isRecordedPublicReply = (
  db: Database,
  commentId: string,
): boolean =>
  db.value(
    'SELECT 1 FROM events WHERE public_reply_key = ?',
    idKey(commentId),
  ) === 1;

/** Adding none marks the message as one whose clicks are counted. */
export const addClicks = (db: Database, seq: number, clicks: number): void => {
  db.run(
    'UPDATE events SET clicks = coalesce(clicks, 0) + ? WHERE seq = ?',
    clicks,
    seq,
  );
};

export const listEventSeqs = (db: Database, userId: string): number[] =>
  db.column(
    `SELECT seq FROM ${QUEUED_OF_USER} UNION ALL SELECT seq FROM ${OTHERS_OF_USER}`,
    {userId},
  );

export const listCommenterEventSeqs = (
  db: Database,
  idOrHandle: string,
): number[] =>
  db.column(
    'SELECT seq FROM events WHERE ? IN (commenter_id, recipient_id) OR handle_key = ?',
    idOrHandle,
    foldHandle(idOrHandle),
  );

/** With an account, only those of the events that are that account's. */
export const deleteEvents = (
  db: Database,
  seqs: number[],
  accountId: string | null,
): void => {
  db.run(
    `DELETE FROM events
     WHERE seq IN (SELECT value FROM json_each(?)) AND account_id = coalesce(?, account_id)`,
    JSON.stringify(seqs),
    accountId,
  );
};
