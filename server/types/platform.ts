import type {
  AccountChoice,
  MetaError,
  OutgoingMessage,
  Page,
} from '@replywren/contract';
import type {Comment} from './incoming';

/** Why a platform call failed, in the terms that the services act on. */
export type Fault =
  /** Throttled, or the connection never opened. Nothing was delivered. */
  | 'throttled'
  /** Code 368: a temporary block on this kind of action. */
  | 'action_blocked'
  /** A time-out, a dropped connection or a vague error. It may have gone out. */
  | 'unclear'
  | 'dead_token'
  | 'missing_permissions'
  | 'blocked'
  | 'already_replied'
  /** Meta's catch-all: the reply is spent, the comment deleted, and more. */
  | 'invalid_comment'
  /** Past the comment's 7 days, or the 24 hours after the person's message. */
  | 'too_old'
  | 'button_refused'
  | 'messages_off'
  | 'other_app'
  | 'refused';

export interface Failure {
  ok: false;
  fault: Fault;
  error: MetaError | null;
}

/** A platform call never throws: every way it can end is a value. */
export type Result<Value> = ({ok: true; value: Value} | Failure) & {
  /** Set when Meta's usage headers ask background reading to rest this long. */
  restMs?: number;
};

/** One account's identity and token, as calls made for it need them. */
export interface Access {
  externalId: string;
  token: string;
}

export interface Token {
  token: string;
  /** Null for a token that does not expire. */
  lifetimeMs: number | null;
}

/** An account that a finished login allows us to connect. */
export interface GrantedAccount extends AccountChoice, Token {
  /** The app-scoped id of whoever logged in, as Meta's callbacks name them. */
  ownerId: string;
}

export interface PlatformPost {
  id: string;
  caption: string | null;
  thumbnailUrl: string | null;
  createdAt: number;
  /** Null when Meta does not say. */
  commentCount: number | null;
}

export interface ListedComment extends Comment {
  /** False when Meta says that its one private reply cannot be had. */
  canReplyPrivately: boolean;
}

export type Recipient = {commentId: string} | {personId: string};

export interface Receipt {
  /** The id of the message or the public reply. */
  id: string | null;
  /** Who got a message, as messaging knows them. */
  recipientId?: string;
}

/** Something that the account itself wrote, as a look-up or an echo shows it. */
export interface OwnPost {
  id: string;
  createdAt: number;
  /** Empty for a photo or a message with a button. Null when Meta does not say. */
  text: string | null;
}

export type FollowStatus = 'follows' | 'does_not_follow' | 'unknown';

/** Instagram or Facebook. Optional members are what only one of them has. */
export interface PlatformApi {
  authorizeUrl(state: string, redirectUri: string): string;
  completeLogin(
    code: string,
    redirectUri: string,
  ): Promise<Result<GrantedAccount[]>>;
  renewToken?(access: Access): Promise<Result<Token>>;
  /** Removes the app for that person, which kills every token they granted. */
  revokeGrant?(ownerId: string): Promise<Result<void>>;
  readProfile(access: Access): Promise<Result<AccountChoice>>;

  subscribe(access: Access): Promise<Result<void>>;
  isSubscribed(access: Access): Promise<Result<boolean>>;
  unsubscribe(access: Access): Promise<Result<void>>;

  /** Newest first. */
  listPosts(
    access: Access,
    cursor?: string,
  ): Promise<Result<Page<PlatformPost>>>;
  readPost(access: Access, postId: string): Promise<Result<PlatformPost>>;
  /** Newest first, with replies, the account's own among them. */
  listComments(
    access: Access,
    postId: string,
    cursor?: string,
  ): Promise<Result<Page<ListedComment>>>;

  /** `tapPayload` comes back in the webhook when a follow button is tapped. */
  sendMessage(
    access: Access,
    recipient: Recipient,
    message: OutgoingMessage,
    tapPayload: string,
  ): Promise<Result<Receipt>>;
  replyPublicly(
    access: Access,
    commentId: string,
    text: string,
  ): Promise<Result<Receipt>>;
  /** The account's latest messages to one person. */
  listOwnMessages(access: Access, personId: string): Promise<Result<OwnPost[]>>;
  /** Everyone's replies under a top-level comment. */
  listReplies(
    access: Access,
    commentId: string,
  ): Promise<Result<Omit<Comment, 'postId' | 'adCopyId' | 'parentId'>[]>>;
  /** Fails only when throttled or the token is dead; other errors are unknown. */
  checkFollow?(access: Access, personId: string): Promise<Result<FollowStatus>>;
}
