import {PLATFORMS, type WaitingList} from '@replywren/contract';
import {
  DAY,
  ERRORS,
  HOUR,
  MESSAGE,
  MINUTE,
  ok,
  openShop,
  SECOND,
  toIso,
} from '../support';

const withWaitingList = async (...args: Parameters<typeof openShop>) => {
  const scene = await openShop(...args);
  const {rig, meta, seller, shop} = scene;
  return {
    ...scene,
    automation: await shop.automate(),
    waitingList: () => ok(seller.get<WaitingList>('/waiting-list')),
    release: async () => {
      const {released} = await ok(seller.post('/waiting-list/release'));
      await rig.settle();
      return released;
    },
    /** A comment that fails for a reason which the seller can fix. */
    miss: (options?: Parameters<typeof shop.comment>[1]) => {
      meta.script(shop.account, 'message', {error: ERRORS.messagesOff});
      return shop.comment('price', options);
    },
  };
};

describe.each(PLATFORMS)('on %s', platform => {
  test('people over the limit are answered after an upgrade, and only when asked', async () => {
    const {clock, seller, shop, waitingList, release} =
      await withWaitingList(platform);
    await shop.crowd(100);
    const buyer = await shop.comment();
    const {id} = (await buyer.event())!;
    expect(await waitingList()).toMatchObject({
      items: [{id, reachableUntil: toIso(buyer.comment.createdAt + 7 * DAY)}],
      total: 1,
      releasable: 0,
    });
    expect(await release()).toBe(0);

    await seller.buy('pro');
    await clock.advance(HOUR);
    expect(await waitingList()).toMatchObject({releasable: 1});
    expect(buyer.texts()).toEqual([]);

    expect(await release()).toBe(1);
    expect(buyer.texts()).toEqual([MESSAGE]);
    expect(await buyer.event()).toMatchObject({
      id,
      status: 'sent',
      failureCode: null,
    });
    expect(await waitingList()).toMatchObject({items: [], total: 0});
  });

  test('people missed by a dead connection can be answered once it is back', async () => {
    const {meta, seller, shop, release} = await withWaitingList(platform);
    meta.revokeToken(shop.account);
    await shop.crowd(3);
    expect(await release()).toBe(0);

    await seller.connect(shop.account);

    expect(await release()).toBe(3);
    expect(meta.messages(shop.account)).toHaveLength(3);
  });

  test('people who asked for a missing price can be answered once it is set', async () => {
    const {seller, shop, automation, waitingList, release} =
      await withWaitingList(platform);
    await seller.edit(automation, {message: 'It is {price}'});
    const buyer = await shop.comment();
    await shop.comment('price', {on: shop.publish()});

    await seller.edit(automation, shop.pricedAt('$24'));

    expect(await waitingList()).toMatchObject({total: 2, releasable: 1});
    expect(await release()).toBe(1);
    expect(buyer.texts()).toEqual(['It is $24']);
  });

  test('a busy platform puts a person on the list, and their own block does not', async () => {
    const {meta, clock, shop, waitingList, release} =
      await withWaitingList(platform);
    meta.script(shop.account, 'message', {error: ERRORS.blocked});
    await shop.comment();
    meta.throttle(shop.account, 10 * MINUTE);
    const buyer = await shop.comment();
    await clock.advance(HOUR);

    expect((await waitingList()).items).toMatchObject([{failureCode: 'busy'}]);
    await release();
    expect(buyer.texts()).toEqual([MESSAGE]);
  });

  test('a person is answered once per post, however often they asked or it is released', async () => {
    const {shop, miss, waitingList, release} = await withWaitingList(platform);
    const {person: from, texts} = await miss();
    await miss({from});
    await miss({from, on: shop.publish()});
    expect(await waitingList()).toMatchObject({total: 2});

    const [one, other] = await Promise.all([release(), release()]);

    expect(one + other + (await release())).toBe(2);
    expect(texts()).toEqual([MESSAGE, MESSAGE]);
  });
});

test('a release takes the oldest first, as far as the quota allows', async () => {
  const {clock, shop, miss, waitingList, release} =
    await withWaitingList('instagram');
  const missed = [];
  while (missed.length < 4) {
    missed.push(await miss());
    await clock.advance(SECOND);
  }
  await shop.crowd(98);

  expect(await release()).toBe(2);

  expect(missed.map(buyer => buyer.texts().length)).toEqual([1, 1, 0, 0]);
  expect(await waitingList()).toMatchObject({total: 2, releasable: 0});
});

test('a person who was answered since is off the list for good', async () => {
  const {clock, shop, miss, waitingList} = await withWaitingList('instagram');
  const {person: from} = await miss();

  await shop.comment('price', {from});
  await clock.jump(2 * DAY);

  expect(await waitingList()).toMatchObject({total: 0});
});

test('a person leaves the list when their 7 days end', async () => {
  const {clock, miss, waitingList, release} =
    await withWaitingList('instagram');
  await miss();

  await clock.jump(7 * DAY - HOUR);
  expect(await waitingList()).toMatchObject({total: 1});
  await clock.jump(HOUR + SECOND);

  expect(await waitingList()).toMatchObject({total: 0});
  expect(await release()).toBe(0);
});

test('nobody is released for a deleted automation', async () => {
  const {seller, automation, miss, release} =
    await withWaitingList('instagram');
  await miss();

  await ok(seller.delete(`/automations/${automation.id}`));

  expect(await release()).toBe(0);
});

test('a person who tapped can be reached for 24 hours from the tap', async () => {
  const {meta, clock, seller, shop, automation, waitingList, release} =
    await withWaitingList('instagram');
  await seller.edit(automation, {
    requireFollow: true,
    followPrompt: 'Follow us',
  });
  const buyer = await shop.comment();
  await clock.advance(HOUR);
  meta.follow(buyer.person);
  meta.script(shop.account, 'message', {error: ERRORS.otherApp});
  await buyer.tap();

  expect((await waitingList()).items).toMatchObject([
    {reachableUntil: toIso(clock.now() + DAY)},
  ]);
  await clock.jump(23 * HOUR);
  await release();

  expect(buyer.texts()).toEqual(['Follow us', MESSAGE]);
});

test('a released person is still asked to follow first', async () => {
  const {seller, automation, miss, release} =
    await withWaitingList('instagram');
  await seller.edit(automation, {
    requireFollow: true,
    followPrompt: 'Follow us',
  });
  const buyer = await miss();

  await release();

  expect(buyer.texts()).toEqual(['Follow us']);
  expect(await buyer.event()).toMatchObject({status: 'waiting_follow'});
});
