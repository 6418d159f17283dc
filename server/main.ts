import {pino} from 'pino';
import {startServer} from './assemble';
import {systemClock} from './lib/Compat/clock';
import {exitWithError} from './lib/Helpers/errors';
import {readSettings} from './settings';

const main = async (): Promise<void> => {
  // The database is for this user's eyes only.
  process.umask(0o077);
  const settings = readSettings(process.env);
  const logger = pino({level: settings.logLevel});
  const stopSignal = new Promise(resolve =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );

  const server = await startServer(settings, {
    clock: systemClock,
    logger,
    pushSender: null,
    receiptVerifier: null,
  });
  logger.info({host: settings.host, port: server.port}, 'Listening');

  logger.info({signal: await stopSignal}, 'Stopping');
  await server.stop();
  logger.info('Stopped');
};

main().catch(exitWithError);
