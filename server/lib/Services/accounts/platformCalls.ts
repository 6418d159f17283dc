import type {
  Access,
  PlatformApi,
  PlatformPost,
  Result,
} from '../../../types/platform';
import type {AccountRecord} from '../../../types/records';
import {ApiError} from '../../Helpers/errors';
import type {Context} from '../context';
import {markNeedsReconnect} from './accountState';

export type PlatformCall<Value> = (
  api: PlatformApi,
  access: Access,
) => Promise<Result<Value>>;

/** Makes one call for an account. Every dead token is noticed here. */
export const callPlatform = async <Value>(
  context: Context,
  account: AccountRecord,
  call: PlatformCall<Value>,
): Promise<Result<Value>> => {
  const {db, sealer, logger, platforms} = context;
  const {id, externalId, sealedToken} = account;
  const api = platforms[account.platform];
  if (!api || !sealedToken) {
    return {ok: false, fault: 'refused', error: null};
  }
  const token = db.cached(sealedToken, () =>
    sealer.unseal<string>(sealedToken),
  );
  const result = await call(api, {externalId, token});
  if (!result.ok) {
    logger.info(
      {accountId: id, fault: result.fault, meta: result.error},
      'A platform call failed',
    );
    if (result.fault === 'dead_token') {
      await db
        .write(() => markNeedsReconnect(context, account))
        .catch(err =>
          logger.error({err}, 'A dead token could not be recorded'),
        );
    }
  }
  return result;
};

/** For a call that a seller waits on: a failure becomes the API's error. */
export const askPlatform = async <Value>(
  context: Context,
  account: AccountRecord,
  call: PlatformCall<Value>,
): Promise<Value> => {
  if (account.status !== 'connected') {
    throw new ApiError('reconnect');
  }
  const result = await callPlatform(context, account, call);
  if (!result.ok) {
    throw new ApiError(
      result.fault === 'dead_token' ? 'reconnect' : 'platform_failed',
    );
  }
  return result.value;
};

/** Reads a post. One that was deleted, or is not the account's, gives null. */
export const postIfThere =
  (postId: string): PlatformCall<PlatformPost | null> =>
  async (api, access) => {
    const result = await api.readPost(access, postId);
    return !result.ok && ['refused', 'invalid_comment'].includes(result.fault)
      ? {...result, ok: true, value: null}
      : result;
  };
