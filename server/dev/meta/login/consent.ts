import {randomUUID} from 'node:crypto';
import type {Platform} from '@replywren/contract';
import {APPS} from '../apps';
import type {Context} from '../context';
import {type MetaRequest, NOT_FOUND, type Params, type Reply} from '../http';
import type {Owner} from '../records';
import type {World} from '../world';
import {consentPage, type ConsentView} from './consentPage';

const DIALOGS = {
  instagram: {name: 'Instagram', path: /^oauth\/authorize$/, fragment: '_'},
  facebook: {
    name: 'Facebook',
    path: /^v\d+\.0\/dialog\/oauth$/,
    fragment: '_=_',
  },
};

/** A Login for Business configuration stands for every scope. */
const askedScopes = (platform: Platform, params: Params): string[] =>
  platform === 'facebook' && params.config_id
    ? Object.keys(APPS.facebook.scopes)
    : (params.scope ?? '').split(/[, ]/);

const problemWith = (
  {redirectUris}: Context,
  platform: Platform,
  params: Params,
): string | undefined => {
  const {id, scopes} = APPS[platform];
  if (params.client_id !== id) {
    return 'The app id is not valid.';
  }
  if (!redirectUris.includes(params.redirect_uri ?? '')) {
    return 'The redirect address is not registered for this app.';
  }
  if (params.response_type !== 'code') {
    return 'The response type must be “code”.';
  }
  return askedScopes(platform, params).every(scope => scope in scopes)
    ? undefined
    : 'One of the scopes is not valid.';
};

const choices = (
  world: World,
  platform: Platform,
  params: Params,
): Pick<ConsentView, 'owners' | 'scopes'> => ({
  owners: world.owners.by('platform', platform).map((owner, index) => ({
    id: owner.id,
    label: owner.name,
    isFirst: index === 0,
    pages: world.accounts
      .by('owner', owner.id)
      .filter(account => account.platform === 'facebook')
      .map(page => ({id: page.id, label: page.name})),
  })),
  scopes: askedScopes(platform, params).map(id => ({
    id,
    label: APPS[platform].scopes[id] ?? id,
  })),
});

/** Records what was left ticked, and gives the authorization code. */
const grant = (world: World, owner: Owner, params: Params): string => {
  const asked = askedScopes(owner.platform, params);
  owner.grantedScopes = asked.filter(scope => params[`scope:${scope}`]);
  owner.declinedScopes = asked.filter(scope => !params[`scope:${scope}`]);
  owner.sharedPageIds = world.accounts
    .by('owner', owner.id)
    .map(page => page.id)
    .filter(id => params[`page:${id}`]);
  return world.loginCodes.add({
    id: `AQ${randomUUID()}`,
    createdAt: world.clock.now(),
    ownerId: owner.id,
    redirectUri: params.redirect_uri ?? '',
    used: false,
  }).id;
};

/** The login dialog. A bad request ends on its own page, with no redirect. */
export const serveConsent = (
  context: Context,
  platform: Platform,
  {method, path, params}: MetaRequest,
): Reply => {
  const {world} = context;
  const dialog = DIALOGS[platform];
  if (!dialog.path.test(path.join('/'))) {
    return NOT_FOUND;
  }
  const problem = problemWith(context, platform, params);
  if (problem || method !== 'POST') {
    return consentPage({
      platformName: dialog.name,
      problem,
      ...choices(world, platform, params),
    });
  }
  const owner = world.owners.find(params.owner ?? '');
  const query = new URLSearchParams(
    params.decision === 'allow' && owner?.platform === platform
      ? {code: grant(world, owner, params)}
      : {
          error: 'access_denied',
          error_reason: 'user_denied',
          error_description: 'The user denied your request.',
        },
  );
  if (params.state) {
    query.set('state', params.state);
  }
  const location = `${params.redirect_uri}?${query}#${dialog.fragment}`;
  return {status: 302, headers: {location}, body: ''};
};
