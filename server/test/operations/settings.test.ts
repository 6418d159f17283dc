import {readFileSync} from 'node:fs';
import path from 'node:path';
import {parseEnv} from 'node:util';
import {readSettings} from '../../settings';
import {runBuilt} from '../support';

const REQUIRED = {
  PUBLIC_URL: 'https://replies.example',
  DATABASE_PATH: 'replywren.db',
  TOKEN_ENCRYPTION_KEY: 'ab'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.example',
  MAIL_FROM: 'Replywren <hello@replies.example>',
  WEBHOOK_VERIFY_TOKEN: 'a-verify-token',
  META_APP_ID: '1',
  META_APP_SECRET: 'an-app-secret',
};

const readFromRoot = (file: string) =>
  readFileSync(path.join(__dirname, '../../..', file), 'utf8');

const namesIn = (file: string, pattern: RegExp) =>
  [...new Set(readFromRoot(file).match(pattern))].sort();

test('the required settings alone are enough', () => {
  expect(readSettings(REQUIRED)).toMatchObject({
    host: '127.0.0.1',
    trustProxy: 0,
    supportEmail: 'hello@replies.example',
    instagram: null,
    facebook: {graphUrl: 'https://graph.facebook.com'},
  });
});

test.each(Object.keys(REQUIRED))('a missing %s is named', name => {
  expect(() => readSettings({...REQUIRED, [name]: ''})).toThrow(name);
});

test.each([
  ['PUBLIC_URL', 'http://replies.example'],
  ['PUBLIC_URL', 'http://localhost.replies.example'],
  ['PUBLIC_URL', 'replies.example'],
  ['TOKEN_ENCRYPTION_KEY', 'ab'.repeat(31)],
  ['SMTP_URL', 'mail.example:587'],
  ['MAIL_FROM', 'Replywren'],
  ['INSTAGRAM_APP_ID', 'with-no-secret'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['GRAPH_API_VERSION', '26'],
  ['HOURLY_REPLY_CAP', '0'],
  ['SWEEP_SECONDS', 'often'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({...REQUIRED, [name]: value})).toThrow(name);
});

test('the built server stops with every bad setting named, and shows no value and no stack', async () => {
  const env = {
    ...REQUIRED,
    TOKEN_ENCRYPTION_KEY: 'hunter2',
    SMTP_URL: 'user:hunter2@mail.example',
  };

  const {code, output} = await runBuilt('main', env);

  expect(code).toBe(1);
  expect(output).toMatch(/TOKEN_ENCRYPTION_KEY.*SMTP_URL/s);
  expect(output).not.toMatch(/hunter2|\.js:\d/);
});

test('sample.env holds no secret, and shows the true defaults', () => {
  const sample = parseEnv(
    readFromRoot('sample.env').replace(/^# (?=\w+=)/gm, ''),
  ) as Record<string, string>;

  expect(() => readSettings(sample)).toThrow(
    /TOKEN_ENCRYPTION_KEY.*SMTP_URL.*WEBHOOK_VERIFY_TOKEN.*APP_SECRET/s,
  );
  expect(readSettings({...sample, ...REQUIRED})).toEqual(
    readSettings(REQUIRED),
  );
});

test('sample.env and the docs name every setting that the server reads', () => {
  const read = namesIn('server/settings.ts', /(?<=\benv\.)[A-Z_]+/g);

  expect(namesIn('sample.env', /\b[A-Z_]+(?==)/g)).toEqual(read);
  expect(namesIn('docs/settings.md', /(?<=`)[A-Z_]+(?=`)/g)).toEqual(read);
});
