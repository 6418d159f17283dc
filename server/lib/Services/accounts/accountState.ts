import {
  type AccountProblem,
  type ConnectedAccount,
  displayHandle,
} from '@replywren/contract';
import {TEXTS} from '../../../locales';
import type {AccountRecord} from '../../../types/records';
import {toIso} from '../../Helpers/time';
import {findAccount, saveAccount} from '../../Store/accounts';
import {listAccountAutomations} from '../../Store/automations';
import {getUser} from '../../Store/users';
import type {Context} from '../context';
import {alertUser} from '../users/notices';

export const toConnectedAccount = (
  {db}: Context,
  account: AccountRecord,
): ConnectedAccount => ({
  id: account.id,
  userId: account.userId,
  platform: account.platform,
  externalId: account.externalId,
  name: account.name,
  pictureUrl: account.pictureUrl,
  status: account.status,
  connectedAt: toIso(account.connectedAt),
  problem: account.problem,
  textOnly: account.textOnly,
  resumableAutomations: listAccountAutomations(db, account.id).filter(
    ({pausedByDisconnect}) => pausedByDisconnect,
  ).length,
});

/** Saves a change that the seller can see, and tells their app. */
export const publishAccount = (
  context: Context,
  account: AccountRecord,
): ConnectedAccount => {
  const {db, sockets} = context;
  saveAccount(db, account);
  const shown = toConnectedAccount(context, account);
  db.afterCommit(() =>
    sockets.emit(account.userId, 'account:status', () => shown),
  );
  return shown;
};

const reportTrouble = (
  context: Context,
  account: AccountRecord,
  trouble: AccountProblem | 'reconnect' | 'textOnly',
): void => {
  publishAccount(context, account);
  const user = getUser(context.db, account.userId);
  const notice = TEXTS[user.language][trouble](
    displayHandle(account.platform, account.name),
  );
  alertUser(context, user, notice, {screen: 'accounts'});
  context.logger.warn(
    {accountId: account.id, trouble},
    'An account is in trouble',
  );
};

/** The account as it stands, if it still runs on the token that `used` had. */
export const findUnchangedConnection = (
  {db}: Context,
  used: AccountRecord,
): AccountRecord | undefined => {
  const account = findAccount(db, used.id);
  return account?.status === 'connected' &&
    account.sealedToken === used.sealedToken
    ? account
    : undefined;
};

/** A token that was replaced since `used` was read says nothing of the new one. */
export const markNeedsReconnect = (
  context: Context,
  used: AccountRecord,
): void => {
  const account = findUnchangedConnection(context, used);
  if (account) {
    reportTrouble(
      context,
      {...account, status: 'needs_reconnect'},
      'reconnect',
    );
  }
};

export const markProblem = (
  context: Context,
  account: AccountRecord,
  problem: AccountProblem,
): void => {
  if (account.status === 'connected' && account.problem !== problem) {
    reportTrouble(context, {...account, problem}, problem);
  }
};

export const clearProblem = (
  context: Context,
  account: AccountRecord,
): void => {
  if (account.problem) {
    publishAccount(context, {...account, problem: null});
  }
};

export const switchToTextOnly = (
  context: Context,
  account: AccountRecord,
): void => {
  if (account.status === 'connected' && !account.textOnly) {
    reportTrouble(context, {...account, textOnly: true}, 'textOnly');
  }
};
