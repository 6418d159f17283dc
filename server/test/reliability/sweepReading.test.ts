import {PLATFORMS} from '@replywren/contract';
import {ERRORS, HOUR, MESSAGE, MINUTE, openShop, type Shop} from '../support';
import {SWEEP, UNANNOUNCED} from './mishaps';

/** More than one page of Meta's lists holds. */
const MANY = 120;

const publishMany = (shop: Shop) =>
  Array.from({length: MANY}, () => shop.publish());

describe.each(PLATFORMS)('on %s, the sweep', platform => {
  test('makes no call for an account with nothing switched on', async () => {
    const {meta, clock, shop} = await openShop(platform);
    await shop.automate({active: false});

    await clock.advance(2 * SWEEP);

    expect(meta.calls(shop.account, 'posts')).toEqual([]);
  });

  test('reads comments only on a watched post whose count has changed', async () => {
    const {meta, clock, shop} = await openShop(platform);
    await shop.automate({scope: 'selected', postIds: [shop.post.id]});

    await shop.comment('price?', {on: shop.publish()});
    await clock.advance(SWEEP);
    expect(meta.calls(shop.account, 'comments')).toEqual([]);
    await shop.comment();
    await clock.advance(3 * SWEEP);

    expect(meta.calls(shop.account, 'comments')).toHaveLength(1);
  });

  test('reads every page of new comments, past an empty one', async () => {
    const {clock, shop} = await openShop(platform, {
      quirks: {emptyFirstPage: true},
    });
    await shop.automate();
    const buyer = await shop.comment('price?', UNANNOUNCED);

    await shop.crowd(MANY, 'lovely');
    await clock.advance(SWEEP);

    expect(buyer.texts()).toEqual([MESSAGE]);
  });

  test('reads old pages again only to find a reply that hides there', async () => {
    const {meta, clock, shop} = await openShop(platform);
    await shop.automate();
    const [oldest] = await shop.crowd(MANY, 'lovely');
    await clock.advance(HOUR);
    await shop.comment('lovely');
    await clock.advance(HOUR);
    const earlierReads = meta.calls(shop.account, 'comments').length;

    await shop.comment('lovely');
    await clock.advance(SWEEP);
    expect(meta.calls(shop.account, 'comments')).toHaveLength(earlierReads + 1);
    const buyer = await shop.comment('price?', {
      ...UNANNOUNCED,
      parent: oldest!.comment,
    });
    await clock.advance(SWEEP);

    expect(buyer.texts()).toEqual([MESSAGE]);
  });

  test('takes older chosen posts in turn', async () => {
    const {clock, shop} = await openShop(platform);
    const chosen = publishMany(shop).slice(0, 30);
    await shop.automate({scope: 'selected', postIds: chosen.map(({id}) => id)});

    const buyer = await shop.comment('price?', {
      ...UNANNOUNCED,
      on: chosen.at(-1),
    });
    await clock.advance(2 * SWEEP);

    expect(buyer.texts()).toEqual([MESSAGE]);
  });

  test('gets past an older post that can never be read', async () => {
    const {meta, clock, shop} = await openShop(platform);
    const [on] = publishMany(shop);
    await shop.automate({scope: 'selected', postIds: [shop.post.id, on!.id]});
    meta.always(shop.account, 'post', ({path}) =>
      path.includes(shop.post.id) ? {error: {code: 10}} : {},
    );

    const buyer = await shop.comment('price?', {...UNANNOUNCED, on});
    await clock.advance(SWEEP);

    expect(buyer.texts()).toEqual([MESSAGE]);
  });

  test('answers the pages that it has read when a later one fails, and the rest next time', async () => {
    const {meta, clock, shop} = await openShop(platform);
    await shop.automate();
    const oldest = await shop.comment('price?', UNANNOUNCED);
    await shop.crowd(MANY, 'lovely');
    const newest = await shop.comment('price?', UNANNOUNCED);
    meta.script(shop.account, 'comments', {}, {error: ERRORS.unknown});

    await clock.advance(SWEEP);
    expect([oldest.texts(), newest.texts()]).toEqual([[], [MESSAGE]]);
    await clock.advance(SWEEP);

    expect([oldest.texts(), newest.texts()]).toEqual([[MESSAGE], [MESSAGE]]);
  });

  test("rests while Meta's usage headers run high, and replies go on", async () => {
    const {meta, clock, shop} = await openShop(platform);
    await shop.automate();
    const missed = await shop.comment('price?', UNANNOUNCED);
    meta.setUsage(shop.account, 95);

    await clock.advance(3 * SWEEP);
    expect(meta.calls(shop.account, 'posts')).toHaveLength(1);
    expect(meta.calls(shop.account, 'comments')).toEqual([]);
    expect((await shop.comment()).texts()).toEqual([MESSAGE]);
    meta.setUsage(shop.account, 10);
    await clock.advance(SWEEP);

    expect(missed.texts()).toEqual([MESSAGE]);
  });

  test('stays away for as long as a throttle says', async () => {
    const {meta, clock, shop} = await openShop(platform);
    await shop.automate();
    const missed = await shop.comment('price?', UNANNOUNCED);
    meta.throttle(shop.account, 30 * MINUTE);

    await clock.advance(30 * MINUTE);

    expect(meta.calls(shop.account, 'posts')).toHaveLength(2);
    expect(missed.texts()).toEqual([MESSAGE]);
  });
});
