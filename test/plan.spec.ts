import {expect, test} from './support';

const ON_FREE = '0 of 100 replies used';
const ON_PRO = '0 of 2,000 replies used';

test.beforeEach(async ({seller, playground, phone}) => {
  await seller.connect();
  await playground.open();
  await phone.openTab('Settings');
  await phone.tap(/^Plan/);
});

for (const [outcome, message] of [
  ['Fail', /The store couldn't finish that/],
  ['Cancel', /Purchase cancelled/],
] as const) {
  test(`a purchase set to ${outcome} says so and leaves the plan as it was`, async ({
    seller,
    playground,
    phone,
  }) => {
    await playground.choose('Purchases', outcome);

    await phone.tap('Buy Pro');

    await expect(phone.text(message)).toBeVisible();
    expect((await seller.get('/me')).body.tier).toBe('free');
  });
}

test('buying Unlimited lifts the limit on the server', async ({
  seller,
  phone,
}) => {
  await phone.tap('Buy Unlimited');

  await expect(phone.text(/^Unlimited plan/)).toBeVisible();
  expect((await seller.get('/me')).body).toMatchObject({
    tier: 'unlimited',
    repliesLimit: null,
  });
});

test('Restore brings back a purchase that never reached the server', async ({
  page,
  phone,
}) => {
  await phone.tap('Restore purchases');
  await expect(phone.text('There is no purchase to restore.')).toBeVisible();
  await page.route('**/me/entitlement', route =>
    route.fulfill({status: 503, json: {error: {code: 'unavailable'}}}),
  );
  await phone.tap('Buy Pro');
  await expect(phone.text(/unavailable right now/)).toBeVisible();
  await expect(phone.text(ON_FREE)).toBeVisible();
  await page.unrouteAll();

  await phone.tap('Restore purchases');

  await expect(phone.text(ON_PRO)).toBeVisible();
});
