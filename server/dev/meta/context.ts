import type {Webhooks} from './webhooks';
import type {World} from './world';

/** Behaviour that varies at Meta. It may be changed while the stand-in runs. */
export interface Quirks {
  /** Real time that every Graph call takes. */
  latencyMs: number;
  /** Whether a sent message comes back as a webhook. */
  echoes: boolean;
  /** Private replies in any hour, per account. */
  hourlyCap: number;
  conversationReadsPerSecond: number;
  /** Instagram's code exchange and `/me` come inside `data`, as its guide shows. */
  wrappedAnswers: boolean;
  /** Lists open with a page that has no items, only `next`. */
  emptyFirstPage: boolean;
}

export const DEFAULT_QUIRKS: Quirks = {
  latencyMs: 0,
  echoes: true,
  hourlyCap: 750,
  conversationReadsPerSecond: 2,
  wrappedAnswers: false,
  emptyFirstPage: false,
};

export interface Context {
  world: World;
  webhooks: Webhooks;
  quirks: Quirks;
  /** The stand-in's address for the server, and for a browser. */
  url: string;
  browserUrl: string;
  /** Where a login may return to, as the app's dashboard lists it. */
  redirectUris: string[];
}
