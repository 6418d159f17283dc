import type {
  About,
  AccountChoice,
  Automation,
  AutomationFields,
  Backlog,
  ConnectedAccount,
  Entitlement,
  EventFilters,
  Insights,
  InsightsQuery,
  Language,
  Page,
  Platform,
  Post,
  RecentComments,
  ReplyEvent,
  Session,
  Trial,
  TrialResult,
  User,
  WaitingList,
} from '@replywren/contract';
import {LONG_WAIT_MS, SHORT_WAIT_MS} from '../Helpers/waits';
import {createHttp, type HttpOptions} from './http';

interface Paging {
  cursor?: string | null;
  limit?: number;
}

/** The server's routes. Each rejects with a `BackendError`. */
export interface Backend {
  checkHealth(): Promise<void>;
  getAbout(): Promise<About>;

  requestCode(email: string, language: Language): Promise<void>;
  signIn(email: string, code: string, language: Language): Promise<Session>;
  signOut(): Promise<void>;

  getMe(): Promise<User>;
  setLanguage(language: Language): Promise<User>;
  setPushToken(pushToken: string | null): Promise<void>;
  redeemReceipt(receipt: string): Promise<Entitlement>;
  deleteMe(): Promise<void>;

  beginConnection(platform: Platform): Promise<{authorizeUrl: string}>;
  listChoices(ticket: string): Promise<AccountChoice[]>;
  connect(ticket: string, externalIds: string[]): Promise<ConnectedAccount[]>;

  listAccounts(): Promise<ConnectedAccount[]>;
  setTextOnly(id: string, textOnly: boolean): Promise<ConnectedAccount>;
  resumeAutomations(accountId: string): Promise<ConnectedAccount>;
  disconnect(id: string): Promise<void>;
  listPosts(accountId: string, cursor?: string | null): Promise<Page<Post>>;
  getPost(accountId: string, postId: string): Promise<Post>;
  listBacklog(): Promise<Backlog[]>;

  listAutomations(): Promise<Automation[]>;
  getAutomation(id: string): Promise<Automation>;
  createAutomation(fields: AutomationFields): Promise<Automation>;
  updateAutomation(
    id: string,
    changes: Partial<AutomationFields>,
  ): Promise<Automation>;
  deleteAutomation(id: string): Promise<void>;
  tryComment(trial: Trial): Promise<TrialResult>;
  listRecentComments(automationId: string): Promise<RecentComments>;
  answerComments(
    automationId: string,
    commentIds: string[],
  ): Promise<{queued: number}>;

  listEvents(query: EventFilters & Paging): Promise<Page<ReplyEvent>>;
  getEvent(id: string): Promise<ReplyEvent>;
  createExport(filters: EventFilters): Promise<{url: string}>;
  getWaitingList(paging: Paging): Promise<WaitingList>;
  releaseWaitingList(): Promise<{released: number}>;
  getInsights(query: InsightsQuery): Promise<Insights>;
}

const itemsOf = async <Item>(page: Promise<Page<Item>>): Promise<Item[]> =>
  (await page).items;

/** Escapes each value, since tickets and ids also arrive in links from outside. */
const path = (parts: TemplateStringsArray, ...values: string[]): string =>
  String.raw(parts, ...values.map(encodeURIComponent));

export const createBackend = (options: HttpOptions): Backend => {
  const http = createHttp(options);
  return {
    checkHealth: () => http('GET', '/health'),
    getAbout: () => http('GET', '/about'),

    requestCode: (email, language) =>
      http('POST', '/auth/code', {data: {email, language}}),
    signIn: (email, code, language) =>
      http('POST', '/auth/session', {data: {email, code, language}}),
    signOut: () => http('DELETE', '/auth/session', {timeout: SHORT_WAIT_MS}),

    getMe: () => http('GET', '/me'),
    setLanguage: language => http('PATCH', '/me', {data: {language}}),
    setPushToken: pushToken =>
      http('PUT', '/me/push-token', {data: {pushToken}}),
    redeemReceipt: receipt =>
      http('POST', '/me/entitlement', {data: {receipt}}),
    deleteMe: () => http('DELETE', '/me'),

    beginConnection: platform =>
      http('POST', '/connections', {data: {platform}}),
    listChoices: ticket => itemsOf(http('GET', path`/connections/${ticket}`)),
    connect: (ticket, externalIds) =>
      itemsOf(
        http('POST', path`/connections/${ticket}`, {data: {externalIds}}),
      ),

    listAccounts: () => itemsOf(http('GET', '/accounts')),
    setTextOnly: (id, textOnly) =>
      http('PATCH', path`/accounts/${id}`, {data: {textOnly}}),
    resumeAutomations: id => http('POST', path`/accounts/${id}/resume`),
    disconnect: id => http('DELETE', path`/accounts/${id}`),
    listPosts: (id, cursor) =>
      http('GET', path`/accounts/${id}/posts`, {params: {cursor}}),
    getPost: (id, postId) => http('GET', path`/accounts/${id}/posts/${postId}`),
    listBacklog: () => itemsOf(http('GET', '/backlog')),

    listAutomations: () => itemsOf(http('GET', '/automations')),
    getAutomation: id => http('GET', path`/automations/${id}`),
    createAutomation: data => http('POST', '/automations', {data}),
    updateAutomation: (id, data) =>
      http('PATCH', path`/automations/${id}`, {data}),
    deleteAutomation: id => http('DELETE', path`/automations/${id}`),
    tryComment: data =>
      http('POST', '/automations/try', {data, timeout: SHORT_WAIT_MS}),
    // The server asks Meta for each watched post's comments.
    listRecentComments: id =>
      http('GET', path`/automations/${id}/recent-comments`, {
        timeout: LONG_WAIT_MS,
      }),
    answerComments: (id, commentIds) =>
      http('POST', path`/automations/${id}/answer`, {data: {commentIds}}),

    listEvents: params => http('GET', '/events', {params}),
    getEvent: id => http('GET', path`/events/${id}`),
    createExport: data => http('POST', '/exports', {data}),
    getWaitingList: params => http('GET', '/waiting-list', {params}),
    releaseWaitingList: () => http('POST', '/waiting-list/release'),
    getInsights: params => http('GET', '/insights', {params}),
  };
};
