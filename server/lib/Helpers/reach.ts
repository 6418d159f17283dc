import type {EventRecord} from '../../types/records';
import {idKey} from './platformIds';
import {DAY} from './time';

/** Meta takes one private reply within this long of the comment. */
export const REPLY_WINDOW = 7 * DAY;

/** A prompt spends that reply; each tap then allows messages for a day. */
export const reachableUntil = (event: EventRecord): number =>
  event.tappedAt === null || event.promptedAt === null
    ? event.commentedAt + REPLY_WINDOW
    : event.tappedAt + DAY;

/** The commenter as messaging knows them, or null when Meta has not said. */
export const personOf = (event: EventRecord): string | null =>
  event.recipientId || event.commenterId || null;

/** A public reply lands under the top-level comment, whichever it answers. */
export const threadOf = (event: EventRecord): string =>
  event.parentId ?? event.commentId;

/** An automation answers one person on one post once a day. */
export const isRecentReply = (repliedAt: number | null, now: number): boolean =>
  repliedAt !== null && now - repliedAt < DAY;

const TAP_PREFIX = 'follow:';

export const isTapPayload = (payload: string | null): boolean =>
  payload?.startsWith(TAP_PREFIX) === true;

/** What an event's follow button carries, and a tap on it brings back. */
export const tapPayloadOf = (event: EventRecord): string =>
  TAP_PREFIX + event.id;

export const threadChannel = (commentId: string): string =>
  `thread:${idKey(commentId)}`;
