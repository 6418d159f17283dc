import {randomBytes} from 'node:crypto';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {startMailbox} from '../../dev/mailbox';
import {type Quirks, startMetaStandIn} from '../../dev/meta';
import {createPushRelay} from '../../dev/pushRelay';
import {createSandboxReceipts} from '../../dev/sandboxReceipts';
import {systemClock} from '../../lib/Compat/clock';
import type {Adapters} from '../../types/adapters';
import {Api} from './api';
import {onTestEnd, temporaryFolder} from './cleanup';
import {ManualClock} from './manualClock';
import {signIn} from './seller';
import {
  type Environment,
  freePort,
  runBuilt,
  startBuilt,
  startInProcess,
  type TestServer,
} from './servers';

export interface RigOptions {
  settings?: Environment;
  adapters?: Partial<Pick<Adapters, 'pushSender' | 'receiptVerifier'>>;
  quirks?: Partial<Quirks>;
  /** An ISO time on a whole second. */
  startAt?: string;
  /** Only a file survives a restart. The built server always has one. */
  database?: 'memory' | 'file';
  /** It runs on real time, so wait with `eventually` in place of the clock. */
  built?: boolean;
}

/** The real server among its stand-ins. It all stops when the test ends. */
export const startRig = async (options: RigOptions = {}) => {
  const {built, database, startAt = '2027-03-10T12:00:00Z'} = options;
  let server: TestServer | null = null;

  // A send causes a webhook and a webhook a send, so both must rest at once.
  const idle = async () => {
    do {
      await meta.webhooks.idle();
      await server?.idle();
    } while (meta.webhooks.isBusy);
  };
  const clock = new ManualClock(Date.parse(startAt), idle);

  const meta = await startMetaStandIn({
    clock: built ? systemClock : clock,
    quirks: options.quirks,
  });
  const mailbox = await startMailbox();
  const push = createPushRelay();
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const databasePath =
    built || database === 'file'
      ? path.join(temporaryFolder(), 'replywren.db')
      : ':memory:';
  const settings: Environment = {
    ...meta.settings,
    PUBLIC_URL: url,
    PORT: String(port),
    DATABASE_PATH: databasePath,
    TOKEN_ENCRYPTION_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'hello@replywren.example',
    ...options.settings,
  };
  const adapters = {
    clock,
    pushSender: push,
    receiptVerifier: createSandboxReceipts(clock),
    ...options.adapters,
  };
  const logs: string[] = [];

  const startServer = async (changes?: Environment) => {
    const env = {...settings, ...changes};
    server = await (built
      ? startBuilt(env, logs)
      : startInProcess(env, adapters, logs));
  };
  const stopServer = async (signal?: NodeJS.Signals) => {
    const running = server;
    server = null;
    return running?.stop(signal);
  };

  onTestEnd(async () => {
    // Meta goes first, so that no held call keeps the server from stopping.
    await meta.stop();
    await stopServer('SIGKILL');
    await mailbox.stop();
  });
  meta.register(url, settings.PUBLIC_URL);
  await startServer();

  const surroundings = {
    url,
    meta,
    mailbox,
    push,
    settle: () => clock.advance(0),
  };
  let sellers = 0;
  return {
    ...surroundings,
    clock,
    settings,
    databasePath,
    /** The database's files as they lie on disk. */
    storedBytes: () =>
      Buffer.concat(
        [databasePath, `${databasePath}-wal`]
          .filter(file => existsSync(file))
          .map(file => readFileSync(file)),
      ),
    /** Every line that the server has logged. */
    logs,
    api: new Api(url),
    signIn: (email = `seller${++sellers}@shop.example`) =>
      signIn(surroundings, email),
    startServer,
    stopServer,
    kill: () => stopServer('SIGKILL'),
    restart: async () => {
      await stopServer();
      await startServer();
    },
    admin: (...args: string[]) => runBuilt('admin', settings, args),
  };
};

export type Rig = Awaited<ReturnType<typeof startRig>>;
