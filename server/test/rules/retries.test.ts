import {PLATFORMS} from '@replywren/contract';
import {
  ERRORS,
  freePort,
  HOUR,
  MESSAGE,
  MINUTE,
  openShop,
  SECOND,
} from '../support';

describe.each(PLATFORMS)('on %s', platform => {
  test('a throttled send is tried after 10 s, 60 s and 5 min, and then fails', async () => {
    const {meta, clock, shop} = await openShop(platform);
    await shop.automate();
    meta.always(shop.account, 'message', {error: ERRORS.rateLimited});

    const buyer = await shop.comment();
    await clock.advance(369 * SECOND);
    expect(await buyer.event()).toMatchObject({status: 'queued'});
    await clock.advance(HOUR);

    const secondsAfterComment = meta
      .calls(shop.account, 'message')
      .map(call => (call.receivedAt - buyer.comment.createdAt) / SECOND);
    expect(secondsAfterComment).toEqual([0, 10, 70, 370]);
    expect(await buyer.event()).toMatchObject({
      status: 'failed',
      failureCode: 'busy',
      failureText: 'The platform is busy, not sent',
    });
  });

  test("a throttled account's other sends hold, while another account's go", async () => {
    const {meta, clock, seller, shop} = await openShop(platform);
    const other = await seller.openShop(platform);
    await Promise.all([shop.automate(), other.automate()]);
    meta.throttle(shop.account, 5 * SECOND);

    const buyers = [await shop.comment(), await shop.comment()];
    expect((await other.comment()).texts()).toEqual([MESSAGE]);
    expect(meta.calls(shop.account, 'message')).toHaveLength(1);

    await clock.advance(10 * SECOND);
    expect(buyers.map(buyer => buyer.texts())).toEqual([[MESSAGE], [MESSAGE]]);
  });

  test('a send is tried again when Meta could not be reached', async () => {
    const {rig, clock, shop} = await openShop(platform, {database: 'file'});
    await shop.automate();
    const nowhere = `http://127.0.0.1:${await freePort()}`;
    await rig.stopServer();
    await rig.startServer({
      INSTAGRAM_GRAPH_URL: nowhere,
      FACEBOOK_GRAPH_URL: nowhere,
    });

    const buyer = await shop.comment();
    await clock.advance(10 * SECOND);
    expect(await buyer.event()).toMatchObject({status: 'queued'});
    await rig.restart();
    await clock.advance(MINUTE);

    expect(buyer.texts()).toEqual([MESSAGE]);
  });
});

test.each([4, 17, 32, 341, 613, 80001, 80002, 80006])(
  'code %i means throttled',
  async code => {
    const {meta, clock, shop} = await openShop('facebook');
    await shop.automate();
    meta.script(shop.account, 'message', {error: {code}});

    const buyer = await shop.comment();
    await clock.advance(10 * SECOND);

    expect(buyer.texts()).toEqual([MESSAGE]);
    expect(meta.calls(shop.account, 'conversations')).toEqual([]);
  },
);
