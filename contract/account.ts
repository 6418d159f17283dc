export const PLATFORMS = ['instagram', 'facebook'] as const;
export type Platform = (typeof PLATFORMS)[number];

export type AccountStatus = 'connected' | 'needs_reconnect' | 'disconnected';

/** A failure that concerns the whole account, shown until a send succeeds. */
export type AccountProblem = 'messages_off' | 'other_app';

/** Why a login came back with `?error=` in place of a ticket. */
export type ConnectionError =
  | 'access_denied'
  | 'expired'
  | 'missing_permissions'
  | 'no_pages'
  | 'platform_failed';

export interface AccountChoice {
  externalId: string;
  /** The Instagram username, without its @, or the Page's name. */
  name: string;
  pictureUrl: string | null;
}

export interface ConnectedAccount extends AccountChoice {
  id: string;
  userId: string;
  platform: Platform;
  status: AccountStatus;
  connectedAt: string;
  problem: AccountProblem | null;
  /** Private replies go as text, because Instagram refused a button. */
  textOnly: boolean;
  /** How many automations a disconnect paused and a resume would restart. */
  resumableAutomations: number;
}

/** The replies of one account that wait for the hourly pace or a hold. */
export interface Backlog {
  accountId: string;
  waiting: number;
  minutesLeft: number;
}

export interface Post {
  id: string;
  caption: string | null;
  thumbnailUrl: string | null;
  createdAt: string;
}
