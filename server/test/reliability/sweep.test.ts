import {type AutomationFields, PLATFORMS} from '@replywren/contract';
import {DAY, HOUR, MESSAGE, openShop, SECOND} from '../support';
import {REPLYING_PUBLICLY, SWEEP, UNANNOUNCED} from './mishaps';

describe.each(PLATFORMS)('on %s, the sweep', platform => {
  test('answers a comment that fired no webhook, once', async () => {
    const {meta, clock, seller, shop} = await openShop(platform);
    await shop.automate(REPLYING_PUBLICLY);
    await shop.comment();
    await shop.comment('lovely', UNANNOUNCED);
    const buyer = await shop.comment('price?', {webhook: 'hold'});

    await clock.advance(SWEEP);
    expect(buyer.texts()).toEqual([MESSAGE]);
    await meta.webhooks.release();
    await clock.advance(2 * SWEEP);

    expect(await seller.events()).toHaveLength(2);
    expect(meta.calls(shop.account, 'message')).toHaveLength(2);
  });

  test("answers at start-up what came during downtime, within Meta's 7 days", async () => {
    const {rig, clock, seller, shop} = await openShop(platform, {
      database: 'file',
    });
    await shop.automate();
    await rig.stopServer();
    await shop.comment();
    await clock.advance(2 * DAY);
    const buyer = await shop.comment();
    await clock.advance(6 * DAY);

    await rig.startServer();
    await rig.settle();

    expect(await seller.events()).toMatchObject([
      {commentId: buyer.comment.id, status: 'sent'},
    ]);
  });

  test('leaves alone a comment made before the automation, or during its pause', async () => {
    const {clock, seller, shop} = await openShop(platform);
    await shop.automate({triggerWords: ['link']});
    await shop.comment();
    await clock.advance(SECOND);
    const automation = await shop.automate();
    await clock.advance(SWEEP);

    await seller.edit(automation, {active: false});
    await shop.comment();
    await clock.advance(SECOND);
    await seller.edit(automation, {active: true});
    await clock.advance(SWEEP);

    expect(await seller.events()).toEqual([]);
  });

  test.each<[Partial<AutomationFields>, string[]]>([
    [{triggerWords: ['price', 'cost']}, []],
    [{excludedWords: ['scam']}, []],
    [{anyComment: true}, []],
    [{name: 'Mugs', message: 'Now $30.'}, ['Now $30.']],
  ])(
    'after the change %j, answers an earlier comment with %j',
    async (changes, texts) => {
      const {clock, seller, shop} = await openShop(platform);
      const automation = await shop.automate();
      const buyer = await shop.comment('price?', UNANNOUNCED);

      await clock.advance(SECOND);
      await seller.edit(automation, changes);
      await clock.advance(SWEEP);

      expect(buyer.texts()).toEqual(texts);
    },
  );

  test('answers only comments made since the account was reconnected', async () => {
    const {meta, clock, seller, shop} = await openShop(platform);
    await shop.automate();
    await meta.removeApp(shop.account);
    const before = await shop.comment();

    await clock.advance(SECOND);
    await seller.connect(shop.account);
    const after = await shop.comment('price?', UNANNOUNCED);
    await clock.advance(SWEEP);

    expect([before.texts(), after.texts()]).toEqual([[], [MESSAGE]]);
  });

  test('leaves alone what the seller answered by hand, but not a later question there', async () => {
    const {meta, clock, shop} = await openShop(platform);
    await shop.automate();
    const answered = await shop.comment('price?', UNANNOUNCED);
    await meta.replyByHand(answered.comment, 'The price is $24');

    await clock.advance(SECOND);
    const later = await shop.comment('price of two?', {
      ...UNANNOUNCED,
      parent: answered.comment,
    });
    await clock.advance(SWEEP);

    expect([answered.texts(), later.texts()]).toEqual([[], [MESSAGE]]);
  });

  test("does not take the app's public reply for an answer by hand", async () => {
    const {clock, shop} = await openShop(platform);
    await shop.automate(REPLYING_PUBLICLY);
    const {comment: parent} = await shop.comment('lovely');
    const buyer = await shop.comment('price?', {...UNANNOUNCED, parent});

    await shop.comment('price?', {parent});
    await clock.advance(SWEEP);

    expect(buyer.texts()).toEqual([MESSAGE]);
  });

  test('finds "my next post" when none of its comments fired a webhook', async () => {
    const {clock, shop} = await openShop(platform);
    await shop.automate({scope: 'next'});
    await clock.advance(HOUR);

    const buyer = await shop.comment('price?', {
      ...UNANNOUNCED,
      on: shop.publish(),
    });
    await clock.advance(SWEEP);

    expect(buyer.texts()).toEqual([MESSAGE]);
  });

  test('does not pass an early comment to a later automation by way of "my next post"', async () => {
    const {clock, shop} = await openShop(platform);
    await shop.automate({scope: 'next'});
    const early = await shop.comment('price?', UNANNOUNCED);

    await clock.advance(SECOND);
    await shop.automate();
    await clock.advance(SWEEP);

    expect(early.texts()).toEqual([]);
  });
});

test('the sweep reads an ad copy that a webhook has revealed', async () => {
  const {meta, clock, shop} = await openShop('instagram');
  await shop.automate({scope: 'selected', postIds: [shop.post.id]});
  const on = meta.addAdCopy(shop.post);
  await shop.comment('lovely', {on});

  const buyer = await shop.comment('price?', {...UNANNOUNCED, on});
  await clock.advance(SWEEP);

  expect(await buyer.event()).toMatchObject({
    status: 'sent',
    postId: shop.post.id,
  });
});
