import {type Platform, PLATFORMS} from '@replywren/contract';
import {DAY, ERRORS, HOUR, MESSAGE, openShop} from '../support';

/** Sweeps are rare here, so that the checks alone must do the work. */
const openQuietShop = async (platform: Platform) => {
  const scene = await openShop(platform, {
    database: 'file',
    settings: {SWEEP_SECONDS: '604800'},
  });
  await scene.shop.automate();
  const pushes = await scene.seller.registerPhone();
  const standing = async () => ({
    status: (await scene.shop.connection())?.status,
    mails: scene.seller.notices().length,
    pushes: pushes().length,
  });
  await scene.clock.advance(HOUR);
  return {...scene, standing};
};

const WELL = {status: 'connected', mails: 0, pushes: 0};
const TOLD_ONCE = {status: 'needs_reconnect', mails: 1, pushes: 1};

describe.each(PLATFORMS)('on %s', platform => {
  test('after 61 days with no activity, the account still replies', async () => {
    const {clock, shop, standing} = await openQuietShop(platform);

    await clock.advance(61 * DAY);

    expect((await shop.comment()).texts()).toEqual([MESSAGE]);
    expect(await standing()).toEqual(WELL);
  });

  test('the daily check finds a dead token, and the seller is told once', async () => {
    const {rig, meta, clock, shop, standing} = await openQuietShop(platform);
    meta.revokeToken(shop.account);

    await clock.advance(DAY);
    expect(await standing()).toEqual(TOLD_ONCE);
    await shop.crowd(3);
    await meta.removeApp(shop.account);
    await rig.restart();
    await clock.advance(2 * DAY);

    expect(await standing()).toEqual(TOLD_ONCE);
  });

  test('start-up finds a token that died while the server was down', async () => {
    const {rig, meta, shop, standing} = await openQuietShop(platform);
    await rig.stopServer();
    await meta.removeApp(shop.account);

    await rig.startServer();
    await rig.settle();

    expect(await standing()).toEqual(TOLD_ONCE);
  });

  test('a dropped subscription is restored at start-up, and daily', async () => {
    const {rig, meta, clock, shop, standing} = await openQuietShop(platform);

    meta.dropSubscription(shop.account);
    await rig.restart();
    await rig.settle();
    expect((await shop.comment()).texts()).toEqual([MESSAGE]);
    meta.dropSubscription(shop.account);
    await clock.advance(DAY);

    expect((await shop.comment()).texts()).toEqual([MESSAGE]);
    expect(await standing()).toEqual(WELL);
  });

  test('a check that Meta fumbles alarms nobody, and is repeated within the hour', async () => {
    const {meta, clock, shop, standing} = await openQuietShop(platform);
    meta.dropSubscription(shop.account);
    meta.script(shop.account, 'subscribe', {error: ERRORS.unknown});

    await clock.advance(DAY + HOUR);

    expect((await shop.comment()).texts()).toEqual([MESSAGE]);
    expect(await standing()).toEqual(WELL);
  });

  test('the seller is told when a withdrawn permission bars the subscription', async () => {
    const {meta, clock, shop, standing} = await openQuietShop(platform);
    meta.world.owners.get(shop.account.ownerId).grantedScopes = [];
    meta.dropSubscription(shop.account);

    await clock.advance(2 * DAY);

    expect(await standing()).toEqual(TOLD_ONCE);
  });

  test('removing the app is told at once, and again if it happens after a reconnect', async () => {
    const {rig, meta, seller, shop, standing} = await openQuietShop(platform);

    expect(await meta.removeApp(shop.account)).toMatchObject({status: 200});
    await shop.comment();
    expect(await standing()).toEqual(TOLD_ONCE);
    expect(await seller.events()).toEqual([]);
    await seller.connect(shop.account);
    expect((await shop.comment()).texts()).toEqual([MESSAGE]);
    await meta.removeApp(shop.account);
    await rig.settle();

    expect(await standing()).toMatchObject({mails: 2, pushes: 2});
  });

  test("an old token's refusal after a reconnect costs neither the account nor the buyer", async () => {
    const {rig, meta, seller, shop, standing} = await openQuietShop(platform);
    const gate = meta.hold(shop.account, 'message');
    const [buyer] = await shop.rush(1);
    await gate.reached();

    meta.revokeToken(shop.account);
    await seller.connect(shop.account);
    gate.release();
    await rig.settle();

    expect(buyer!.texts()).toEqual([MESSAGE]);
    expect(await standing()).toEqual(WELL);
  });
});

test('an Instagram token outlives weeks of failed renewals', async () => {
  const {meta, clock, shop} = await openQuietShop('instagram');
  const recover = meta.always(null, 'refreshToken', {error: ERRORS.unknown});
  for (let week = 0; week < 7; week++) {
    await clock.jump(7 * DAY);
  }

  recover();
  await clock.advance(HOUR);
  await clock.jump(30 * DAY);

  expect((await shop.comment()).texts()).toEqual([MESSAGE]);
});
