import type {Platform} from '@replywren/contract';
import * as z from 'zod/mini';
import type {Update} from '../../types/incoming';
import {
  epochTime,
  maybe,
  maybeText,
  metaId,
  parseJson,
  readable,
  withId,
} from './graphShapes';
import {COMMENT_READERS} from './webhookComments';

const PLATFORM_OF = {instagram: 'instagram', page: 'facebook'} as const;

const flag = maybe(z.boolean());
const withPayload = z.object({payload: maybeText});

const messagingEvent = z.object({
  sender: withId,
  recipient: maybe(withId),
  timestamp: maybe(epochTime),
  postback: maybe(withPayload),
  message: maybe(
    z.object({
      mid: maybe(metaId),
      text: maybeText,
      quick_reply: maybe(withPayload),
      is_echo: flag,
      is_deleted: flag,
      is_self: flag,
    }),
  ),
});

const accountEntry = z.object({
  id: metaId,
  time: maybe(epochTime),
  changes: maybe(z.array(z.unknown())),
  // Documented for Instagram Login: one change, directly on the entry.
  field: z.optional(z.unknown()),
  value: z.optional(z.unknown()),
  messaging: maybe(readable(messagingEvent)),
  // Where those events come while another app controls the thread.
  standby: maybe(readable(messagingEvent)),
});

const envelope = z.compile(
  z.object({
    object: z.literal(['instagram', 'page']),
    entry: readable(accountEntry),
  }),
);

/** What the items of one entry share. */
interface Origin {
  platform: Platform;
  externalId: string;
  timeOf(own: number | null): number;
}

const readChange = (
  change: unknown,
  {platform, externalId, timeOf}: Origin,
): Update | null => {
  const told = COMMENT_READERS[platform](change);
  if (!told) {
    return null;
  }
  const comment = {
    ...told,
    isOwn: told.isOwn || told.authorId === externalId,
    createdAt: timeOf(told.createdAt),
  };
  return {platform, externalId, kind: 'comment', comment};
};

const readMessaging = (
  {
    sender,
    recipient,
    timestamp,
    postback,
    message,
  }: z.infer<typeof messagingEvent>,
  {platform, externalId, timeOf}: Origin,
): Update | null => {
  const createdAt = timeOf(timestamp);
  if (message?.is_deleted || message?.is_self) {
    return null;
  }
  if (message?.is_echo) {
    const {mid: id, text} = message;
    const echo = id &&
      recipient && {id, personId: recipient.id, text, createdAt};
    return echo ? {platform, externalId, kind: 'echo', echo} : null;
  }
  // Read receipts and reactions have neither.
  if ((!postback && !message) || sender.id === externalId) {
    return null;
  }
  const payload = (postback ?? message?.quick_reply)?.payload ?? null;
  const tap = {personId: sender.id, payload, createdAt};
  return {platform, externalId, kind: 'tap', tap};
};

const readEntry = (
  entry: z.infer<typeof accountEntry>,
  platform: Platform,
  now: number,
): Update[] => {
  const origin: Origin = {
    platform,
    externalId: entry.id,
    timeOf: own => Math.min(own ?? entry.time ?? now, now),
  };
  const changes = entry.changes ?? (entry.field ? [entry] : []);
  const events = [...(entry.messaging ?? []), ...(entry.standby ?? [])];
  return [
    ...changes.map(change => readChange(change, origin)),
    ...events.map(event => readMessaging(event, origin)),
  ].filter(update => update !== null);
};

const readEnvelope = (content: unknown, now: number): Update[] => {
  const {data} = envelope.safeParse(content);
  return data
    ? data.entry.flatMap(entry =>
        readEntry(entry, PLATFORM_OF[data.object], now),
      )
    : [];
};

/**
 * The comments, taps and echoes in a webhook's body, or null when it is not
 * JSON. Whatever else it holds is passed over, item by item.
 */
export const readWebhook = (body: Buffer, now: number): Update[] | null => {
  const content = parseJson(body);
  if (content === undefined) {
    return null;
  }
  // Meta's own examples wrap the body in an array.
  return Array.isArray(content)
    ? content.flatMap(wrapped => readEnvelope(wrapped, now))
    : readEnvelope(content, now);
};
