import {existsSync, readFileSync, renameSync, writeFileSync} from 'node:fs';
import {SECOND} from '../../lib/Helpers/time';
import type {Cancel} from '../../types/adapters';
import type {Row} from './records';
import {Table} from './table';
import type {World} from './world';

interface SavedWorld {
  idsIssued: number;
  tables: Record<string, Row[]>;
}

const SAVE_EVERY = 2 * SECOND;

const tablesOf = (world: World): [string, Table<Row>][] =>
  Object.entries(world).filter(([, member]) => member instanceof Table);

const serialize = (world: World): string =>
  JSON.stringify({
    idsIssued: world.idsIssued,
    tables: Object.fromEntries(
      tablesOf(world).map(([name, table]) => [name, table.all()]),
    ),
  } satisfies SavedWorld);

const load = (world: World, {idsIssued, tables}: SavedWorld): void => {
  world.idsIssued = idsIssued;
  for (const [name, table] of tablesOf(world)) {
    tables[name]?.forEach(row => table.add(row));
  }
};

/** Loads the world from a file and keeps saving it. Cancelling saves once more. */
export const keepInFile = (world: World, file: string): Cancel => {
  let saved = existsSync(file) ? readFileSync(file, 'utf8') : null;
  if (saved) {
    load(world, JSON.parse(saved));
  }
  const save = (): void => {
    const current = serialize(world);
    if (current !== saved) {
      writeFileSync(`${file}.new`, current);
      renameSync(`${file}.new`, file);
      saved = current;
    }
  };
  const timer = setInterval(save, SAVE_EVERY).unref();
  return () => {
    clearInterval(timer);
    save();
  };
};
