import type {Platform} from '@replywren/contract';
import type {Result, Token} from '../../../types/platform';
import type {AccountRecord} from '../../../types/records';
import {DAY, toWholeSecond} from '../../Helpers/time';
import {
  findAccount,
  listAccountsOfIdentity,
  saveAccount,
} from '../../Store/accounts';
import type {Context} from '../context';
import {findUnchangedConnection, markNeedsReconnect} from './accountState';
import {callPlatform, type PlatformCall} from './platformCalls';

/** Meta renews no token younger than a day, and a token lasts sixty. */
const RENEW_AFTER = 7 * DAY;

export const sealToken = (
  {clock, sealer}: Context,
  {token, lifetimeMs}: Token,
): Pick<AccountRecord, 'sealedToken' | 'renewTokenAt'> => ({
  sealedToken: sealer.seal(token),
  renewTokenAt:
    lifetimeMs === null
      ? null
      : clock.now() + Math.min(RENEW_AFTER, Math.round(lifetimeMs / 2)),
});

const amend = (
  context: Context,
  used: AccountRecord,
  changes: Partial<AccountRecord>,
): Promise<void> =>
  context.db.write(() => {
    const account = findUnchangedConnection(context, used);
    if (account) {
      saveAccount(context.db, {...account, ...changes});
    }
  });

const isBarred = (result: Result<unknown>): boolean =>
  !result.ok && result.fault === 'missing_permissions';

/** Meta unsubscribes an app whose webhook has failed for an hour. */
const restoreSubscription =
  (context: Context, account: AccountRecord): PlatformCall<unknown> =>
  async (api, access) => {
    const subscribed = await api.isSubscribed(access);
    const isDropped = subscribed.ok ? !subscribed.value : isBarred(subscribed);
    if (!isDropped || !findUnchangedConnection(context, account)) {
      return subscribed;
    }
    const restored = await api.subscribe(access);
    // The token lives on when a permission is withdrawn, but no comment arrives.
    if (isBarred(restored)) {
      await context.db.write(() => markNeedsReconnect(context, account));
    }
    return restored;
  };

/** Usernames change, and picture addresses expire. */
const refreshProfile =
  (context: Context, account: AccountRecord): PlatformCall<unknown> =>
  async (api, access) => {
    const profile = await api.readProfile(access);
    const {name, pictureUrl} = profile.ok ? profile.value : account;
    if (name !== account.name || pictureUrl !== account.pictureUrl) {
      await amend(context, account, {name, pictureUrl});
    }
    return profile;
  };

const renewToken =
  (context: Context, account: AccountRecord): PlatformCall<unknown> =>
  async (api, access) => {
    if (
      !api.renewToken ||
      context.clock.now() < (account.renewTokenAt ?? Infinity)
    ) {
      return {ok: true, value: null};
    }
    const renewed = await api.renewToken(access);
    if (renewed.ok) {
      await amend(context, account, sealToken(context, renewed.value));
    }
    return renewed;
  };

/** Keeps a connection alive. False when a call failed, so it is worth another try. */
export const checkAccount = async (
  context: Context,
  id: string,
): Promise<boolean> => {
  let isWell = true;
  for (const check of [restoreSubscription, refreshProfile, renewToken]) {
    const account = findAccount(context.db, id);
    if (account?.status === 'connected' && !context.activity.signal.aborted) {
      const {ok} = await callPlatform(
        context,
        account,
        check(context, account),
      );
      isWell &&= ok;
    }
  }
  return isWell;
};

/** Meta's word that someone removed the app. A connection made since then stands. */
export const deauthorize = (
  context: Context,
  platform: Platform,
  identity: string,
  issuedAt: number | null,
): Promise<void> =>
  context.db.write(() =>
    listAccountsOfIdentity(context.db, platform, identity)
      .filter(
        ({connectedAt}) => toWholeSecond(connectedAt) <= (issuedAt ?? Infinity),
      )
      .forEach(account => markNeedsReconnect(context, account)),
  );
