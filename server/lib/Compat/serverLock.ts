import {realpathSync} from 'node:fs';
import Connection from 'better-sqlite3';
import {errorCodeOf, OperatorError} from '../Helpers/errors';

/**
 * Makes this the only server on a database, and returns the release. The lock
 * is the operating system's, on a file of its own: it dies with a killed
 * process, and admin commands never meet it.
 */
export const lockDatabase = (databasePath: string): (() => void) => {
  const lockPath =
    databasePath === ':memory:'
      ? databasePath
      : `${realpathSync(databasePath)}-lock`;
  const lock = new Connection(lockPath, {timeout: 0});
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    throw errorCodeOf(error) === 'SQLITE_BUSY'
      ? new OperatorError(
          `Another server is already running on ${databasePath}.`,
        )
      : error;
  }
  return () => lock.close();
};
