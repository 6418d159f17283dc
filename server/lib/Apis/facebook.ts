import {createHmac} from 'node:crypto';
import type {AccountChoice} from '@replywren/contract';
import * as z from 'zod/mini';
import type {GrantedAccount, PlatformApi, Result} from '../../types/platform';
import type {FacebookSettings} from '../../types/settings';
import {FACEBOOK_CONTENT} from './facebookContent';
import {
  createGraph,
  encodeQuery,
  failure,
  type Graph,
  mapResult,
  type Query,
  readAll,
} from './graphClient';
import {createContent} from './graphContent';
import {createMessages} from './graphMessages';
import {
  filledText,
  mapped,
  maybe,
  metaId,
  pageOf,
  success,
  withId,
} from './graphShapes';
import {createSubscriptions} from './graphSubscriptions';
import type {Transport} from './graphTransport';

const NEEDED_SCOPES = [
  'pages_show_list',
  'pages_manage_metadata',
  'pages_messaging',
  'pages_manage_engagement',
  'pages_read_engagement',
  'pages_read_user_content',
];
// Without the last, the list omits Pages that a business owns. Others work.
const ASKED_SCOPES = [...NEEDED_SCOPES, 'business_management'];
// Meta's tables spell tasks with and without the prefix.
const MESSAGING_TASK = /^(PROFILE_PLUS_)?(MESSAGING|FULL_CONTROL)$/;
const PROFILE_FIELDS = 'id,name,picture{url}';

const accessToken = mapped(
  z.object({access_token: filledText}),
  answer => answer.access_token,
);

const permissions = pageOf(
  z.object({permission: z.string(), status: z.string()}),
);

const profile = z.object({
  id: metaId,
  name: filledText,
  picture: maybe(z.object({data: z.object({url: filledText})})),
});

const managedPages = pageOf(
  z.extend(profile, {access_token: filledText, tasks: z.array(z.string())}),
);

const toChoice = ({
  id,
  name,
  picture,
}: z.infer<typeof profile>): AccountChoice => ({
  externalId: id,
  name,
  pictureUrl: picture?.data.url ?? null,
});

/** With "Require App Secret" on, a token is of no use without this proof. */
const withProof =
  (graph: Graph, appSecret: string): Graph =>
  (call, shape) => {
    const proof =
      call.token &&
      createHmac('sha256', appSecret).update(call.token).digest('hex');
    return graph(
      {...call, query: {...call.query, appsecret_proof: proof}},
      shape,
    );
  };

/** Facebook Pages, through Facebook Login. */
export const createFacebook = (
  transport: Transport,
  {appId, appSecret, loginUrl, graphUrl, loginConfigId}: FacebookSettings,
  version: string,
): PlatformApi => {
  const graph = withProof(
    createGraph(transport, `${graphUrl}/${version}`),
    appSecret,
  );

  const askForToken = (grant: Query): Promise<Result<string>> =>
    graph(
      {
        path: ['oauth', 'access_token'],
        query: {client_id: appId, client_secret: appSecret, ...grant},
      },
      accessToken,
    );

  // Page tokens never expire only when they are read with the long-lived one.
  const redeemCode = async (
    code: string,
    redirectUri: string,
  ): Promise<Result<string>> => {
    const brief = await askForToken({redirect_uri: redirectUri, code});
    return brief.ok
      ? askForToken({
          grant_type: 'fb_exchange_token',
          fb_exchange_token: brief.value,
        })
      : brief;
  };

  const checkScopes = async (token: string): Promise<Result<unknown>> => {
    const listed = await readAll(
      graph,
      {path: ['me', 'permissions'], token},
      permissions,
    );
    if (!listed.ok) {
      return listed;
    }
    const isGranted = (scope: string): boolean =>
      listed.value.some(
        ({permission, status}) => permission === scope && status === 'granted',
      );
    return NEEDED_SCOPES.every(isGranted)
      ? listed
      : failure('missing_permissions');
  };

  const listPages = async (
    token: string,
  ): Promise<Result<GrantedAccount[]>> => {
    const owner = await graph({path: ['me'], token}, withId);
    if (!owner.ok) {
      return owner;
    }
    const query = {fields: `${PROFILE_FIELDS},access_token,tasks`, limit: 100};
    const listed = await readAll(
      graph,
      {path: ['me', 'accounts'], token, query},
      managedPages,
    );
    return mapResult(listed, pages =>
      pages
        .filter(({tasks}) => tasks.some(task => MESSAGING_TASK.test(task)))
        .map(page => ({
          ...toChoice(page),
          token: page.access_token,
          lifetimeMs: null,
          ownerId: owner.value.id,
        })),
    );
  };

  return {
    ...createSubscriptions(graph, appId, ['feed']),
    ...createContent(graph, FACEBOOK_CONTENT),
    ...createMessages(graph, {
      inboxOwner: pageId => pageId,
      inbox: 'messenger',
      messagingType: 'RESPONSE',
    }),

    authorizeUrl: (state, redirectUri) => {
      const query = encodeQuery({
        client_id: appId,
        redirect_uri: redirectUri,
        response_type: 'code',
        state,
        // Otherwise a scope that was once declined is never asked for again.
        auth_type: 'rerequest',
        ...(loginConfigId
          ? {config_id: loginConfigId}
          : {scope: ASKED_SCOPES.join()}),
      });
      return `${loginUrl}/${version}/dialog/oauth?${query}`;
    },

    completeLogin: async (code, redirectUri) => {
      const redeemed = await redeemCode(code, redirectUri);
      if (!redeemed.ok) {
        return redeemed;
      }
      const checked = await checkScopes(redeemed.value);
      return checked.ok ? listPages(redeemed.value) : checked;
    },

    // With the app's own token, because the person's lapses and is not kept.
    revokeGrant: ownerId =>
      graph(
        {
          method: 'DELETE',
          path: [ownerId, 'permissions'],
          token: `${appId}|${appSecret}`,
        },
        success,
      ),

    readProfile: async ({externalId, token}) =>
      mapResult(
        await graph(
          {path: [externalId], token, query: {fields: PROFILE_FIELDS}},
          profile,
        ),
        toChoice,
      ),
  };
};
