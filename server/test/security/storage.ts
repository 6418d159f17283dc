import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import Connection from 'better-sqlite3';

export const inDatabase = <Value>(
  file: string,
  work: (connection: Connection.Database) => Value,
) => {
  const connection = new Connection(file, {fileMustExist: true});
  try {
    return work(connection);
  } finally {
    connection.close();
  }
};

/** Every row of every table, so that a table added later is looked at too. */
export const allRows = (file: string) =>
  inDatabase(file, connection => {
    const tables = connection
      .prepare(
        "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
      )
      .pluck()
      .all();
    return Object.fromEntries(
      tables.map(table => [
        table,
        connection.prepare(`SELECT * FROM ${table}`).all(),
      ]),
    );
  });

/** Those of the texts that stand anywhere in the database or its side files. */
export const foundOnDisk = (file: string, texts: string[]) => {
  const folder = path.dirname(file);
  const bytes = Buffer.concat(
    readdirSync(folder).map(name => readFileSync(path.join(folder, name))),
  );
  return texts.filter(text => bytes.includes(text));
};
