import {PLATFORMS} from '@replywren/contract';
import {ERRORS, MESSAGE, ok, openShop} from '../support';

describe.each(PLATFORMS)('on %s', platform => {
  test('a dead token fails each reply, and the seller is told once', async () => {
    const {meta, seller, shop} = await openShop(platform);
    const pushes = await seller.registerPhone();
    await shop.automate();
    meta.revokeToken(shop.account);

    await shop.comment();
    await shop.comment();

    const failed = {status: 'failed', failureText: 'Reconnect your account'};
    expect(await seller.events()).toMatchObject([failed, failed]);
    expect(await shop.connection()).toMatchObject({status: 'needs_reconnect'});
    expect(meta.calls(shop.account, 'message')).toHaveLength(1);
    expect(pushes()).toMatchObject([{target: {screen: 'accounts'}}]);
    expect(seller.notices()).toHaveLength(1);
  });

  test('reconnecting after a dead token brings the replies back', async () => {
    const {meta, seller, shop} = await openShop(platform);
    await shop.automate();
    meta.revokeToken(shop.account);
    const missed = await shop.comment();

    await seller.connect(shop.account);

    expect(await seller.accounts()).toMatchObject([
      {id: shop.id, status: 'connected'},
    ]);
    expect((await shop.comment()).texts()).toEqual([MESSAGE]);
    expect(missed.texts()).toEqual([]);
  });

  test('disconnecting unsubscribes, pauses the automations and keeps the log', async () => {
    const {rig, seller, shop} = await openShop(platform);
    await shop.automate();
    await shop.comment();

    const {status} = await seller.delete(`/accounts/${shop.id}`);
    await rig.settle();

    expect(status).toBe(204);
    expect(shop.account.subscribedFields).toEqual([]);
    expect(await seller.accounts()).toEqual([]);
    expect(await seller.automations()).toMatchObject([{active: false}]);
    expect(await seller.events()).toMatchObject([{status: 'sent'}]);
  });

  test('a disconnected account answers nobody, even if Meta keeps sending', async () => {
    const {meta, seller, shop} = await openShop(platform);
    const automation = await shop.automate();
    meta.always(shop.account, 'unsubscribe', {error: ERRORS.unknown});

    await ok(seller.delete(`/accounts/${shop.id}`));
    await expect(seller.edit(automation, {active: true})).rejects.toThrow(
      'reconnect',
    );
    await shop.comment();

    expect(await seller.events()).toEqual([]);
  });

  test('reconnecting offers to resume what the disconnect paused, and only that', async () => {
    const {seller, shop} = await openShop(platform);
    await shop.automate({active: false, message: 'Paused by hand'});
    await shop.automate();
    await ok(seller.delete(`/accounts/${shop.id}`));

    expect(await seller.connect(shop.account)).toMatchObject({
      id: shop.id,
      resumableAutomations: 1,
    });
    expect((await shop.comment()).texts()).toEqual([]);
    await ok(seller.post(`/accounts/${shop.id}/resume`));

    expect((await shop.comment()).texts()).toEqual([MESSAGE]);
    expect(await shop.connection()).toMatchObject({resumableAutomations: 0});
  });
});

test('disconnecting one Page leaves another of the same login working', async () => {
  const {seller, shop} = await openShop('facebook');
  const sister = await seller.openShop('facebook', {
    ownerId: shop.account.ownerId,
  });
  await sister.automate();

  await ok(seller.delete(`/accounts/${shop.id}`));

  expect((await sister.comment()).texts()).toEqual([MESSAGE]);
});

test('deleting the user lets go of both platforms, and signing in again shows an empty app', async () => {
  const {rig, meta, seller, shop} = await openShop('instagram');
  const page = await seller.openShop('facebook');
  await shop.automate();
  await shop.comment();

  expect((await seller.delete('/me')).status).toBe(204);

  expect((await seller.get('/me')).status).toBe(401);
  expect([
    shop.account.subscribedFields,
    page.account.subscribedFields,
  ]).toEqual([[], []]);
  expect(meta.world.owners.get(page.account.ownerId).grantedScopes).toEqual([]);
  const again = await rig.signIn(seller.email);
  expect(again.user.id).not.toBe(seller.user.id);
  expect(
    await Promise.all([again.accounts(), again.automations(), again.events()]),
  ).toEqual([[], [], []]);
});
