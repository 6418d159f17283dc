import {type Platform, PLATFORMS} from '@replywren/contract';
import {DAY, ERRORS, MESSAGE, openShop, SECOND} from '../support';
import {GATED} from './followGate';

const LIMIT_REACHED = {
  status: 'skipped',
  failureCode: 'limit_reached',
  failureText: 'Monthly limit reached',
};

const withRepliesUsed = async (platform: Platform, used: number) => {
  const scene = await openShop(platform);
  const pushes = await scene.seller.registerPhone();
  const automation = await scene.shop.automate();
  await scene.shop.crowd(used);
  return {...scene, automation, pushes};
};

describe.each(PLATFORMS)('on %s', platform => {
  test('the 101st free reply is skipped, and after buying Pro the next is sent', async () => {
    const {seller, shop} = await withRepliesUsed(platform, 100);

    const skipped = await shop.comment();
    await seller.buy('pro');
    const next = await shop.comment();

    expect(await skipped.event()).toMatchObject(LIMIT_REACHED);
    expect([skipped.texts(), next.texts()]).toEqual([[], [MESSAGE]]);
    expect(await seller.me()).toMatchObject({tier: 'pro', repliesUsed: 101});
  });

  test('only a sent message counts, for the user and for the automation', async () => {
    const {meta, seller, shop} = await openShop(platform);
    await shop.automate({publicReply: true, publicReplyText: 'Sent!'});
    meta.script(shop.account, 'message', {error: ERRORS.blocked});

    await shop.comment();
    const {person: from} = await shop.comment();
    await shop.comment('price', {from});

    expect(await seller.me()).toMatchObject({
      repliesUsed: 1,
      repliesLimit: 100,
    });
    expect(await seller.automations()).toMatchObject([{repliesThisMonth: 1}]);
  });

  test.each([
    ['fails', {error: ERRORS.blocked}, {status: 'sent'}],
    ['succeeds', {}, LIMIT_REACHED],
  ])(
    'a comment waits for the last reply in flight, which %s',
    async (_, answer, outcome) => {
      const {rig, meta, seller, shop} = await withRepliesUsed(platform, 99);
      const gate = meta.hold(shop.account, 'message', answer);
      const [, waiting] = await shop.rush(2);
      await gate.reached();
      expect(await waiting.event()).toMatchObject({status: 'queued'});

      gate.release();
      await rig.clock.advance(SECOND);

      expect(await waiting.event()).toMatchObject(outcome);
      expect(await seller.me()).toMatchObject({repliesUsed: 100});
    },
  );
});

test('a burst on two accounts at once stops at exactly the limit', async () => {
  const {rig, meta, seller, shop} = await openShop('instagram', {
    quirks: {latencyMs: 5},
  });
  const shops = [shop, await seller.openShop('facebook')];
  await Promise.all(shops.map(each => each.automate()));

  await Promise.all(shops.map(each => each.rush(80)));
  await rig.clock.advance(SECOND);

  expect(shops.flatMap(each => meta.messages(each.account))).toHaveLength(100);
  expect(await seller.events({status: 'sent'})).toHaveLength(100);
  expect(await seller.events({status: 'skipped'})).toHaveLength(60);
  expect(await seller.me()).toMatchObject({repliesUsed: 100});
});

test('at the limit nobody is prompted and nothing is posted', async () => {
  const {seller, shop, automation} = await withRepliesUsed('instagram', 100);
  await seller.edit(automation, {
    ...GATED,
    publicReply: true,
    publicReplyText: 'Sent!',
  });

  const buyer = await shop.comment();

  expect(await buyer.event()).toMatchObject(LIMIT_REACHED);
  expect([buyer.texts(), buyer.publicReplies()]).toEqual([[], []]);
});

test('waiting for a follow reserves nothing', async () => {
  const {meta, shop} = await withRepliesUsed('instagram', 99);
  await shop.automate({...GATED, triggerWords: ['guide']});
  const waiting = await shop.comment('guide');

  const last = await shop.comment();
  meta.follow(waiting.person);
  await waiting.tap();

  expect(last.texts()).toEqual([MESSAGE]);
  expect(await waiting.event()).toMatchObject(LIMIT_REACHED);
});

test('the limit notice goes out once a period, by e-mail and push', async () => {
  const {clock, seller, shop, pushes} = await withRepliesUsed('instagram', 103);
  await clock.advance(SECOND);
  await shop.comment();
  expect(pushes()).toMatchObject([{target: {screen: 'plan'}}]);
  expect(seller.notices()).toHaveLength(1);

  await clock.jump(31 * DAY);
  expect(await seller.automations()).toMatchObject([{repliesThisMonth: 0}]);
  await shop.crowd(100);
  await shop.comment();

  expect(await seller.events({status: 'sent'})).toHaveLength(200);
  expect([pushes().length, seller.notices().length]).toEqual([2, 2]);
});

test('periods run from the sign-up day in UTC, through short months', async () => {
  const {clock, seller, shop} = await openShop('facebook', {
    startAt: '2027-01-31T18:30:00Z',
  });
  await shop.automate();

  for (const day of ['2027-02-28', '2027-03-31', '2027-04-30']) {
    const midnight = `${day}T00:00:00.000Z`;
    await clock.jump(Date.parse(midnight) - SECOND - clock.now());
    await shop.comment();
    expect(await seller.me()).toMatchObject({
      periodEnd: midnight,
      repliesUsed: 1,
    });

    await clock.advance(SECOND);
    expect(await seller.me()).toMatchObject({
      periodStart: midnight,
      repliesUsed: 0,
    });
  }
});
