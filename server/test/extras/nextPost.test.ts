import {PLATFORMS} from '@replywren/contract';
import {ERRORS, MESSAGE, MINUTE, openShop, SECOND} from '../support';

const LAUNCH = 'The launch price is $19.';

describe.each(PLATFORMS)('"my next post" on %s', platform => {
  const beforeLaunch = async () => {
    const scene = await openShop(platform);
    const {clock, shop} = scene;
    await shop.automate({scope: 'next', message: LAUNCH});
    const publishLater = async () => {
      await clock.advance(2 * SECOND);
      return shop.publish();
    };
    return {...scene, publishLater};
  };

  test("is live from that post's first comment, and stays with that post", async () => {
    const {seller, shop, publishLater} = await beforeLaunch();
    const launch = await publishLater();

    const first = await shop.comment('price', {on: launch});
    const later = await shop.comment('price', {on: await publishLater()});

    expect([first.texts(), later.texts()]).toEqual([[LAUNCH], []]);
    expect(await seller.automations()).toMatchObject([
      {scope: 'selected', postIds: [launch.id]},
    ]);
  });

  test('leaves an older post alone', async () => {
    const {seller, shop} = await beforeLaunch();

    await shop.comment();

    expect(await seller.events()).toEqual([]);
    expect(await seller.automations()).toMatchObject([{scope: 'next'}]);
  });

  test('takes the earliest new post, even if a later one is commented on first', async () => {
    const {shop, publishLater} = await beforeLaunch();
    const [launch, followUp] = [await publishLater(), await publishLater()];

    expect((await shop.comment('price', {on: followUp})).texts()).toEqual([]);
    expect((await shop.comment('price', {on: launch})).texts()).toEqual([
      LAUNCH,
    ]);
  });

  test('wins over "all posts" on its post, and costs it no comment elsewhere', async () => {
    const {shop, publishLater} = await beforeLaunch();
    await shop.automate();

    const onOld = await shop.comment();
    const onNew = await shop.comment('price', {on: await publishLater()});

    expect([onOld.texts(), onNew.texts()]).toEqual([[MESSAGE], [LAUNCH]]);
  });

  test('keeps a comment until the posts can be read, and answers it once', async () => {
    const {meta, clock, shop, publishLater} = await beforeLaunch();
    const launch = await publishLater();
    const recover = meta.always(shop.account, 'posts', {error: ERRORS.unknown});

    const buyer = await shop.comment('price', {
      on: launch,
      webhook: 'duplicate',
    });
    expect(buyer.texts()).toEqual([]);
    recover();
    await clock.advance(2 * MINUTE);

    expect(buyer.texts()).toEqual([LAUNCH]);
  });

  test('hides no failure: with a dead connection, a comment that "all posts" answers is logged', async () => {
    const {meta, shop} = await beforeLaunch();
    await shop.automate();
    meta.revokeToken(shop.account);

    const buyer = await shop.comment();

    expect(await buyer.event()).toMatchObject({failureCode: 'reconnect'});
  });

  test('puts a comment that met a dead connection on the waiting list', async () => {
    const {meta, clock, seller, shop, publishLater} = await beforeLaunch();
    const launch = await publishLater();
    meta.revokeToken(shop.account);
    const buyer = await shop.comment('price', {on: launch});

    await clock.advance(MINUTE);
    await seller.connect(shop.account);
    await clock.advance(10 * MINUTE);

    expect(buyer.texts()).toEqual([]);
    expect(await seller.list('/waiting-list')).toMatchObject([
      {commentId: buyer.comment.id, failureCode: 'reconnect'},
    ]);
  });
});
