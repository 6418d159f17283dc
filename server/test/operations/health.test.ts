import {inDatabase} from '../security/storage';
import {ERRORS, MESSAGE, MINUTE, openShop, type Rig, SECOND} from '../support';

const health = async (rig: Rig) => (await rig.api.get('/health')).status;

test('an outbox that cannot write for a minute is unhealthy, until it can', async () => {
  const {rig, clock, shop} = await openShop('instagram', {database: 'file'});
  await shop.automate();
  const alter = (sql: string) =>
    inDatabase(rig.databasePath, db => db.exec(sql));
  alter(
    "CREATE TRIGGER jam BEFORE UPDATE ON outbox BEGIN SELECT raise(ABORT, 'jammed'); END",
  );

  const story = await shop.comment();
  expect(await health(rig)).toBe(200);
  await clock.advance(MINUTE);
  expect(await health(rig)).toBe(503);

  alter('DROP TRIGGER jam');
  await clock.advance(SECOND);
  expect(await health(rig)).toBe(200);
  expect(story.texts()).toEqual([MESSAGE]);
});

test('a backlog, a throttled account and a dead mail server are not ill health', async () => {
  const {rig, meta, clock, seller, shop} = await openShop('instagram', {
    settings: {HOURLY_REPLY_CAP: '2'},
  });
  await shop.automate();
  meta.always(shop.account, 'message', {error: ERRORS.rateLimited});
  await rig.mailbox.stop();
  await rig.api.post('/auth/code', {email: seller.email});
  await shop.crowd(5);

  await clock.advance(5 * MINUTE);

  expect(await seller.events({status: 'queued'})).toHaveLength(5);
  expect(await health(rig)).toBe(200);
});
