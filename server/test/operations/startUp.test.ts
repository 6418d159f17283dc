import {cpSync, readdirSync, statSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {assetPath} from '../../assets';
import {migrate} from '../../lib/Compat/migrations';
import {allRows, inDatabase} from '../security/storage';
import {MESSAGE, openShop, startRig} from '../support';

const stoppedShop = async () => {
  const {rig, shop} = await openShop('instagram', {database: 'file'});
  await shop.automate();
  await shop.comment();
  await rig.stopServer();
  return {rig, shop, rows: allRows(rig.databasePath)};
};

test('a wrong encryption key is refused, and the right one still works', async () => {
  const {rig, shop, rows} = await stoppedShop();

  await expect(
    rig.startServer({TOKEN_ENCRYPTION_KEY: 'cd'.repeat(32)}),
  ).rejects.toThrow('TOKEN_ENCRYPTION_KEY');

  expect(allRows(rig.databasePath)).toEqual(rows);
  await rig.startServer();
  expect((await shop.comment()).texts()).toEqual([MESSAGE]);
});

test('a database from a newer release is refused, and left as it was', async () => {
  const {rig, rows} = await stoppedShop();
  inDatabase(rig.databasePath, db => db.pragma('user_version = 999'));

  await expect(rig.startServer()).rejects.toThrow('newer release');

  expect(allRows(rig.databasePath)).toEqual(rows);
});

test('an upgrade whose last migration fails changes nothing, so the earlier release starts', async () => {
  const {rig, shop, rows} = await stoppedShop();
  const folder = path.join(path.dirname(rig.databasePath), 'migrations');
  cpSync(assetPath('migrations'), folder, {recursive: true});
  for (const sql of [
    'DROP TABLE links;',
    'DELETE FROM events; SELECT nonsense;',
  ]) {
    const number = String(readdirSync(folder).length + 1).padStart(3, '0');
    writeFileSync(path.join(folder, `${number}-upgrade.sql`), sql);
  }

  expect(() => inDatabase(rig.databasePath, db => migrate(db, folder))).toThrow(
    /upgrade\.sql failed.*nonsense/,
  );

  expect(allRows(rig.databasePath)).toEqual(rows);
  await rig.startServer();
  expect((await shop.comment()).texts()).toEqual([MESSAGE]);
});

test('a missing folder and a port in use are reported under their settings', async () => {
  const {rig} = await stoppedShop();

  await expect(
    rig.startServer({DATABASE_PATH: `${rig.databasePath}-missing/db`}),
  ).rejects.toThrow('DATABASE_PATH');
  await expect(
    rig.startServer({PORT: new URL(rig.meta.url).port}),
  ).rejects.toThrow('PORT');
});

test('the built server keeps its files private, logs JSON lines, and stops cleanly', async () => {
  const rig = await startRig({built: true});
  const folder = path.dirname(rig.databasePath);

  const modes = readdirSync(folder).map(name =>
    statSync(path.join(folder, name)).mode.toString(8).slice(-3),
  );

  expect(new Set(modes)).toEqual(new Set(['600']));
  expect(await rig.stopServer('SIGTERM')).toBe(0);
  expect(rig.logs.map(line => JSON.parse(line).msg)).toEqual([
    'Listening',
    'Stopping',
    'Stopped',
  ]);
});
