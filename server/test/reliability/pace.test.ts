import {GATED, PROMPT} from '../rules/followGate';
import {
  DAY,
  ERRORS,
  eventually,
  HOUR,
  MESSAGE,
  MINUTE,
  openShop,
  type RigOptions,
  SECOND,
} from '../support';
import {busiestHour} from './audit';
import {crash, REPLYING_PUBLICLY} from './mishaps';

/** An hour, and the margin that the server leaves for a call's journey. */
const ROUND = HOUR + MINUTE;

const openCappedShop = (cap: number, options?: RigOptions) =>
  openShop('instagram', {...options, settings: {HOURLY_REPLY_CAP: `${cap}`}});

test('20,000 comments all go out, oldest first and within the cap, and delay no other account', async () => {
  const {rig, meta, clock, seller, shop} = await openShop('instagram', {
    quirks: {echoes: false},
  });
  const neighbour = await (await rig.signIn()).openShop('instagram');
  await Promise.all([
    seller.buy('unlimited'),
    shop.automate(),
    neighbour.automate(),
  ]);

  const buyers = [];
  for (let wave = 0; wave < 20; wave++) {
    buyers.push(...(await shop.crowd(1000)));
    await clock.advance(SECOND);
  }
  expect(await seller.list('/backlog')).toMatchObject([{waiting: 19_250}]);
  expect((await neighbour.comment()).texts()).toEqual([MESSAGE]);
  await clock.advance(27 * HOUR);

  expect(meta.messages(shop.account).length).toBe(20_000);
  // Calls in flight together may overtake each other, so order is judged by the clock.
  const times = buyers.map(buyer => buyer.messages()[0]!.createdAt);
  expect(times).toEqual(times.toSorted((a, b) => a - b));
  expect(busiestHour(meta, shop.account)).toBe(750);
  expect(meta.calls(shop.account, 'message').length).toBe(20_000);
  expect(await seller.me()).toMatchObject({repliesUsed: 20_000});
  expect(await seller.events({status: 'queued'})).toEqual([]);
}, 300_000);

test('the cap holds for any 60 minutes, not for hours of the clock', async () => {
  const {meta, clock, shop} = await openCappedShop(5);
  await shop.automate();
  await shop.crowd(2);
  await clock.advance(50 * MINUTE);

  await shop.crowd(8);
  expect(meta.messages(shop.account)).toHaveLength(5);
  await clock.advance(11 * MINUTE);
  expect(meta.messages(shop.account)).toHaveLength(7);
  await clock.advance(50 * MINUTE);
  expect(meta.messages(shop.account)).toHaveLength(10);
});

test('the cap holds across a restart and a crash', async () => {
  const {rig, meta, clock, shop} = await openCappedShop(5, {database: 'file'});
  await shop.automate();
  await shop.crowd(12);

  await rig.restart();
  await clock.advance(ROUND);
  await crash(rig);
  await rig.startServer();
  await clock.advance(ROUND);

  expect(meta.messages(shop.account)).toHaveLength(12);
  expect(busiestHour(meta, shop.account)).toBe(5);
});

test('a comment whose webhook comes late takes its place by its own time', async () => {
  const {meta, clock, shop} = await openCappedShop(1);
  await shop.automate();
  await shop.comment();
  const earlier = await shop.comment('price?', {webhook: 'hold'});
  await clock.advance(MINUTE);
  const later = await shop.comment();

  await meta.webhooks.release();
  await clock.advance(HOUR);

  expect([earlier.texts(), later.texts()]).toEqual([[MESSAGE], []]);
});

test('the backlog tells its owner how many wait, and about how long', async () => {
  const {rig, clock, seller, shop} = await openCappedShop(5);
  await shop.automate();
  await shop.crowd(5);
  expect(await seller.list('/backlog')).toEqual([]);

  await shop.crowd(8);
  expect(await seller.list('/backlog')).toEqual([
    {accountId: shop.id, waiting: 8, minutesLeft: 121},
  ]);
  expect(await (await rig.signIn()).list('/backlog')).toEqual([]);
  await clock.advance(90 * MINUTE);
  expect(await seller.list('/backlog')).toMatchObject([
    {waiting: 3, minutesLeft: 31},
  ]);
  await clock.advance(31 * MINUTE);
  expect(await seller.list('/backlog')).toEqual([]);
});

test('nobody who waits is told in public that a message has come', async () => {
  const {meta, shop} = await openCappedShop(2);
  await shop.automate(REPLYING_PUBLICLY);

  await shop.crowd(5);

  expect(meta.publicReplies(shop.account)).toHaveLength(2);
});

test('waiting spends no retry', async () => {
  const {meta, clock, shop} = await openCappedShop(1);
  await shop.automate();
  await shop.crowd(5);
  await clock.advance(3 * ROUND);

  meta.script(
    shop.account,
    'message',
    ...Array(3).fill({error: ERRORS.rateLimited}),
  );
  await clock.advance(4 * ROUND);

  expect(meta.messages(shop.account)).toHaveLength(5);
});

test('a comment whose 7 days end in the queue is too old, and costs no call', async () => {
  const {meta, clock, shop} = await openShop('facebook', {
    settings: {HOURLY_REPLY_CAP: '1'},
  });
  await shop.automate();
  await shop.comment();
  const createdAt = clock.now() - 7 * DAY + 30 * MINUTE;

  const [old, fresh] = [
    await shop.comment('price?', {createdAt}),
    await shop.comment(),
  ];
  await clock.advance(ROUND);

  expect(await old.event()).toMatchObject({failureCode: 'too_old'});
  expect(fresh.texts()).toEqual([MESSAGE]);
  expect(meta.calls(shop.account, 'message')).toHaveLength(2);
});

test('a prompt counts towards the cap, and the message after a tap does not', async () => {
  const {meta, shop} = await openCappedShop(1);
  await shop.automate(GATED);
  const [first, second] = [await shop.comment(), await shop.comment()];

  meta.follow(first.person);
  await first.tap();

  expect([first.texts(), second.texts()]).toEqual([[PROMPT, MESSAGE], []]);
});

test('a slow account has 8 calls in flight, and delays no other', async () => {
  const {rig, meta, seller, shop} = await openShop('instagram');
  const other = await seller.openShop('instagram');
  await Promise.all([shop.automate(), other.automate()]);
  const gate = meta.hold(shop.account, 'message');
  await shop.rush(30);
  await gate.reached(8);

  await other.rush(30);
  await eventually(() => expect(meta.messages(other.account)).toHaveLength(30));
  expect(meta.calls(shop.account, 'message')).toHaveLength(8);

  gate.release();
  await rig.settle();
  expect(meta.messages(shop.account)).toHaveLength(30);
});
