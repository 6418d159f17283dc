import type {MetaError} from '@replywren/contract';
import type {Comment} from './incoming';
import type {Receipt} from './platform';

/** A queue's lanes, in the order served. A blocked job holds up only its lane. */
export const LANES = {lookUp: 0, direct: 1, paced: 2, public: 3} as const;
export type Lane = (typeof LANES)[keyof typeof LANES];

export const LANE_OF_KIND = {
  find_post: LANES.direct,
  rouse: LANES.direct,
  follow_check: LANES.paced,
  message: LANES.paced,
  prompt: LANES.paced,
  wait: LANES.direct,
  recheck: LANES.direct,
  reprompt: LANES.direct,
  follow_up: LANES.direct,
  public_reply: LANES.public,
  reply_digest: LANES.direct,
  mail: LANES.direct,
  push: LANES.direct,
} as const;
export type JobKind = keyof typeof LANE_OF_KIND;

/** What a job remembers between its turns. */
export interface JobState {
  retries?: number;
  /** The text of the attempt under way. */
  text?: string;
  /** An attempt had a button, so Meta shows no text for it. */
  hadButton?: boolean;
  /** An unclear attempt that a look-up did not find. */
  earlier?: {attemptedAt: number; text: string};
  /** An echo or a tap that shows the attempt was delivered. */
  proof?: Receipt;
  failedLookUps?: number;
  /** What Meta answered to the unclear attempt. */
  error?: MetaError | null;
  buttonRefused?: boolean;
  /** A tap came while the job was busy, so the follow is checked again. */
  tapped?: boolean;
  /** This follow check is on our own schedule and answers no tap. */
  unasked?: boolean;
  /** A comment that waits to learn whether its post is the next post. */
  comment?: Comment;
  /** That comment met a dead connection, so it joins the waiting list. */
  missedOut?: boolean;
  /** A mail or a push, sealed, and when it stops being worth sending. */
  sealed?: string;
  expiresAt?: number;
}

/** A row of the outbox. An event's job changes kind as the event moves on. */
export interface Job {
  id: number;
  /** An account's id, `mail` or `push`. Queues never wait for each other. */
  queue: string;
  lane: Lane;
  kind: JobKind;
  dueAt: number;
  /** Its call is under way. */
  claimed: 0 | 1;
  eventSeq: number | null;
  automationId: string | null;
  /** The person, comment thread or address that it writes to. */
  channel: string | null;
  /** Set from just before a send until its outcome is known. */
  attemptedAt: number | null;
  /** The user whose quota that send holds a place in. */
  quotaUserId: string | null;
  /** While the job is parked: the due time that it returns to. */
  placeInLine: number | null;
  state: JobState;
}

/** Records a call's outcome in a transaction, given the job as it then stands. */
export type Settle = (job: Job) => void;

/** What a handler decides for a due job. */
export type Step =
  /** The handler has moved or finished the job. */
  | {kind: 'handled'}
  /** Nothing in this lane can go before then, or before a call ends. */
  | {kind: 'blocked'; until: number; orCallEnds?: boolean}
  /** Commit the claim with these marks, then make one call. */
  | {kind: 'call'; marks?: Partial<Job>; call: () => Promise<Settle>};
