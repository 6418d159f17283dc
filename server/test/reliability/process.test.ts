import path from 'node:path';
import {
  eventually,
  freePort,
  openShop,
  runBuilt,
  temporaryFolder,
} from '../support';

test('SIGTERM lets the calls in flight finish, begins no more, and exits cleanly', async () => {
  const {rig, meta, seller, shop} = await openShop('facebook', {built: true});
  await shop.automate();
  await seller.listen();
  const gate = meta.hold(shop.account, 'message');
  await shop.rush(20);
  await gate.reached(8);

  const exitCode = rig.stopServer('SIGTERM');
  await eventually(() => expect(rig.api.get('/health')).rejects.toThrow());
  gate.release();
  expect(await exitCode).toBe(0);
  expect(meta.messages(shop.account)).toHaveLength(8);
  await rig.startServer();

  await eventually(async () =>
    expect(await seller.me()).toMatchObject({repliesUsed: 20}),
  );
  expect(meta.calls(shop.account, 'message')).toHaveLength(20);
  expect(meta.calls(shop.account, 'conversations')).toEqual([]);
});

test('a second server is refused, while admin commands and the heir of a killed server are not', async () => {
  const {rig, meta, seller, shop} = await openShop('facebook', {built: true});
  await shop.automate();
  const gate = meta.hold(shop.account, 'message');
  await shop.rush(1);
  await gate.reached();

  const PORT = String(await freePort());
  expect(await runBuilt('main', {...rig.settings, PORT})).toMatchObject({
    code: 1,
    output: expect.stringContaining('Another server is already running'),
  });
  expect(
    await Promise.all([
      rig.admin('grant', seller.email, 'pro'),
      rig.admin('backup', path.join(temporaryFolder(), 'copy.db')),
    ]),
  ).toMatchObject([{code: 0}, {code: 0}]);
  gate.release();
  await eventually(async () =>
    expect(await seller.events()).toMatchObject([{status: 'sent'}]),
  );
  // Had any of them freed the running server's claim, it would have had to look.
  expect(meta.calls(shop.account, 'conversations')).toEqual([]);

  await rig.kill();
  await rig.startServer();
  expect(await seller.me()).toMatchObject({tier: 'pro', repliesUsed: 1});
});
