import type {Platform} from '@replywren/contract';
import {APPS, signAs} from '../apps';
import type {Context} from '../context';
import {ERRORS, invalid, Refusal} from '../errors';
import {jsonReply, type MetaRequest, type Reply} from '../http';
import * as exchanges from '../login/exchanges';
import {requireToken} from '../login/tokens';
import type {Account} from '../records';
import type {CallKind} from '../script';
import type {GraphCall} from './call';
import {CONVERSATION_PREFIX} from './conversations';
import {type Nodes, ROUTES, type Routes} from './routes';

/** A call that has been understood, and has had no effect yet. */
export interface Operation {
  kind: CallKind;
  account: Account | undefined;
  perform(): Reply;
}

const VERSION = /^v\d+\.0$/;

const exchangeFor = ({
  method,
  origin,
  path,
  params,
}: MetaRequest): [CallKind, exchanges.Exchange] | undefined => {
  const route = path.map(part => part.replace(VERSION, 'version')).join('/');
  switch (`${method} ${origin}/${route}`) {
    case 'POST instagram-token/oauth/access_token':
      return ['exchangeCode', exchanges.exchangeInstagramCode];
    case 'GET instagram-graph/access_token':
      return ['extendToken', exchanges.extendInstagramToken];
    case 'GET instagram-graph/refresh_access_token':
      return ['refreshToken', exchanges.refreshInstagramToken];
    case 'GET facebook-graph/version/oauth/access_token':
      return params.grant_type === 'fb_exchange_token'
        ? ['extendToken', exchanges.extendFacebookToken]
        : ['exchangeCode', exchanges.exchangeFacebookCode];
    default:
      return undefined;
  }
};

/** The id that `me` stands for: the token's account, or else its person. */
const selfId = ({world, params}: GraphCall): string => {
  const token = world.tokens.find(params.access_token ?? '');
  return token?.accountId ?? token?.ownerId ?? '';
};

/** Refuses a token that may not act as this account or person. */
const authorize = (call: GraphCall, actorId: string, scope?: string): void => {
  const {world, platform, params} = call;
  const token = requireToken(world, platform, params.access_token);
  const proof = params.appsecret_proof;
  if (proof && proof !== signAs(platform, token.id)) {
    throw invalid('Invalid appsecret_proof');
  }
  if (selfId(call) !== actorId) {
    throw new Refusal(ERRORS.noSuchObject);
  }
  if (scope && !world.owners.get(token.ownerId).grantedScopes.includes(scope)) {
    throw new Refusal(ERRORS.missingPermission);
  }
};

const hasAppToken = ({platform, params}: GraphCall): boolean =>
  params.access_token === `${APPS[platform].id}|${APPS[platform].secret}`;

const operationOn = <Type extends keyof Nodes>(
  call: GraphCall,
  type: Type,
  node: Nodes[Type] | undefined,
): Operation | undefined => {
  const routes: Routes[Type] = ROUTES[call.platform][type];
  const route = routes[[call.method, ...call.path.slice(2)].join(' ')];
  if (!node || !route) {
    return undefined;
  }
  const [kind, handler, scope] = route;
  const row: Nodes[keyof Nodes] = node;
  const actorId = 'accountId' in row ? row.accountId : row.id;
  return {
    kind,
    account: call.world.accounts.find(actorId),
    perform: () => {
      if (!(kind === 'revoke' && hasAppToken(call))) {
        authorize(call, actorId, scope);
      }
      return jsonReply(handler(call, node));
    },
  };
};

const nodeOperation = (call: GraphCall): Operation | undefined => {
  const {accounts, owners, posts, comments, people} = call.world;
  const [version = '', name = ''] = call.path;
  if (!call.origin.endsWith('graph') || !VERSION.test(version)) {
    return undefined;
  }
  if (name.startsWith(CONVERSATION_PREFIX)) {
    const person = people.find(name.slice(CONVERSATION_PREFIX.length));
    return operationOn(call, 'conversation', person);
  }
  const id = name === 'me' ? selfId(call) : name;
  // Facebook finds a post or a comment only by an id with both its halves.
  const wholeId = call.platform === 'instagram' || id.includes('_') ? id : '';
  return (
    operationOn(call, 'account', accounts.find(id)) ??
    operationOn(call, 'owner', owners.find(id)) ??
    operationOn(call, 'post', posts.find(wholeId)) ??
    operationOn(call, 'comment', comments.find(wholeId)) ??
    operationOn(call, 'person', people.find(id))
  );
};

/** Finds what a request asks for, or refuses it as Meta would. */
export const resolveOperation = (
  context: Context,
  platform: Platform,
  request: MetaRequest,
): Operation => {
  const call = {...context, ...request, platform};
  const [kind, exchange] = exchangeFor(request) ?? [];
  if (kind && exchange) {
    return {
      kind,
      account: context.world.accounts.find(selfId(call)),
      perform: () => exchange(context, request.params),
    };
  }
  const operation = nodeOperation(call);
  if (!operation) {
    requireToken(context.world, platform, request.params.access_token);
    throw new Refusal(ERRORS.noSuchObject);
  }
  return operation;
};
