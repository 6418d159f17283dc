import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import type {Database as Connection} from 'better-sqlite3';
import {OperatorError} from '../Helpers/errors';

/** The migration files that this database has not had yet, in order. */
export const pendingMigrations = (
  connection: Connection,
  folder: string,
): string[] => {
  const files = readdirSync(folder)
    .filter(file => file.endsWith('.sql'))
    .sort();
  const version = Number(connection.pragma('user_version', {simple: true}));
  if (version > files.length) {
    throw new OperatorError(
      `The database is from a newer release: its format is ${version}, and this release knows ${files.length}.`,
    );
  }
  return files.slice(version);
};

/** One transaction for all, so the earlier release still opens a failed upgrade. */
export const migrate = (connection: Connection, folder: string): void =>
  connection
    .transaction(() => {
      for (const file of pendingMigrations(connection, folder)) {
        try {
          connection.exec(readFileSync(path.join(folder, file), 'utf8'));
        } catch (error) {
          throw new OperatorError(
            `Migration ${file} failed, and nothing was changed: ${error}`,
          );
        }
        connection.pragma(`user_version = ${parseInt(file, 10)}`);
      }
    })
    .immediate();
