import {once} from 'node:events';
import path from 'node:path';
import {DEFAULT_PORT} from '@replywren/contract/dev/playground';
import {
  errorCodeOf,
  exitWithError,
  OperatorError,
} from '../server/lib/Helpers/errors';
import {livePage} from './page';
import {startSandbox} from './sandbox';

const {DEV_HOST, DEV_PORT = DEFAULT_PORT, DEV_DATA = '.data'} = process.env;

const LISTEN_PROBLEMS: Record<string, string> = {
  EADDRINUSE: `Port ${DEV_PORT} is in use. Set DEV_PORT to another.`,
  ERR_SOCKET_BAD_PORT: 'DEV_PORT must be a number from 0 to 65535.',
  EADDRNOTAVAIL: 'DEV_HOST must be an address of this machine.',
};

const main = async (): Promise<void> => {
  const sandbox = await startSandbox({
    servePage: livePage(path.resolve(DEV_DATA, 'node_modules/.vite')),
    host: DEV_HOST || undefined,
    port: Number(DEV_PORT),
    dataFolder: DEV_DATA,
    environment: process.env,
  });
  console.log(
    `\n  The Replywren playground is at ${sandbox.url}\n  Ctrl-C stops it.\n`,
  );

  // On SIGTERM, Vite ends the process by itself.
  await once(process, 'SIGINT');
  await sandbox.stop();
};

main().catch((error: unknown) => {
  const problem = LISTEN_PROBLEMS[errorCodeOf(error)];
  exitWithError(problem ? new OperatorError(problem) : error);
});
