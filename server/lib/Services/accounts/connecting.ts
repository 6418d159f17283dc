import {randomUUID} from 'node:crypto';
import {
  type AccountChoice,
  type ConnectedAccount,
  LIMITS,
  type Platform,
} from '@replywren/contract';
import type {GrantedAccount} from '../../../types/platform';
import type {AccountRecord} from '../../../types/records';
import {ApiError, owned} from '../../Helpers/errors';
import {
  findAccountInUse,
  listAccountsEverUsed,
  listAccountsInUse,
} from '../../Store/accounts';
import type {Context} from '../context';
import {readPass, spendPass} from '../users/passes';
import {publishAccount} from './accountState';
import {closeConnection} from './disconnecting';
import {checkAccount, sealToken} from './health';

/** The accounts that one user has picked from one login. */
interface Picks {
  userId: string;
  platform: Platform;
  accounts: GrantedAccount[];
}

export const listChoices = (
  context: Context,
  userId: string,
  ticket: string,
): AccountChoice[] =>
  owned(readPass(context, 'ticket', ticket), userId).content.granted.map(
    ({externalId, name, pictureUrl}) => ({externalId, name, pictureUrl}),
  );

const heldByOthers = (
  {db}: Context,
  {userId, platform, accounts}: Picks,
): AccountRecord[] =>
  accounts
    .flatMap(({externalId}) => findAccountInUse(db, platform, externalId) ?? [])
    .filter(holder => holder.userId !== userId);

const assertConnectable = (context: Context, picks: Picks): void => {
  if (heldByOthers(context, picks).some(({status}) => status === 'connected')) {
    throw new ApiError('account_taken');
  }
  const afterwards = [
    ...listAccountsInUse(context.db, picks.userId),
    ...picks.accounts,
  ];
  if (
    new Set(afterwards.map(({externalId}) => externalId)).size >
    LIMITS.accountsPerUser
  ) {
    throw new ApiError('too_many_accounts');
  }
};

const saveConnection = (
  context: Context,
  {userId, platform}: Picks,
  granted: GrantedAccount,
): ConnectedAccount => {
  const {externalId, ownerId, name, pictureUrl} = granted;
  // After Meta's deletion request, the user's own row keeps only a digest of the id.
  const knownAs = [externalId, context.sealer.digest(externalId)];
  const earlier = listAccountsEverUsed(context.db, userId).find(
    account =>
      account.platform === platform && knownAs.includes(account.externalId),
  );
  return publishAccount(context, {
    id: randomUUID(),
    userId,
    platform,
    textOnly: false,
    heldUntil: 0,
    publicHeldUntil: 0,
    erasureCode: null,
    problem: null,
    ...earlier,
    externalId,
    ownerId,
    name,
    pictureUrl,
    status: 'connected',
    connectedAt: context.clock.now(),
    ...sealToken(context, granted),
  });
};

/** Connects all of the picked accounts, or none. A refusal leaves the ticket usable. */
export const connectAccounts = async (
  context: Context,
  userId: string,
  ticket: string,
  externalIds: string[],
): Promise<ConnectedAccount[]> => {
  const {platform, granted} = owned(
    readPass(context, 'ticket', ticket),
    userId,
  ).content;
  const accounts = granted.filter(({externalId}) =>
    externalIds.includes(externalId),
  );
  if (accounts.length < new Set(externalIds).size) {
    throw new ApiError('invalid_input', {externalIds: 'invalid'});
  }
  const picks = {userId, platform, accounts};

  // The other user's token may have died without our hearing of it.
  await Promise.all(
    heldByOthers(context, picks).map(({id}) => checkAccount(context, id)),
  );
  assertConnectable(context, picks);

  const subscriptions = await Promise.all(
    accounts.map(account => context.platforms[platform]?.subscribe(account)),
  );
  if (!subscriptions.every(result => result?.ok)) {
    throw new ApiError('platform_failed');
  }
  return context.db.write(() => {
    owned(spendPass(context, 'ticket', ticket), userId);
    assertConnectable(context, picks);
    heldByOthers(context, picks).forEach(dead =>
      closeConnection(context, dead),
    );
    return accounts.map(account => saveConnection(context, picks, account));
  });
};
