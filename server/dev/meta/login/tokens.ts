import {randomBytes} from 'node:crypto';
import type {Platform} from '@replywren/contract';
import {ERRORS, Refusal} from '../errors';
import type {Owner, Token} from '../records';
import type {World} from '../world';

const DEATH_SUBCODES = {appRemoved: 458, passwordChanged: 460, expired: 463};

export const issueToken = (
  world: World,
  owner: Owner,
  terms: Pick<Token, 'accountId' | 'expiresAt' | 'longLived'>,
): Token =>
  world.tokens.add({
    id:
      (owner.platform === 'instagram' ? 'IGAA' : 'EAAG') +
      randomBytes(24).toString('hex'),
    createdAt: world.clock.now(),
    ownerId: owner.id,
    deathSubcode: null,
    ...terms,
  });

/** The live token of that value. Each platform knows only its own. */
export const requireToken = (
  world: World,
  platform: Platform,
  value = '',
): Token => {
  const token = world.tokens.find(value);
  if (!token || world.owners.get(token.ownerId).platform !== platform) {
    throw new Refusal(ERRORS.deadToken);
  }
  const hasExpired = (token.expiresAt ?? Infinity) <= world.clock.now();
  const subcode = hasExpired ? DEATH_SUBCODES.expired : token.deathSubcode;
  if (subcode) {
    throw new Refusal({...ERRORS.deadToken, subcode});
  }
  return token;
};

export const killTokens = (
  world: World,
  owner: Owner,
  cause: keyof typeof DEATH_SUBCODES,
): void => {
  for (const token of world.tokens.by('owner', owner.id)) {
    token.deathSubcode ??= DEATH_SUBCODES[cause];
  }
};

/** Ends every token that the person granted, and their accounts' webhooks. */
export const revokeGrant = (world: World, owner: Owner): void => {
  killTokens(world, owner, 'appRemoved');
  owner.grantedScopes = [];
  for (const account of world.accounts.by('owner', owner.id)) {
    account.subscribedFields = [];
  }
};
