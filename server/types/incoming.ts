import type {Platform} from '@replywren/contract';

/** A comment from either platform. Times are milliseconds since 1970. */
export interface Comment {
  /** Exactly as Meta gave it, since it is sent back that way. */
  id: string;
  /** The post itself, also when the comment was made on an ad copy of it. */
  postId: string;
  adCopyId: string | null;
  /** Null at the top level. */
  parentId: string | null;
  /** Empty, like the handle and the text, when Meta leaves it out. */
  authorId: string;
  authorHandle: string;
  /** Meta itself marks the author as the account. */
  isOwn: boolean;
  text: string;
  createdAt: number;
}

/** A button tap, a quick reply or any typed message. Its text is not kept. */
export interface Tap {
  personId: string;
  /** Null for a typed message. */
  payload: string | null;
  createdAt: number;
}

/** Meta's notice that the account sent someone a message. */
export interface Echo {
  id: string;
  personId: string;
  text: string | null;
  createdAt: number;
}

/** One item of a webhook, with the account that it concerns. */
export type Update = {platform: Platform; externalId: string} & (
  | {kind: 'comment'; comment: Comment}
  | {kind: 'tap'; tap: Tap}
  | {kind: 'echo'; echo: Echo}
);
