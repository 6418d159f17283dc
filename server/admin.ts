import {existsSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {foldHandle, TIERS} from '@replywren/contract';
import {assetPath} from './assets';
import {type Database, openDatabase} from './lib/Compat/database';
import {pendingMigrations} from './lib/Compat/migrations';
import {errorCodeOf, exitWithError, OperatorError} from './lib/Helpers/errors';
import {DAY, toIso} from './lib/Helpers/time';
import {forgetCommenter} from './lib/Services/erasure';
import {findUserByEmail, setTier} from './lib/Store/users';

const USAGE = `Usage, with DATABASE_PATH set:
  npm run admin -- grant EMAIL ${TIERS.join('|')} [--days N]
  npm run admin -- backup FILE
  npm run admin -- forget HANDLE_OR_ID`;

const assertCurrentFormat = (db: Database): void => {
  if (pendingMigrations(db.connection, assetPath('migrations')).length > 0) {
    throw new OperatorError(
      'Start this release once, so that it migrates the database.',
    );
  }
};

const grant = async (
  db: Database,
  email: string,
  tierName?: string,
  days?: string,
): Promise<string> => {
  const tier = TIERS.find(name => name === tierName?.toLowerCase());
  if (!tier || (days !== undefined && !/^[1-9]\d{0,4}$/.test(days))) {
    throw new OperatorError(USAGE);
  }
  assertCurrentFormat(db);
  const user = findUserByEmail(db, email.trim().toLowerCase());
  if (!user) {
    throw new OperatorError(`Nobody has signed in as ${email}.`);
  }
  const tierExpiresAt = days ? Date.now() + Number(days) * DAY : null;
  await db.write(() =>
    setTier(db, user.id, {tier, tierExpiresAt, tierSource: 'operator'}),
  );
  return `${user.email} has ${tier} ${tierExpiresAt ? `until ${toIso(tierExpiresAt)}` : 'with no end date'}.`;
};

const backup = (db: Database, file: string): string => {
  if (existsSync(file)) {
    throw new OperatorError(`${file} exists already. Choose a new name.`);
  }
  // One read transaction, so a busy server neither waits for it nor restarts it.
  db.run('VACUUM INTO ?', file);
  return `Wrote ${file}.`;
};

const forget = async (db: Database, commenter: string): Promise<string> => {
  if (!foldHandle(commenter)) {
    throw new OperatorError(USAGE);
  }
  assertCurrentFormat(db);
  return `Erased ${await forgetCommenter(db, commenter)} logged comments.`;
};

const COMMANDS = new Map(Object.entries({grant, backup, forget}));

const main = async (): Promise<void> => {
  process.umask(0o077);
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {days: {type: 'string'}},
  });
  const [name = '', subject, tier] = positionals;
  const command = COMMANDS.get(name);
  const databasePath = process.env.DATABASE_PATH;
  if (!command || !subject || !databasePath) {
    throw new OperatorError(USAGE);
  }
  const db = openDatabase(databasePath, {fileMustExist: true, timeout: 30_000});
  try {
    console.log(await command(db, subject, tier, values.days));
  } finally {
    db.connection.close();
  }
};

main().catch(error =>
  exitWithError(
    errorCodeOf(error).startsWith('ERR_PARSE_ARGS')
      ? new OperatorError(USAGE)
      : error,
  ),
);
