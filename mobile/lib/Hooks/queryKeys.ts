import type {EventFilters, InsightsQuery, Trial} from '@replywren/contract';

export const queryKeys = {
  about: ['about'],
  me: ['me'],
  accounts: ['accounts'],
  backlog: ['backlog'],
  automations: ['automations'],
  waitingList: ['waitingList'],
  products: ['products'],
  pushPermission: ['pushPermission'],
  everyEventList: ['events'],
  events: (filters: EventFilters) => ['events', filters] as const,
  event: (id: string) => ['event', id] as const,
  automation: (id: string) => ['automation', id] as const,
  posts: (accountId: string) => ['posts', accountId] as const,
  post: (accountId: string, postId: string) =>
    ['post', accountId, postId] as const,
  trial: (trial: Trial) => ['trial', trial] as const,
  recentComments: (automationId: string) =>
    ['recentComments', automationId] as const,
  insights: (query: InsightsQuery) => ['insights', query] as const,
} as const;
