import Connection from 'better-sqlite3';
import {remembered} from '../Helpers/collections';
import {OperatorError} from '../Helpers/errors';
import {createGroupCommit, type GroupCommit} from './groupCommit';

/** How long a write waits for an admin command's lock. It blocks the process. */
const LOCK_WAIT_MS = 1000;

export interface Database extends GroupCommit {
  connection: Connection.Database;
  get<Row>(sql: string, ...values: unknown[]): Row | undefined;
  /** For a query that always gives a row. */
  one<Row>(sql: string, ...values: unknown[]): Row;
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
      PRAGMA wal_autocheckpoint = 2000;
      PRAGMA temp_store = MEMORY;
      PRAGMA cache_size = -24000;
    `);
    return connection;
  } catch (error) {
    throw new OperatorError(`DATABASE_PATH: cannot open ${path}: ${error}`);
  }
};

interface Query {
  statement: Connection.Statement<unknown[], unknown[]>;
  toRow<Row>(cells: unknown[]): Row;
}

/** Rows are read as arrays and named here, which is far faster than the driver's objects. */
const prepareQuery = (connection: Connection.Database, sql: string): Query => {
  const statement = connection.prepare<unknown[], unknown[]>(sql).raw();
  const names = statement.columns().map(({name}) => name);
  const blank = Object.fromEntries<unknown>(names.map(name => [name, null]));
  return {
    statement,
    toRow: <Row>(cells: unknown[]) => {
      const row = {...blank};
      names.forEach((name, index) => (row[name] = cells[index]));
      return row as Row;
    },
  };
};

export const openDatabase = (
  path: string,
  options: Connection.Options = {},
): Database => {
  const connection = connect(path, options);
  const statements = new Map<string, Connection.Statement>();
  const queries = new Map<string, Query>();
  const cache = new Map<string, unknown>();
  const commits = createGroupCommit(connection);

  const query = (sql: string): Query =>
    remembered(queries, sql, () => prepareQuery(connection, sql));

  const get = <Row>(sql: string, ...values: unknown[]): Row => {
    const {statement, toRow} = query(sql);
    const cells = statement.get(...values);
    return (cells && toRow(cells)) as Row;
  };

  return {
    ...commits,
    connection,
    get,
    one: get,
    all: <Row>(sql: string, ...values: unknown[]) => {
      const {statement, toRow} = query(sql);
      return statement.all(...values).map(toRow<Row>);
    },
    value: <Value>(sql: string, ...values: unknown[]) =>
      query(sql).statement.get(...values)?.[0] as Value,
    column: <Value>(sql: string, ...values: unknown[]) =>
      query(sql)
        .statement.all(...values)
        .map(([cell]) => cell as Value),
    run: (sql, ...values) =>
      remembered(statements, sql, () => connection.prepare<unknown[]>(sql)).run(
        ...values,
      ),
    cached: (key, read) => remembered(cache, key, read),
    dropCache: () => {
      cache.clear();
      commits.onRollback(() => cache.clear());
    },
    scrub: () => connection.pragma('wal_checkpoint(TRUNCATE)'),
  };
};
