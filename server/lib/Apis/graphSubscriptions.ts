import * as z from 'zod/mini';
import type {Access, PlatformApi} from '../../types/platform';
import {type Graph, type GraphCall, mapResult} from './graphClient';
import {maybe, metaId, pageOf, success} from './graphShapes';

type Subscriptions = Pick<
  PlatformApi,
  'subscribe' | 'isSubscribed' | 'unsubscribe'
>;

// Meta's SDK names the id `app_id`, and its guides name it `id`.
const subscribedApps = pageOf(
  z.object({
    id: maybe(metaId),
    app_id: maybe(metaId),
    subscribed_fields: z.array(z.string()),
  }),
);

const edgeOf = ({externalId, token}: Access): GraphCall => ({
  path: [externalId, 'subscribed_apps'],
  token,
});

/** An account's subscription to our webhook. */
export const createSubscriptions = (
  graph: Graph,
  appId: string,
  fields: string[],
): Subscriptions => ({
  subscribe: access =>
    graph(
      {
        ...edgeOf(access),
        method: 'POST',
        query: {subscribed_fields: fields.join()},
      },
      success,
    ),

  isSubscribed: async access =>
    mapResult(await graph(edgeOf(access), subscribedApps), ({items}) =>
      items.some(
        app =>
          (app.app_id ?? app.id) === appId &&
          fields.every(field => app.subscribed_fields.includes(field)),
      ),
    ),

  unsubscribe: access => graph({...edgeOf(access), method: 'DELETE'}, success),
});
