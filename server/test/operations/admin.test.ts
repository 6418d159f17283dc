import {copyFileSync, existsSync, rmSync} from 'node:fs';
import {foundOnDisk} from '../security/storage';
import {
  DAY,
  eventually,
  MESSAGE,
  MINUTE,
  openShop,
  runBuilt,
  startRig,
} from '../support';

describe('grant', () => {
  test('with --days lapses after that many', async () => {
    const rig = await startRig({
      database: 'file',
      startAt: new Date().toUTCString(),
    });
    const seller = await rig.signIn();

    const {code} = await rig.admin(
      'grant',
      seller.email.toUpperCase(),
      'pro',
      '--days',
      '30',
    );

    expect(code).toBe(0);
    await rig.clock.jump(29 * DAY);
    expect(await seller.me()).toMatchObject({tier: 'pro'});
    await rig.clock.jump(2 * DAY);
    expect(await seller.me()).toMatchObject({tier: 'free'});
  });
});

describe('backup', () => {
  test('copies a live database, and a server restored from it carries on', async () => {
    const {rig, seller, shop} = await openShop('instagram', {built: true});
    const automation = await shop.automate();
    const earlier = await shop.comment();
    await eventually(async () =>
      expect(await earlier.event()).toMatchObject({status: 'sent'}),
    );
    const file = `${rig.databasePath}.backup`;

    expect(await rig.admin('backup', file)).toMatchObject({code: 0});
    await seller.delete(`/automations/${automation.id}`);
    await rig.kill();
    ['-wal', '-shm'].forEach(side => rmSync(rig.databasePath + side));
    copyFileSync(file, rig.databasePath);
    await rig.startServer();

    const later = await shop.comment();
    await eventually(async () =>
      expect(await seller.me()).toMatchObject({repliesUsed: 2}),
    );
    expect([earlier.texts(), later.texts()]).toEqual([[MESSAGE], [MESSAGE]]);
  });

  test('overwrites no file', async () => {
    const rig = await startRig({database: 'file'});

    expect(await rig.admin('backup', rig.databasePath)).toEqual({
      code: 1,
      output: expect.stringContaining('exists'),
    });
  });
});

describe('forget', () => {
  test("erases a commenter from every seller's log, to the last byte, and nobody else", async () => {
    const rig = await startRig({database: 'file'});
    const sellers = [await rig.signIn(), await rig.signIn()];
    const traces = ['mira.buys', 'the jug'];
    for (const seller of sellers) {
      const shop = await seller.openShop('instagram');
      await shop.automate({requireFollow: seller === sellers[0]});
      const {person} = await shop.comment('price of the jug?', {
        from: shop.visitor({name: 'mira.buys'}),
      });
      await shop.comment('price?', {from: shop.visitor({name: 'mira.b'})});
      traces.push(person.id);
    }

    const {output} = await rig.admin('forget', '@Mira.Buys');

    expect(output).toContain('Erased 2');
    expect(foundOnDisk(rig.databasePath, traces)).toEqual([]);
    for (const seller of sellers) {
      expect(await seller.events()).toMatchObject([
        {commenterHandle: 'mira.b'},
      ]);
    }
  });

  test('by id spares a namesake, and the sweep does not bring the comment back', async () => {
    const {rig, clock, seller, shop} = await openShop('instagram', {
      database: 'file',
    });
    await shop.automate();
    const [asker, namesake] = [
      shop.visitor({name: 'mira'}),
      shop.visitor({name: 'mira'}),
    ];
    await shop.comment('price?', {from: asker});
    await shop.comment('price?', {from: namesake});

    await rig.admin('forget', asker.id);
    await clock.advance(10 * MINUTE);

    expect(await seller.events()).toMatchObject([{commenterId: namesake.id}]);
  });
});

test.each([
  [[], 'Usage'],
  [['constructor', 'x'], 'Usage'],
  [['grant', 'fern@shop.example', 'gold'], 'Usage'],
  [['grant', 'fern@shop.example', 'pro', '--days', '0'], 'Usage'],
  [['grant', 'fern@shop.example', 'pro', '--weeks', '2'], 'Usage'],
  [['grant', 'nobody@shop.example', 'pro'], 'Nobody has signed in'],
  [['forget', '@'], 'Usage'],
])('the arguments %j fail with "%s"', async (args, message) => {
  const rig = await startRig({database: 'file'});
  await rig.signIn('fern@shop.example');

  expect(await rig.admin(...args)).toEqual({
    code: 1,
    output: expect.stringContaining(message),
  });
});

test('a mistyped DATABASE_PATH is reported, and no empty database is backed up', async () => {
  const {databasePath} = await startRig({database: 'file'});
  const [mistyped, backup] = [`${databasePath}x`, `${databasePath}.backup`];

  const result = await runBuilt('admin', {DATABASE_PATH: mistyped}, [
    'backup',
    backup,
  ]);

  expect(result).toEqual({
    code: 1,
    output: expect.stringContaining('DATABASE_PATH'),
  });
  expect([mistyped, backup].filter(existsSync)).toEqual([]);
});
