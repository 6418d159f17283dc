import {assetPath} from './assets';
import {createPlatforms} from './lib/Apis/platforms';
import {createSmtpMailer} from './lib/Apis/smtp';
import {createSockets} from './lib/Apis/sockets';
import {type Database, openDatabase} from './lib/Compat/database';
import {createHttpServer, drain, listen} from './lib/Compat/httpServer';
import {migrate} from './lib/Compat/migrations';
import {createSealer, type Sealer} from './lib/Compat/sealer';
import {lockDatabase} from './lib/Compat/serverLock';
import {createActivity} from './lib/Helpers/activity';
import {OperatorError} from './lib/Helpers/errors';
import {createRateWindow} from './lib/Helpers/rateWindow';
import {HOUR, SECOND} from './lib/Helpers/time';
import type {Context} from './lib/Services/context';
import {HANDLERS} from './lib/Services/outbox/handlers';
import {createOutbox} from './lib/Services/outbox/loop';
import {resumeOutbox} from './lib/Services/outbox/resume';
import {startUpkeep} from './lib/Services/upkeep';
import {resumeSession} from './lib/Services/users/sessions';
import {firstKeyDigest} from './lib/Store/keyCheck';
import {createApp} from './routes/app';
import type {Adapters, RunningServer} from './types/adapters';
import type {Settings} from './types/settings';

const checkKey = (db: Database, sealer: Sealer): void => {
  const digest = sealer.digest('key check');
  if (firstKeyDigest(db, digest) !== digest) {
    throw new OperatorError(
      'TOKEN_ENCRYPTION_KEY is not the key that this database was made with.',
    );
  }
};

/** Builds the server from its settings and adapters, and starts it. */
export const startServer = async (
  settings: Settings,
  adapters: Adapters,
): Promise<RunningServer> => {
  const {clock, logger} = adapters;
  const stopping = new AbortController();
  const activity = createActivity(stopping.signal, err =>
    logger.error({err}, 'Background work failed'),
  );
  const db = openDatabase(settings.databasePath);
  const platforms = createPlatforms(settings);
  const context: Context = {
    ...adapters,
    settings,
    db,
    activity,
    sealer: createSealer(settings.encryptionKey),
    mailer: createSmtpMailer(settings),
    platforms: platforms.apis,
    sockets: createSockets(token => resumeSession(context, token)),
    outbox: createOutbox({db, clock, logger, activity}, job =>
      HANDLERS[job.kind](context, job),
    ),
    // Meta counts a call when it arrives, which may be a while after we counted it.
    replyPace: createRateWindow(
      settings.hourlyReplyCap,
      HOUR + settings.graphTimeoutMs,
    ),
    // A look-up is two calls, and Meta allows two a second.
    lookUpPace: createRateWindow(1, SECOND),
  };
  const server = createHttpServer(createApp(context));
  context.sockets.attach(server);

  let unlock: (() => void) | undefined;
  const stop = async (): Promise<void> => {
    stopping.abort();
    context.sockets.close();
    await drain(server);
    await activity.idle();
    await platforms.close();
    db.connection.close();
    unlock?.();
  };

  try {
    unlock = lockDatabase(settings.databasePath);
    migrate(db.connection, assetPath('migrations'));
    checkKey(db, context.sealer);
    resumeOutbox(context);
    const port = await listen(server, settings.host, settings.port);
    startUpkeep(context);
    return {port, idle: activity.idle, stop};
  } catch (error) {
    await stop();
    throw error;
  }
};
