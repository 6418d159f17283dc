import type {Platform} from '@replywren/contract';

/** Times are milliseconds since 1970. */
export interface Row {
  id: string;
  createdAt: number;
}

/** Someone who logs in. The id is app-scoped, and never an account's id. */
export interface Owner extends Row {
  platform: Platform;
  name: string;
  grantedScopes: string[];
  declinedScopes: string[];
  sharedPageIds: string[];
}

/** An Instagram professional account or a Facebook Page. */
export interface Account extends Row {
  platform: Platform;
  ownerId: string;
  name: string;
  /** SVG. Without one, a picture is drawn from the id. */
  picture: string | null;
  /** What the owner may do on a Page. */
  tasks: string[];
  /** Such a Page is listed only with the `business_management` scope. */
  inBusiness: boolean;
  /** Whether Instagram refuses buttons to strangers, and at what cost. */
  buttonRefusal: 'spends_reply' | 'keeps_reply' | null;
  subscribedFields: string[];
  throttledUntil: number;
  usagePercent: number;
}

export interface Post extends Row {
  accountId: string;
  caption: string | null;
  picture: string | null;
  mediaType: 'IMAGE' | 'VIDEO' | 'CAROUSEL_ALBUM';
  /** Set on an ad's copy, which has its own comments and is in no list. */
  originalId: string | null;
}

/** A visitor as one account knows them: Meta's ids are scoped to the account. */
export interface Person extends Row {
  accountId: string;
  name: string;
  /** When the follow starts to show in a check; null for a non-follower. */
  followShowsAt: number | null;
  blocksMessages: boolean;
  /** A message or a tap gives consent for good, and a window of 24 hours. */
  lastWroteAt: number | null;
}

/** `seller` is the account by hand, and `app` the account through the API. */
export type Author = 'person' | 'seller' | 'app';

export interface Comment extends Row {
  accountId: string;
  postId: string;
  /** The top-level comment that this one is shown under. */
  parentId: string | null;
  /** The comment that it answers, which may itself be nested. */
  answersId: string | null;
  author: Author;
  personId: string | null;
  /** Meta knows the author and does not tell. */
  anonymous: boolean;
  text: string | null;
  privateReply: 'open' | 'sent' | 'spoiled';
}

export interface Button {
  title: string;
  url?: string;
  payload?: string;
}

export interface MessageContent {
  text: string;
  buttons: Button[];
  quickReplies: Button[];
}

export interface Message extends Row, MessageContent {
  accountId: string;
  personId: string;
  author: Author;
  /** Set on a private reply. */
  commentId: string | null;
}

/** The id is the token itself. */
export interface Token extends Row {
  ownerId: string;
  /** Null on a Facebook user token. */
  accountId: string | null;
  expiresAt: number | null;
  longLived: boolean;
  /** The subcode of error 190 that says why it died. */
  deathSubcode: number | null;
}

/** The id is the authorization code itself. */
export interface LoginCode extends Row {
  ownerId: string;
  redirectUri: string;
  used: boolean;
}
