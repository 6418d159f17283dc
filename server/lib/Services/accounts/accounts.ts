import type {Backlog, ConnectedAccount, Page, Post} from '@replywren/contract';
import type {PlatformPost} from '../../../types/platform';
import type {AccountRecord} from '../../../types/records';
import {ApiError, owned} from '../../Helpers/errors';
import {MINUTE, toIso} from '../../Helpers/time';
import {listAccountsInUse} from '../../Store/accounts';
import {listAccountAutomations} from '../../Store/automations';
import {countWaitingForPace} from '../../Store/outbox';
import {reviseAutomation} from '../automations/revision';
import type {Context} from '../context';
import {publishAccount, toConnectedAccount} from './accountState';
import {askPlatform, postIfThere} from './platformCalls';

export const ownAccount = (
  {db}: Context,
  userId: string,
  id: string,
): AccountRecord =>
  owned(
    listAccountsInUse(db, userId).find(account => account.id === id),
    userId,
  );

export const listAccounts = (
  context: Context,
  userId: string,
): ConnectedAccount[] =>
  listAccountsInUse(context.db, userId).map(account =>
    toConnectedAccount(context, account),
  );

export const setTextOnly = (
  context: Context,
  userId: string,
  id: string,
  textOnly: boolean,
): Promise<ConnectedAccount> =>
  context.db.write(() =>
    publishAccount(context, {...ownAccount(context, userId, id), textOnly}),
  );

export const resumeAutomations = (
  context: Context,
  userId: string,
  id: string,
): Promise<ConnectedAccount> =>
  context.db.write(() => {
    const account = ownAccount(context, userId, id);
    listAccountAutomations(context.db, id)
      .filter(({pausedByDisconnect}) => pausedByDisconnect)
      .forEach(automation =>
        reviseAutomation(context, automation, {active: true}),
      );
    return publishAccount(context, account);
  });

export const listBacklogs = (
  {db, clock, replyPace}: Context,
  userId: string,
): Backlog[] => {
  const now = clock.now();
  return listAccountsInUse(db, userId).flatMap(({id, heldUntil}) => {
    const waiting = countWaitingForPace(db, id, now);
    const lastGoesAt =
      waiting && Math.max(heldUntil, replyPace.opensAt(id, now, waiting));
    return lastGoesAt > now
      ? {
          accountId: id,
          waiting,
          minutesLeft: Math.max(1, Math.round((lastGoesAt - now) / MINUTE)),
        }
      : [];
  });
};

const toPost = ({
  id,
  caption,
  thumbnailUrl,
  createdAt,
}: PlatformPost): Post => ({
  id,
  caption,
  thumbnailUrl,
  createdAt: toIso(createdAt),
});

export const listPosts = async (
  context: Context,
  account: AccountRecord,
  cursor?: string,
): Promise<Page<Post>> => {
  const page = await askPlatform(context, account, (api, access) =>
    api.listPosts(access, cursor),
  );
  return {items: page.items.map(toPost), nextCursor: page.nextCursor};
};

export const readPost = async (
  context: Context,
  account: AccountRecord,
  postId: string,
): Promise<Post> => {
  const post = await askPlatform(context, account, postIfThere(postId));
  if (!post) {
    throw new ApiError('not_found');
  }
  return toPost(post);
};
