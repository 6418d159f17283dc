import type {Platform} from '@replywren/contract';
import {DAY, HOUR, MINUTE, SECOND} from '../../../lib/Helpers/time';
import {APPS} from '../apps';
import type {Context} from '../context';
import {invalid, Refusal} from '../errors';
import {jsonReply, type Params, type Reply} from '../http';
import type {Owner} from '../records';
import type {World} from '../world';
import {issueToken, requireToken} from './tokens';

export type Exchange = (context: Context, params: Params) => Reply;

interface TokenAnswer {
  access_token: string;
  token_type: 'bearer';
  expires_in: number;
}

const CODE_LIFETIMES = {instagram: HOUR, facebook: 10 * MINUTE};
const TOKEN_LIFETIMES = {short: HOUR, long: 60 * DAY};

const requireParams = (params: Params, expected: Params): void => {
  for (const [name, value] of Object.entries(expected)) {
    if (params[name] !== value) {
      throw invalid(`Wrong ${name}`);
    }
  }
};

const credentials = (platform: Platform): Params => ({
  client_id: APPS[platform].id,
  client_secret: APPS[platform].secret,
});

const redeemCode = (
  world: World,
  platform: Platform,
  params: Params,
): Owner => {
  const code = world.loginCodes.find(params.code ?? '');
  if (
    !code ||
    code.used ||
    world.owners.get(code.ownerId).platform !== platform ||
    world.clock.now() - code.createdAt > CODE_LIFETIMES[platform]
  ) {
    throw invalid('The authorization code is unknown, used or expired');
  }
  requireParams(params, {
    ...credentials(platform),
    redirect_uri: code.redirectUri,
  });
  code.used = true;
  return world.owners.get(code.ownerId);
};

/** An Instagram login's token acts as its one account; Facebook's as the person. */
const userToken = (
  world: World,
  ownerId: string,
  life: keyof typeof TOKEN_LIFETIMES,
): TokenAnswer => {
  const owner = world.owners.get(ownerId);
  const [account] = world.accounts.by('owner', ownerId);
  const token = issueToken(world, owner, {
    accountId: account?.platform === 'instagram' ? account.id : null,
    expiresAt: world.clock.now() + TOKEN_LIFETIMES[life],
    longLived: life === 'long',
  });
  return {
    access_token: token.id,
    token_type: 'bearer',
    expires_in: TOKEN_LIFETIMES[life] / SECOND,
  };
};

export const exchangeInstagramCode: Exchange = ({world, quirks}, params) => {
  try {
    requireParams(params, {grant_type: 'authorization_code'});
    const {id, grantedScopes} = redeemCode(world, 'instagram', params);
    const {access_token} = userToken(world, id, 'short');
    return jsonReply(
      quirks.wrappedAnswers
        ? {
            data: [
              {access_token, user_id: id, permissions: grantedScopes.join()},
            ],
          }
        : {access_token, user_id: BigInt(id), permissions: grantedScopes},
    );
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    // This one host does not use Graph's error envelope.
    return jsonReply(
      {error_type: 'OAuthException', code: 400, error_message: error.message},
      400,
    );
  }
};

export const extendInstagramToken: Exchange = ({world}, params) => {
  requireParams(params, {
    grant_type: 'ig_exchange_token',
    client_secret: APPS.instagram.secret,
  });
  const token = requireToken(world, 'instagram', params.access_token);
  return jsonReply(userToken(world, token.ownerId, 'long'));
};

export const refreshInstagramToken: Exchange = ({world}, params) => {
  requireParams(params, {grant_type: 'ig_refresh_token'});
  const token = requireToken(world, 'instagram', params.access_token);
  if (!token.longLived || world.clock.now() - token.createdAt < DAY) {
    throw invalid('Only a long-lived token of 24 hours or more is refreshed');
  }
  return jsonReply(userToken(world, token.ownerId, 'long'));
};

export const exchangeFacebookCode: Exchange = ({world}, params) =>
  jsonReply(
    userToken(world, redeemCode(world, 'facebook', params).id, 'short'),
  );

export const extendFacebookToken: Exchange = ({world}, params) => {
  requireParams(params, credentials('facebook'));
  const token = requireToken(world, 'facebook', params.fb_exchange_token);
  return jsonReply(userToken(world, token.ownerId, 'long'));
};
