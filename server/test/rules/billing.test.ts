import {DAY, openShop, SECOND, startRig, toIso} from '../support';

test.each([
  ['pro', 2000],
  ['unlimited', null],
] as const)('a verified receipt gives %s', async (tier, repliesLimit) => {
  const rig = await startRig();
  const seller = await rig.signIn();

  expect(await seller.buy(tier)).toEqual({
    tier,
    expiresAt: toIso(rig.clock.now() + 30 * DAY),
    source: 'sandbox',
  });
  expect(await seller.me()).toMatchObject({tier, repliesLimit});
});

test('a refused receipt changes nothing, whatever tier the client claims', async () => {
  const seller = await (await startRig()).signIn();
  await seller.buy('pro');

  const {status, body} = await seller.post('/me/entitlement', {
    receipt: 'forged',
    tier: 'unlimited',
  });
  await seller.patch('/me', {language: 'es', tier: 'unlimited'});

  expect([status, body.error.code]).toEqual([400, 'receipt_refused']);
  expect(await seller.me()).toMatchObject({tier: 'pro', language: 'es'});
});

test('a server with no verifier refuses purchases', async () => {
  const rig = await startRig({adapters: {receiptVerifier: null}});
  const seller = await rig.signIn();

  await expect(seller.buy('pro')).rejects.toThrow('billing_unavailable');

  expect(await seller.me()).toMatchObject({tier: 'free'});
});

test('a lapsed tier is free, and its replies still count for the period', async () => {
  const {clock, seller, shop} = await openShop('instagram');
  await seller.buy('unlimited');
  await shop.automate();
  await shop.crowd(101);

  await clock.jump(30 * DAY + SECOND);

  expect(await seller.me()).toMatchObject({
    tier: 'free',
    repliesLimit: 100,
    repliesUsed: 101,
  });
  expect(await (await shop.comment()).event()).toMatchObject({
    failureCode: 'limit_reached',
  });
});
