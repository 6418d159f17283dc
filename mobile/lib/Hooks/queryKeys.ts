import type {EventFilters, InsightsQuery, Trial} from '@replywren/contract';

export const queryKeys = {
  about: ['about'],
  me: ['me'],
  accounts: ['accounts'],
  backlog: ['backlog'],
  automations: ['automations'],
  waitingList: ['waitingList'],
  waitingRows: ['waitingList', 'rows'],
  waitingCounts: ['waitingList', 'counts'],
  products: ['products'],
  pushPermission: ['pushPermission'],
  everyEventList: ['events'],
  everyEvent: ['event'],
  events: (filters: EventFilters) => ['events', filters] as const,
  choices: (ticket: string) => ['choices', ticket] as const,
  event: (id: string) => ['event', id] as const,
  automation: (id: string) => ['automation', id] as const,
  posts: (accountId: string) => ['posts', accountId] as const,
  post: (accountId: string, postId: string) =>
    ['post', accountId, postId] as const,
  trial: (trial: Trial | null) => ['trial', trial] as const,
  recentComments: (automationId: string) =>
    ['recentComments', automationId] as const,
  insights: (query: InsightsQuery) => ['insights', query] as const,
} as const;

/** The queries whose figures change with every reply. */
export const COUNT_KEYS = [
  queryKeys.me,
  queryKeys.automations,
  queryKeys.backlog,
  queryKeys.waitingCounts,
];
