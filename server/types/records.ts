import type {
  AccountChoice,
  AccountProblem,
  AccountStatus,
  AutomationFields,
  EventStatus,
  FailureCode,
  Language,
  Platform,
  PublicReplyStatus,
  Tier,
} from '@replywren/contract';

export interface Period {
  periodStart: number;
  periodEnd: number;
}

export interface TierGrant {
  tier: Tier;
  tierExpiresAt: number | null;
  tierSource: string;
}

/** As stored. `planAt` says what a lapsed tier or an ended period means now. */
export interface UserRecord extends Period, TierGrant {
  id: string;
  email: string;
  language: Language;
  createdAt: number;
  repliesUsed: number;
}

export interface SessionRecord {
  digest: string;
  userId: string;
  expiresAt: number;
}

export interface AccountRecord extends AccountChoice {
  id: string;
  userId: string;
  platform: Platform;
  ownerId: string;
  status: AccountStatus;
  connectedAt: number;
  sealedToken: string | null;
  renewTokenAt: number | null;
  problem: AccountProblem | null;
  textOnly: boolean;
  /** No call is made for the account before this, since Meta throttled it. */
  heldUntil: number;
  publicHeldUntil: number;
  erasureCode: string | null;
}

export interface AutomationRecord extends AutomationFields {
  id: string;
  userId: string;
  name: string;
  pausedByDisconnect: boolean;
  /** The sweep answers no comment made before this. */
  watchingSince: number;
  /** "My next post" is the first one published after this. */
  scopeSince: number;
  createdAt: number;
  updatedAt: number;
}

/** What an event records of its comment. It never changes. */
export interface EventOrigin {
  id: string;
  userId: string;
  accountId: string;
  platform: Platform;
  automationId: string;
  automationName: string;
  commentId: string;
  parentId: string | null;
  postId: string;
  commenterId: string;
  commenterHandle: string;
  commentText: string;
  matchedWord: string;
  commentedAt: number;
  createdAt: number;
}

export interface EventProgress {
  status: EventStatus;
  failureCode: FailureCode | null;
  /** A MetaError, as JSON. */
  metaError: string | null;
  messageSent: string;
  messageIds: string;
  recipientId: string | null;
  sentAt: number | null;
  promptedAt: number | null;
  repromptedAt: number | null;
  /** The last tap of any kind, and the last one that was a typed message. */
  tappedAt: number | null;
  typedAt: number | null;
  listedFrom: number | null;
  listedUntil: number | null;
  publicReplyStatus: PublicReplyStatus;
  publicReplyKey: string | null;
}

export interface EventRecord extends EventOrigin, EventProgress {
  seq: number;
}
