import {PLATFORMS} from '@replywren/contract';
import {ERRORS, MESSAGE, openShop, SECOND} from '../support';
import {openGatedShop, PROMPT} from './followGate';

describe.each(PLATFORMS)('on %s', platform => {
  const onDisk = async () => {
    const scene = await openShop(platform, {database: 'file'});
    await scene.shop.automate();
    return scene;
  };

  test('a restart keeps the session, the records and who was answered', async () => {
    const {rig, seller, shop} = await onDisk();
    const buyer = await shop.comment();
    const everything = () =>
      Promise.all([
        seller.me(),
        seller.accounts(),
        seller.automations(),
        seller.events(),
      ]);
    const before = await everything();

    await rig.restart();

    expect(await everything()).toEqual(before);
    await shop.comment('price', {from: buyer.person});
    expect(buyer.texts()).toEqual([MESSAGE]);
    expect((await shop.comment()).texts()).toEqual([MESSAGE]);
  });

  test('a retry keeps its time across a restart', async () => {
    const {rig, meta, clock, shop} = await onDisk();
    meta.script(shop.account, 'message', {error: ERRORS.rateLimited});
    const buyer = await shop.comment();

    await rig.restart();
    await clock.advance(20 * SECOND);

    expect(buyer.messages()).toMatchObject([
      {createdAt: buyer.comment.createdAt + 10 * SECOND},
    ]);
  });

  test('a comment made while the server was down is answered once', async () => {
    const {rig, meta, shop} = await onDisk();
    await rig.stopServer();
    const buyer = await shop.comment();

    await rig.startServer();
    await meta.webhooks.redeliver();
    await rig.settle();

    expect(buyer.texts()).toEqual([MESSAGE]);
    expect(meta.calls(shop.account, 'message')).toHaveLength(1);
  });
});

test('a follow button still works after a restart', async () => {
  const {rig, meta, shop} = await openGatedShop({}, {database: 'file'});
  const buyer = await shop.comment();
  meta.follow(buyer.person);

  await rig.restart();
  await buyer.tap();

  expect(buyer.texts()).toEqual([PROMPT, MESSAGE]);
});
