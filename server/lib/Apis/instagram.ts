import * as z from 'zod/mini';
import type {
  FollowStatus,
  PlatformApi,
  Result,
  Token,
} from '../../types/platform';
import type {InstagramSettings} from '../../types/settings';
import {DAY, SECOND} from '../Helpers/time';
import {createGraph, encodeQuery, failure, mapResult} from './graphClient';
import {createContent} from './graphContent';
import {createMessages} from './graphMessages';
import {
  filledText,
  mapped,
  maybe,
  maybeText,
  metaId,
  type Shape,
} from './graphShapes';
import {createSubscriptions} from './graphSubscriptions';
import type {Transport} from './graphTransport';
import {INSTAGRAM_CONTENT} from './instagramContent';

const SCOPES = [
  'instagram_business_basic',
  'instagram_business_manage_comments',
  'instagram_business_manage_messages',
];
const WEBHOOK_FIELDS = ['comments', 'messages', 'messaging_postbacks'];
const TOKEN_LIFETIME = 60 * DAY;

/** Meta's guide wraps these answers in `data`. In practice they come flat. */
const flatOrWrapped = <Value>(shape: Shape<Value>): Shape<Value> =>
  z.union([
    shape,
    mapped(z.object({data: z.tuple([shape])}), ({data}) => data[0]),
  ]);

const codeExchange = flatOrWrapped(
  z.object({
    access_token: filledText,
    permissions: maybe(
      z.union([
        z.array(z.string()),
        mapped(z.string(), names => names.split(/\s*,\s*/)),
      ]),
    ),
  }),
);

const longLivedToken = mapped(
  z.object({access_token: filledText, expires_in: maybe(z.int())}),
  ({access_token: token, expires_in: seconds}): Token => ({
    token,
    lifetimeMs: seconds ? seconds * SECOND : TOKEN_LIFETIME,
  }),
);

// `id` is scoped to our app. `user_id` is the one that webhooks carry.
const identity = mapped(
  flatOrWrapped(
    z.object({
      id: maybe(metaId),
      user_id: metaId,
      username: filledText,
      profile_picture_url: maybeText,
    }),
  ),
  me => ({
    ownerId: me.id ?? me.user_id,
    profile: {
      externalId: me.user_id,
      name: me.username,
      pictureUrl: me.profile_picture_url,
    },
  }),
);

const followStatus = mapped(
  z.object({is_user_follow_business: z.boolean()}),
  (person): FollowStatus =>
    person.is_user_follow_business ? 'follows' : 'does_not_follow',
);

/** The Instagram API with Instagram Login. */
export const createInstagram = (
  transport: Transport,
  {appId, appSecret, loginUrl, tokenUrl, graphUrl}: InstagramSettings,
  version: string,
): PlatformApi => {
  const oauth = createGraph(transport, tokenUrl);
  const unversioned = createGraph(transport, graphUrl);
  const graph = createGraph(transport, `${graphUrl}/${version}`);

  const readIdentity = (
    token: string,
  ): Promise<Result<z.infer<typeof identity>>> =>
    graph(
      {
        path: ['me'],
        token,
        query: {fields: 'id,user_id,username,profile_picture_url'},
      },
      identity,
    );

  const redeemCode = async (
    code: string,
    redirectUri: string,
  ): Promise<Result<Token>> => {
    const form = {
      client_id: appId,
      client_secret: appSecret,
      grant_type: 'authorization_code',
      redirect_uri: redirectUri,
      // Instagram ends its redirect with `#_`, which is not part of the code.
      code: code.replace(/#_$/, ''),
    };
    const brief = await oauth(
      {method: 'POST', path: ['oauth', 'access_token'], form},
      codeExchange,
    );
    if (!brief.ok) {
      return brief;
    }
    const {permissions} = brief.value;
    if (permissions && !SCOPES.every(scope => permissions.includes(scope))) {
      return failure('missing_permissions');
    }
    const query = {
      grant_type: 'ig_exchange_token',
      client_secret: appSecret,
      access_token: brief.value.access_token,
    };
    return unversioned({path: ['access_token'], query}, longLivedToken);
  };

  return {
    ...createSubscriptions(graph, appId, WEBHOOK_FIELDS),
    ...createContent(graph, INSTAGRAM_CONTENT),
    ...createMessages(graph, {inboxOwner: () => 'me'}),

    authorizeUrl: (state, redirectUri) => {
      const query = encodeQuery({
        client_id: appId,
        redirect_uri: redirectUri,
        response_type: 'code',
        scope: SCOPES.join(),
        state,
        // Otherwise the browser's current login is taken, and no second account can be added.
        force_reauth: 'true',
      });
      // Without the last slash and the fragment, iOS opens the Instagram app, which never returns.
      return `${loginUrl}/oauth/authorize/?${query}#weblink`;
    },

    completeLogin: async (code, redirectUri) => {
      const redeemed = await redeemCode(code, redirectUri);
      if (!redeemed.ok) {
        return redeemed;
      }
      return mapResult(
        await readIdentity(redeemed.value.token),
        ({ownerId, profile}) => [{...profile, ...redeemed.value, ownerId}],
      );
    },

    renewToken: ({token}) =>
      unversioned(
        {
          path: ['refresh_access_token'],
          query: {grant_type: 'ig_refresh_token', access_token: token},
        },
        longLivedToken,
      ),

    readProfile: async ({token}) =>
      mapResult(await readIdentity(token), ({profile}) => profile),

    checkFollow: async ({token}, personId) => {
      const result = await graph(
        {path: [personId], token, query: {fields: 'is_user_follow_business'}},
        followStatus,
      );
      // Instagram refuses to tell until the person has written or tapped.
      return result.ok ||
        result.fault === 'throttled' ||
        result.fault === 'dead_token'
        ? result
        : {ok: true, value: 'unknown', restMs: result.restMs};
    },
  };
};
