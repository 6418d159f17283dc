import Connection from 'better-sqlite3';
import {remembered} from '../Helpers/collections';
import {OperatorError} from '../Helpers/errors';
import {createGroupCommit, type GroupCommit} from './groupCommit';

/** How long a write waits for an admin command's lock. It blocks the process. */
const LOCK_WAIT_MS = 1000;

export interface Database extends GroupCommit {
  connection: Connection.Database;
  get<Row>(sql: string, ...values: unknown[]): Row | undefined;
  all<Row>(sql: string, ...values: unknown[]): Row[];
  /** The first column of the first row. */
  value<Value>(sql: string, ...values: unknown[]): Value;
  /** The first column of every row. */
  column<Value>(sql: string, ...values: unknown[]): Value[];
  run(sql: string, ...values: unknown[]): Connection.RunResult;
  /** Remembers what `read` makes of accounts and automations until they change. */
  cached<Value>(key: string, read: () => Value): Value;
  dropCache(): void;
  /** Empties the write-ahead log, which still holds copies of erased rows. */
  scrub(): void;
}

const connect = (
  path: string,
  options: Connection.Options,
): Connection.Database => {
  try {
    const connection = new Connection(path, {
      timeout: LOCK_WAIT_MS,
      ...options,
    });
    connection.exec(`
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = FULL;
      PRAGMA foreign_keys = ON;
      PRAGMA secure_delete = ON;
      PRAGMA temp_store = MEMORY;
      PRAGMA cache_size = -48000;
    `);
    return connection;
  } catch (error) {
    throw new OperatorError(`DATABASE_PATH: cannot open ${path}: ${error}`);
  }
};

export const openDatabase = (
  path: string,
  options: Connection.Options = {},
): Database => {
  const connection = connect(path, options);
  const statements = new Map<string, Connection.Statement>();
  const cache = new Map<string, unknown>();
  const commits = createGroupCommit(connection);

  const prepared = <Row>(sql: string): Connection.Statement<unknown[], Row> =>
    remembered(statements, sql, () => connection.prepare<unknown[], Row>(sql));

  return {
    ...commits,
    connection,
    get: <Row>(sql: string, ...values: unknown[]) =>
      prepared<Row>(sql).get(...values),
    all: <Row>(sql: string, ...values: unknown[]) =>
      prepared<Row>(sql).all(...values),
    value: <Value>(sql: string, ...values: unknown[]) =>
      prepared(sql)
        .pluck()
        .get(...values) as Value,
    column: <Value>(sql: string, ...values: unknown[]) =>
      prepared<Value>(sql)
        .pluck()
        .all(...values),
    run: (sql, ...values) => prepared(sql).run(...values),
    cached: (key, read) => remembered(cache, key, read),
    dropCache: () => {
      cache.clear();
      commits.onRollback(() => cache.clear());
    },
    scrub: () => connection.pragma('wal_checkpoint(TRUNCATE)'),
  };
};
