import {GATED, openGatedShop, PROMPT} from '../rules/followGate';
import {
  DAY,
  ERRORS,
  HOUR,
  MESSAGE,
  MINUTE,
  ok,
  openShop,
  SECOND,
} from '../support';
import {REPLYING_PUBLICLY, WENT_NOWHERE, WENT_OUT} from './mishaps';

describe('with messages in flight', () => {
  const catchInFlight = async () => {
    const scene = await openShop('instagram');
    await scene.shop.automate(REPLYING_PUBLICLY);
    const gate = scene.meta.hold(scene.shop.account, 'message', {
      delivered: true,
    });
    await scene.shop.rush(10);
    await gate.reached(8);
    const land = async () => {
      gate.release();
      await scene.clock.advance(2 * MINUTE);
    };
    return {...scene, land};
  };

  test('disconnecting logs and counts those, and skips the rest', async () => {
    const {meta, seller, shop, land} = await catchInFlight();

    await ok(seller.delete(`/accounts/${shop.id}`));
    await land();

    expect(await seller.events({status: 'sent'})).toHaveLength(8);
    expect(await seller.events({status: 'skipped'})).toHaveLength(2);
    expect(await seller.me()).toMatchObject({repliesUsed: 8});
    expect(meta.publicReplies(shop.account)).toEqual([]);
  });

  test('deleting the user sends no more, and leaves the server well', async () => {
    const {rig, meta, seller, shop, land} = await catchInFlight();

    await ok(seller.delete('/me'));
    await land();

    expect(meta.messages(shop.account)).toHaveLength(8);
    expect(await rig.api.get('/health')).toMatchObject({status: 200});
  });

  test("Meta's deletion request does not wedge the account's queue", async () => {
    const {meta, seller, shop, land} = await catchInFlight();

    await meta.requestDeletion(shop.account);
    await land();
    await seller.connect(shop.account);
    await ok(seller.post(`/accounts/${shop.id}/resume`));
    await shop.comment();

    expect(await seller.events()).toMatchObject([{status: 'sent'}]);
  });
});

test.each([
  ['went out is still logged as sent', WENT_OUT, {status: 'sent'}],
  ['went nowhere is not tried again', WENT_NOWHERE, {failureCode: 'stopped'}],
])(
  'when its automation is deleted, an unclear message that %s',
  async (_, answer, outcome) => {
    const {meta, clock, seller, shop} = await openShop('facebook');
    const {id} = await shop.automate();
    meta.script(shop.account, 'message', answer);
    const buyer = await shop.comment();

    await ok(seller.delete(`/automations/${id}`));
    await clock.advance(MINUTE);

    expect(await buyer.event()).toMatchObject(outcome);
    expect(meta.calls(shop.account, 'message')).toHaveLength(1);
  },
);

describe('behind a follow requirement', () => {
  test("a tap that overtakes the prompt's own answer is not lost", async () => {
    const {rig, meta, shop} = await openGatedShop();
    const gate = meta.hold(shop.account, 'message', {delivered: true});
    const [buyer] = await shop.rush(1);
    await gate.reached();

    meta.follow(buyer!.person);
    await meta.tap(buyer!.person);
    gate.release();
    await rig.settle();

    expect(buyer!.texts()).toEqual([PROMPT, MESSAGE]);
  });

  test('a tap and a second comment at the same moment bring one message', async () => {
    const {meta, clock, shop} = await openGatedShop();
    const buyer = await shop.comment();
    meta.follow(buyer.person);
    const gate = meta.hold(shop.account, 'followCheck');

    await meta.tap(buyer.person);
    await meta.comment(shop.post, 'price!', {from: buyer.person});
    await gate.reached(2);
    gate.release();
    await clock.advance(HOUR);

    expect(buyer.texts()).toEqual([PROMPT, MESSAGE]);
  });

  test('disconnecting ends a wait at once, and reconnecting does not revive it', async () => {
    const {meta, seller, shop} = await openGatedShop();
    const buyer = await shop.comment();

    await ok(seller.delete(`/accounts/${shop.id}`));
    await seller.connect(shop.account);
    await ok(seller.post(`/accounts/${shop.id}/resume`));
    meta.follow(buyer.person);
    await buyer.tap();

    expect(await buyer.event()).toMatchObject({failureCode: 'stopped'});
  });

  test("a message typed before the prompt has gone does not shorten the comment's 7 days", async () => {
    const {rig, meta, clock, seller, shop} = await openShop('instagram');
    const automation = await shop.automate(GATED);
    meta.script(shop.account, 'message', WENT_NOWHERE);
    const buyer = await shop.comment();

    await buyer.type('hello?');
    await seller.edit(automation, {active: false});
    await clock.jump(2 * DAY);
    await seller.edit(automation, {active: true});
    await rig.settle();

    expect(await buyer.event()).toMatchObject({status: 'waiting_follow'});
  });
});

describe('a comment that waits to learn whether its post is "my next post"', () => {
  const holdComment = async () => {
    const scene = await openShop('instagram');
    const {meta, clock, shop} = scene;
    const automation = await shop.automate({scope: 'next'});
    await clock.advance(SECOND);
    const recover = meta.always(shop.account, 'posts', {error: ERRORS.unknown});
    const buyer = await shop.comment('price?', {on: shop.publish()});
    return {...scene, automation, buyer, recover};
  };

  test('is logged as too old if Meta never says', async () => {
    const {clock, buyer} = await holdComment();

    await clock.jump(7 * DAY);

    expect(await buyer.event()).toMatchObject({failureCode: 'too_old'});
  });

  test('is held through a pause', async () => {
    const {clock, seller, automation, buyer, recover} = await holdComment();

    await seller.edit(automation, {active: false});
    recover();
    await clock.advance(HOUR);
    expect(buyer.texts()).toEqual([]);
    await seller.edit(automation, {active: true});
    await clock.advance(0);

    expect(buyer.texts()).toEqual([MESSAGE]);
  });
});

test('a ticked comment is answered though a deleted automation once skipped it', async () => {
  const {meta, clock, seller, shop} = await openShop('instagram');
  const deleted = await shop.automate({message: 'A typo'});
  meta.throttle(shop.account, SECOND);
  const buyer = await shop.comment();
  await ok(seller.delete(`/automations/${deleted.id}`));
  await clock.advance(MINUTE);

  const {id} = await shop.automate();
  await ok(
    seller.post(`/automations/${id}/answer`, {commentIds: [buyer.comment.id]}),
  );
  await clock.advance(0);

  expect(buyer.texts()).toEqual([MESSAGE]);
  expect(await seller.events()).toMatchObject([
    {automationId: id, status: 'sent'},
  ]);
});
