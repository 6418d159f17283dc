import {PLATFORMS} from '@replywren/contract';
import {DAY, ERRORS, MESSAGE, MINUTE, openShop, SECOND} from '../support';

const ALREADY_REPLIED = {
  status: 'skipped',
  failureCode: 'already_replied',
  failureText: 'Already replied',
};

describe.each(PLATFORMS)('on %s', platform => {
  test('a person gets one message in 24 hours, and another after them', async () => {
    const {clock, shop} = await openShop(platform);
    await shop.automate();
    const {person: from, texts} = await shop.comment();

    await clock.jump(DAY - SECOND);
    const early = await shop.comment('price!', {from});
    expect(await early.event()).toMatchObject(ALREADY_REPLIED);
    expect(texts()).toEqual([MESSAGE]);

    await clock.advance(2 * SECOND);
    await shop.comment('price!!', {from});
    expect(texts()).toEqual([MESSAGE, MESSAGE]);
  });

  test('another post or another automation answers the same person', async () => {
    const {shop} = await openShop(platform);
    await shop.automate();
    await shop.automate({triggerWords: ['size'], message: '350 ml'});
    const {person: from, texts} = await shop.comment();

    await shop.comment('price', {from, on: shop.publish()});
    await shop.comment('size', {from});

    expect(texts()).toEqual([MESSAGE, MESSAGE, '350 ml']);
  });

  test('comments that arrive together get one message', async () => {
    const {rig, meta, seller, shop} = await openShop(platform);
    await shop.automate();
    const from = shop.visitor();

    await Promise.all(
      ['price', 'price?', 'price!'].map(text =>
        meta.comment(shop.post, text, {from}),
      ),
    );
    await rig.settle();

    expect(meta.messagesTo(from)).toHaveLength(1);
    expect(await seller.events({status: 'skipped'})).toHaveLength(2);
  });

  test('a queued reply of any age counts', async () => {
    const {meta, clock, seller, shop} = await openShop(platform);
    const automation = await shop.automate();
    const stopThrottling = meta.always(shop.account, 'message', {
      error: ERRORS.rateLimited,
    });
    const first = await shop.comment();
    await seller.edit(automation, {active: false});
    await clock.jump(2 * DAY);
    await seller.edit(automation, {active: true});

    const second = await shop.comment('price', {from: first.person});
    expect(await second.event()).toMatchObject(ALREADY_REPLIED);

    stopThrottling();
    await clock.advance(10 * MINUTE);
    expect(first.messages()).toMatchObject([{commentId: first.comment.id}]);
  });

  test('a failed reply blocks nobody', async () => {
    const {meta, shop} = await openShop(platform);
    await shop.automate();
    meta.script(shop.account, 'message', {error: ERRORS.blocked});
    const first = await shop.comment();

    const second = await shop.comment('price', {from: first.person});

    expect(await first.event()).toMatchObject({status: 'failed'});
    expect(await second.event()).toMatchObject({status: 'sent'});
  });

  test('commenters with no id are never taken for one person', async () => {
    const {seller, shop} = await openShop(platform);
    await shop.automate();

    await shop.comment('price', {anonymous: true});
    await shop.comment('price', {anonymous: true});

    const answered = {status: 'sent', commenterHandle: ''};
    expect(await seller.events()).toMatchObject([answered, answered]);
  });
});
