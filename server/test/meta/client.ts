import type {Platform} from '@replywren/contract';
import {startMetaStandIn} from '../../dev/meta';
import {createPlatforms} from '../../lib/Apis/platforms';
import {readSettings} from '../../settings';
import type {Result} from '../../types/platform';
import {onTestEnd} from '../support/cleanup';
import {answerConsent, type ConsentChoices} from '../support/consent';
import {ManualClock} from '../support/manualClock';

const PUBLIC_URL = 'https://replies.example';

export const valueOf = async <Value>(call: Promise<Result<Value>>) => {
  const result = await call;
  if (!result.ok) {
    throw new Error(`The call failed: ${JSON.stringify(result)}`);
  }
  return result.value;
};

/** One platform's client and an account at the stand-in, with no server. */
export const startClient = async (
  platform: Platform,
  env?: Record<string, string>,
) => {
  const clock = new ManualClock(Date.parse('2027-03-10T12:00:00Z'));
  const meta = await startMetaStandIn({clock});
  onTestEnd(meta.stop);
  // Only the return address matters: these tests cause no webhook.
  meta.register(meta.url, PUBLIC_URL);
  const platforms = createPlatforms(
    readSettings({
      ...meta.settings,
      PUBLIC_URL,
      DATABASE_PATH: ':memory:',
      TOKEN_ENCRYPTION_KEY: 'ab'.repeat(32),
      SMTP_URL: 'smtp://mail.example',
      MAIL_FROM: 'hello@replies.example',
      ...env,
    }),
  );
  onTestEnd(platforms.close);

  const api = platforms.apis[platform]!;
  const account = meta.addAccount({platform, name: 'fern.and.clay'});
  const redirectUri = `${PUBLIC_URL}/connections/callback/${platform}`;
  const consent = async (choices?: ConsentChoices) => {
    const url = await answerConsent(
      api.authorizeUrl('a-state', redirectUri),
      account,
      choices,
    );
    return new URL(url).searchParams.get('code')!;
  };
  const logIn = async (choices?: ConsentChoices) =>
    api.completeLogin(await consent(choices), redirectUri);
  return {api, meta, clock, account, redirectUri, consent, logIn};
};

/** The same, logged in, with one post. */
export const connectClient = async (
  platform: Platform,
  env?: Record<string, string>,
) => {
  const client = await startClient(platform, env);
  const [access] = await valueOf(client.logIn());
  const post = client.meta.addPost(client.account, {caption: 'New mugs'});
  return {...client, access: access!, post};
};
