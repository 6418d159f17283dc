import type {
  Automation,
  ConnectedAccount,
  ReplyEvent,
  User,
} from '@replywren/contract';
import {automationFieldsSchema} from '@replywren/contract';

const LONG_AGO = '2026-01-07T12:00:00.000Z';

export const minutesFromNow = (minutes: number) =>
  new Date(Date.now() + minutes * 60_000).toISOString();

export const page = <Item>(
  items: Item[],
  nextCursor: string | null = null,
) => ({items, nextCursor});

export const aUser = (changes: Partial<User> = {}): User => ({
  id: 'user-1',
  authSubject: 'ana@example.com',
  email: 'ana@example.com',
  language: 'en',
  createdAt: LONG_AGO,
  tier: 'free',
  periodStart: LONG_AGO,
  periodEnd: '2026-02-07T12:00:00.000Z',
  repliesUsed: 0,
  repliesLimit: 100,
  pushToken: null,
  ...changes,
});

export const anAccount = (
  changes: Partial<ConnectedAccount> = {},
): ConnectedAccount => ({
  id: 'account-1',
  userId: 'user-1',
  platform: 'instagram',
  externalId: '1784',
  name: 'ana.ceramics',
  pictureUrl: null,
  status: 'connected',
  connectedAt: LONG_AGO,
  problem: null,
  textOnly: false,
  resumableAutomations: 0,
  ...changes,
});

export const anAutomation = (
  changes: Partial<Automation> = {},
): Automation => ({
  ...automationFieldsSchema.parse({
    accountId: 'account-1',
    triggerWords: ['price'],
    message: 'It is $28.',
  }),
  id: 'automation-1',
  userId: 'user-1',
  name: 'Mug price',
  createdAt: LONG_AGO,
  updatedAt: LONG_AGO,
  repliesThisMonth: 0,
  ...changes,
});

/** A higher serial is a later event, from `@buyer<serial>`. */
export const anEvent = (
  serial: number,
  changes: Partial<ReplyEvent> = {},
): ReplyEvent => ({
  id: `event-${String(serial).padStart(6, '0')}`,
  automationId: 'automation-1',
  automationName: 'Mug price',
  accountId: 'account-1',
  platform: 'instagram',
  commentId: `comment-${serial}`,
  postId: 'post-1',
  commenterId: `person-${serial}`,
  commenterHandle: `buyer${serial}`,
  commentText: 'How much is the price?',
  matchedWord: 'price',
  status: 'sent',
  failureCode: null,
  failureText: null,
  metaError: null,
  messageSent: 'It is $28.',
  publicReplyStatus: 'none',
  createdAt: minutesFromNow(-2.5),
  sentAt: minutesFromNow(-2),
  reachableUntil: minutesFromNow(3.5 * 24 * 60),
  ...changes,
});
