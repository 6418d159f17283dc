import Connection from 'better-sqlite3';
import {
  eventually,
  MESSAGE,
  MINUTE,
  onTestEnd,
  openShop,
  type Rig,
  SECOND,
} from '../support';

/** Takes the database's write lock, and gives the way to let go of it. */
const blockWrites = ({databasePath}: Rig) => {
  const other = new Connection(databasePath).exec('BEGIN IMMEDIATE');
  onTestEnd(() => other.close());
  return () => other.exec('ROLLBACK');
};

describe('while the database cannot be written', () => {
  test('a webhook gets a 5xx, so that Meta delivers it again', async () => {
    const {rig, meta, clock, shop} = await openShop('instagram', {
      database: 'file',
    });
    await shop.automate();
    await shop.comment('price?', {webhook: 'hold'});
    await shop.comment('price?', {webhook: 'hold'});
    const entry = meta.webhooks.takeHeld().map(update => update.entry);
    const deliver = () =>
      meta.webhooks.replay('instagram', {object: 'instagram', entry});

    const allowWrites = blockWrites(rig);
    expect((await deliver()).status).toBeGreaterThanOrEqual(500);
    allowWrites();
    expect((await deliver()).status).toBe(200);
    await clock.advance(SECOND);

    expect(meta.messages(shop.account)).toHaveLength(2);
  });

  test('no send begins, and the outcomes of those under way are kept for later', async () => {
    const {rig, meta, clock, seller, shop} = await openShop('facebook', {
      database: 'file',
    });
    await shop.automate();
    const gate = meta.hold(shop.account, 'message');
    await shop.rush(12);
    await gate.reached(8);

    const allowWrites = blockWrites(rig);
    gate.release();
    await clock.advance(0);
    expect(meta.messages(shop.account)).toHaveLength(8);
    expect(await seller.events({status: 'queued'})).toHaveLength(12);
    allowWrites();
    await clock.advance(SECOND);

    expect(await seller.events({status: 'sent'})).toHaveLength(12);
    expect(await seller.me()).toMatchObject({repliesUsed: 12});
    expect(meta.calls(shop.account, 'message')).toHaveLength(12);
  });
});

test('a dead mail server delays mail, even past a restart, and nothing else', async () => {
  const {rig, meta, clock, seller, shop} = await openShop('instagram', {
    database: 'file',
  });
  const page = await seller.openShop('facebook');
  await page.automate();
  const pushes = await seller.registerPhone();
  await rig.mailbox.stop();

  await meta.removeApp(shop.account);
  await clock.advance(30 * MINUTE);
  expect((await page.comment()).texts()).toEqual([MESSAGE]);
  expect(pushes()).toHaveLength(1);
  expect(await rig.api.post('/auth/code', {email: seller.email})).toMatchObject(
    {status: 204},
  );
  expect(await rig.api.get('/health')).toMatchObject({status: 200});
  await rig.restart();
  await rig.mailbox.start();
  await clock.advance(30 * MINUTE);

  expect(seller.notices()).toHaveLength(1);
});

test('a push service that hangs delays neither replies nor mail', async () => {
  let answer = () => {};
  const answered = new Promise<void>(resolve => (answer = resolve));
  const {meta, seller, shop} = await openShop('facebook', {
    adapters: {pushSender: {send: () => answered}},
  });
  onTestEnd(answer);
  await seller.registerPhone();
  await shop.automate({notify: true});

  await shop.rush(20);
  await eventually(() => expect(meta.messages(shop.account)).toHaveLength(20));
  await meta.removeApp(shop.account);

  await eventually(() => expect(seller.notices()).toHaveLength(1));
});
