import type {Database} from '../Compat/database';

/** The digest of the key that this database was first used with. */
export const firstKeyDigest = (db: Database, current: string): string => {
  db.run(
    'INSERT INTO key_check SELECT ? WHERE NOT EXISTS (SELECT 1 FROM key_check)',
    current,
  );
  return db.value('SELECT digest FROM key_check');
};
