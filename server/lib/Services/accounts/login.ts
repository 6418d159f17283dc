import type {ConnectionError, Platform} from '@replywren/contract';
import {ApiError} from '../../Helpers/errors';
import type {Context} from '../context';
import {issuePass, spendPass} from '../users/passes';

/** What Meta's redirect carries. It has no code when the person refused. */
interface LoginReturn {
  platform: string;
  state: string;
  code: string;
}

const redirectUri = ({settings}: Context, platform: Platform): string =>
  `${settings.publicUrl}/connections/callback/${platform}`;

export const beginLogin = async (
  context: Context,
  userId: string,
  platform: Platform,
): Promise<string> => {
  const api = context.platforms[platform];
  if (!api) {
    throw new ApiError('invalid_input', {platform: 'invalid'});
  }
  const state = await issuePass(context, 'login', {
    userId,
    content: {platform},
  });
  return api.authorizeUrl(state, redirectUri(context, platform));
};

/**
 * Connects nothing. Whoever finished the login gets a ticket that only the user
 * who began it can redeem, so a forwarded login link captures no account.
 */
export const finishLogin = async (
  context: Context,
  returned: LoginReturn,
): Promise<{ticket: string} | {error: ConnectionError}> => {
  const login = await context.db.write(() =>
    spendPass(context, 'login', returned.state),
  );
  const api = login && context.platforms[login.content.platform];
  if (!api || login.content.platform !== returned.platform) {
    return {error: 'expired'};
  }
  if (!returned.code) {
    return {error: 'access_denied'};
  }
  const {platform} = login.content;
  const result = await api.completeLogin(
    returned.code,
    redirectUri(context, platform),
  );
  if (!result.ok) {
    context.logger.warn(
      {platform, fault: result.fault, meta: result.error},
      'A login failed',
    );
    return {
      error:
        result.fault === 'missing_permissions'
          ? result.fault
          : 'platform_failed',
    };
  }
  if (result.value.length === 0) {
    return {error: 'no_pages'};
  }
  const content = {platform, granted: result.value};
  return {
    ticket: await issuePass(context, 'ticket', {userId: login.userId, content}),
  };
};
