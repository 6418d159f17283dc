import * as z from 'zod/mini';
import {OperatorError} from './lib/Helpers/errors';
import {SECOND} from './lib/Helpers/time';
import type {Settings} from './types/settings';

const LOOPBACK = /^http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?(\/|$)/;
const APP_PAIRS = [
  ['INSTAGRAM_APP_ID', 'INSTAGRAM_APP_SECRET'],
  ['META_APP_ID', 'META_APP_SECRET'],
] as const;

const text = z.string('is required');

const address = z
  .url({protocol: /^https?$/, error: 'must be an http or https address'})
  .check(z.overwrite(url => url.replace(/\/+$/, '')));

const secureAddress = address.check(
  z.refine(
    url => url.startsWith('https:') || LOOPBACK.test(url),
    'must be https, unless it is loopback',
  ),
);

const numberBetween = (min: number, max: number): z.ZodMiniNumber => {
  const message = `must be a number from ${min} to ${max}`;
  return z.coerce
    .number(message)
    .check(z.gte(min, message), z.lte(max, message));
};

const wholeBetween = (min: number, max: number): z.ZodMiniNumber =>
  numberBetween(min, max).check(z.multipleOf(1, 'must be a whole number'));

const environmentSchema = z.object({
  PUBLIC_URL: secureAddress,
  DATABASE_PATH: text,
  TOKEN_ENCRYPTION_KEY: text.check(
    z.regex(/^[\da-f]{64}$/i, 'must be 64 hex digits'),
  ),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be an smtp or smtps address',
  }),
  MAIL_FROM: text.check(z.includes('@', 'must hold an e-mail address')),
  WEBHOOK_VERIFY_TOKEN: text,
  INSTAGRAM_APP_ID: z.optional(text),
  INSTAGRAM_APP_SECRET: z.optional(text),
  META_APP_ID: z.optional(text),
  META_APP_SECRET: z.optional(text),
  META_LOGIN_CONFIG_ID: z.optional(text),
  HOST: z.prefault(text, '127.0.0.1'),
  PORT: z.prefault(wholeBetween(0, 65535), 3000),
  OPERATOR_NAME: z.prefault(text, 'Replywren'),
  SUPPORT_EMAIL: z.optional(
    text.check(z.includes('@', 'must be an e-mail address')),
  ),
  TRUST_PROXY: z.prefault(wholeBetween(0, 10), 0),
  APP_RETURN_URL: z.prefault(z.url('must be a link'), 'replywren://connected'),
  LOG_LEVEL: z.prefault(
    z.enum(
      ['debug', 'info', 'warn', 'error'],
      'must be debug, info, warn or error',
    ),
    'info',
  ),
  GRAPH_API_VERSION: z.prefault(
    text.check(z.regex(/^v\d+\.\d+$/, 'must look like v26.0')),
    'v26.0',
  ),
  GRAPH_TIMEOUT_SECONDS: z.prefault(numberBetween(0.01, 120), 15),
  INSTAGRAM_LOGIN_URL: z.prefault(address, 'https://www.instagram.com'),
  INSTAGRAM_TOKEN_URL: z.prefault(address, 'https://api.instagram.com'),
  INSTAGRAM_GRAPH_URL: z.prefault(address, 'https://graph.instagram.com'),
  FACEBOOK_LOGIN_URL: z.prefault(address, 'https://www.facebook.com'),
  FACEBOOK_GRAPH_URL: z.prefault(address, 'https://graph.facebook.com'),
  HOURLY_REPLY_CAP: z.prefault(wholeBetween(1, 1e9), 750),
  SWEEP_SECONDS: z.prefault(numberBetween(0.1, 604_800), 300),
});

type Environment = Record<string, string | undefined>;

const appProblems = (env: Environment): string[] =>
  APP_PAIRS.flat().some(name => env[name])
    ? APP_PAIRS.filter(([id, secret]) => !env[id] !== !env[secret]).map(
        ([id, secret]) => `${id} and ${secret} must be set together`,
      )
    : [
        `${APP_PAIRS.map(pair => pair.join(' and ')).join(', or ')}, must be set`,
      ];

/** Reads the settings, or throws an error that names each bad one. */
export const readSettings = (environment: Environment): Settings => {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const {data: env, error} = environmentSchema.safeParse(given);
  const problems = [
    ...(error?.issues ?? []).map(
      ({path, message}) => `${path.join()} ${message}`,
    ),
    ...appProblems(given),
  ];
  if (!env || problems.length > 0) {
    throw new OperatorError(`Fix these settings:\n  ${problems.join('\n  ')}`);
  }
  return {
    publicUrl: env.PUBLIC_URL,
    host: env.HOST,
    port: env.PORT,
    trustProxy: env.TRUST_PROXY,
    appReturnUrl: env.APP_RETURN_URL,
    databasePath: env.DATABASE_PATH,
    encryptionKey: env.TOKEN_ENCRYPTION_KEY,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    operatorName: env.OPERATOR_NAME,
    supportEmail: (env.SUPPORT_EMAIL ?? env.MAIL_FROM).replace(
      /^.*<|>.*$/g,
      '',
    ),
    logLevel: env.LOG_LEVEL,
    webhookVerifyToken: env.WEBHOOK_VERIFY_TOKEN,
    graphVersion: env.GRAPH_API_VERSION,
    graphTimeoutMs: Math.round(env.GRAPH_TIMEOUT_SECONDS * SECOND),
    hourlyReplyCap: env.HOURLY_REPLY_CAP,
    sweepMs: Math.round(env.SWEEP_SECONDS * SECOND),
    instagram:
      env.INSTAGRAM_APP_ID && env.INSTAGRAM_APP_SECRET
        ? {
            appId: env.INSTAGRAM_APP_ID,
            appSecret: env.INSTAGRAM_APP_SECRET,
            loginUrl: env.INSTAGRAM_LOGIN_URL,
            tokenUrl: env.INSTAGRAM_TOKEN_URL,
            graphUrl: env.INSTAGRAM_GRAPH_URL,
          }
        : null,
    facebook:
      env.META_APP_ID && env.META_APP_SECRET
        ? {
            appId: env.META_APP_ID,
            appSecret: env.META_APP_SECRET,
            loginUrl: env.FACEBOOK_LOGIN_URL,
            graphUrl: env.FACEBOOK_GRAPH_URL,
            loginConfigId: env.META_LOGIN_CONFIG_ID ?? null,
          }
        : null,
  };
};
