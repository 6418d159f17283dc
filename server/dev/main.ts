import {randomBytes} from 'node:crypto';
import {EventEmitter} from 'node:events';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {
  API_PATH,
  APP_PAGE_PATH,
  META_PATH,
} from '@replywren/contract/dev/playground';
import {pino} from 'pino';
import {startServer} from '../assemble';
import {systemClock} from '../lib/Compat/clock';
import {readSettings} from '../settings';
import type {Clock} from '../types/adapters';
import {startMailbox} from './mailbox';
import {type MetaStandIn, startMetaStandIn} from './meta';
import {type Controls, startControlServer} from './playground/control';
import {createFaults} from './playground/faults';
import {openSampleShop} from './playground/sampleShop';
import {createPushRelay} from './pushRelay';
import {createSandboxReceipts} from './sandboxReceipts';

export interface DevServerOptions {
  /** Holds the database, its key and the Meta stand-in's world. */
  dataFolder: string;
  /** Server settings. Those that wire it to the stand-ins are not taken. */
  environment?: Record<string, string | undefined>;
  clock?: Clock;
}

export interface DevServer extends Controls {
  /** Each on a free loopback port. The page's proxy is the way in from outside. */
  origins: Record<'server' | 'meta' | 'control', string>;
  meta: MetaStandIn;
  /** Resolves once the server has nothing under way. */
  idle(): Promise<void>;
  stop(): Promise<void>;
}

const keptKey = (file: string): string => {
  if (!existsSync(file)) {
    writeFileSync(file, randomBytes(32).toString('hex'), {mode: 0o600});
  }
  return readFileSync(file, 'utf8');
};

/** The dev entry: the real server, with a stand-in for everything around it. */
export const startDevServer = async (
  pageUrl: string,
  {dataFolder, environment, clock = systemClock}: DevServerOptions,
): Promise<DevServer> => {
  mkdirSync(dataFolder, {recursive: true});
  const world = new EventEmitter<{change: []}>();
  const pushRelay = createPushRelay();
  const mailbox = await startMailbox();
  const meta = await startMetaStandIn({
    clock,
    file: path.join(dataFolder, 'meta.json'),
    browserUrl: pageUrl + META_PATH,
    onChange: () => world.emit('change'),
  });
  if (meta.world.accounts.all().length === 0) {
    openSampleShop(meta);
  }

  const settings = readSettings({
    APP_RETURN_URL: pageUrl + APP_PAGE_PATH,
    MAIL_FROM: 'Replywren <hello@replywren.example>',
    LOG_LEVEL: 'warn',
    // Often enough to watch the catch-up find a dropped webhook.
    SWEEP_SECONDS: '15',
    ...environment,
    ...meta.settings,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: mailbox.url,
    DATABASE_PATH: path.join(dataFolder, 'replywren.sqlite'),
    TOKEN_ENCRYPTION_KEY: keptKey(path.join(dataFolder, 'encryption.key')),
  });
  // Set after the check, which refuses the plain http that a phone on Wi-Fi uses.
  const publicUrl = pageUrl + API_PATH;
  const server = await startServer(
    {...settings, publicUrl},
    {
      clock,
      logger: pino({level: settings.logLevel}),
      pushSender: pushRelay,
      receiptVerifier: createSandboxReceipts(clock),
    },
  );
  const serverUrl = `http://127.0.0.1:${server.port}`;
  meta.register(serverUrl, publicUrl);

  const control = await startControlServer({
    meta,
    faults: createFaults(meta),
    mailbox,
    pushRelay,
    serverUrl,
    databasePath: settings.databasePath,
  });
  world.on('change', control.announceScene);

  return {
    ...control.controls,
    origins: {server: serverUrl, meta: meta.url, control: control.url},
    meta,
    idle: server.idle,
    stop: async () => {
      // First, so that its calls in flight still find the stand-ins.
      await server.stop();
      await Promise.all([control.stop(), meta.stop(), mailbox.stop()]);
    },
  };
};
