import type {Platform} from './account';
import type {FailureCode, MetaError} from './failures';
import type {Page} from './fields';

export const EVENT_STATUSES = [
  'queued',
  'waiting_follow',
  'sent',
  'failed',
  'skipped',
] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export type PublicReplyStatus = 'none' | 'sent' | 'failed';

export interface ReplyEvent {
  id: string;
  /** Stays set after the automation is deleted. */
  automationId: string;
  automationName: string;
  accountId: string;
  platform: Platform;
  commentId: string;
  postId: string;
  /** Empty, like the handle, when Meta does not say who commented. */
  commenterId: string;
  /** The Instagram username, without its @, or the Facebook display name. */
  commenterHandle: string;
  commentText: string;
  /** Empty when "any comment" matched. */
  matchedWord: string;
  status: EventStatus;
  failureCode: FailureCode | null;
  failureText: string | null;
  metaError: MetaError | null;
  /** The last text delivered: the prompt while waiting, then the message. */
  messageSent: string;
  publicReplyStatus: PublicReplyStatus;
  createdAt: string;
  sentAt: string | null;
  /** When Meta stops accepting a message for this comment. */
  reachableUntil: string;
}

export interface WaitingList extends Page<ReplyEvent> {
  total: number;
  /** How many a release would answer now, given accounts, prices and quota. */
  releasable: number;
}

/** How a commenter is named in text: `@mira.buys`, or `Mira Holt`. */
export const displayHandle = (platform: Platform, handle: string): string =>
  platform === 'instagram' && handle !== '' ? `@${handle}` : handle;

/** The form in which a handle and a search for it are compared. */
export const foldHandle = (handle: string): string =>
  handle
    .trim()
    .normalize('NFKD')
    .replace(/^@|[\u0300-\u036f]/g, '')
    .toLowerCase();
