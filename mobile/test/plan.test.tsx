import {screen} from '@testing-library/react-native';
import type {BillingService, Purchase} from '../types/services';
import {aUser, openTab, press, refusal, renderApp} from './support';

const PRO: Purchase = {
  tier: 'pro',
  expiresAt: null,
  source: 'store',
  receipt: 'genuine',
};

const storeWith = (changes: Partial<BillingService>): BillingService => ({
  getProducts: async () => [{tier: 'pro', price: '$9.99'}],
  buy: async () => null,
  restore: async () => null,
  currentEntitlement: async () => null,
  ...changes,
});

const openPlan = async (billing: BillingService | null) => {
  const {server} = await renderApp({
    services: {billing},
    routes: {
      'POST /me/entitlement': ({body}) => {
        if (body.receipt !== PRO.receipt) {
          return refusal('receipt_refused');
        }
        server.data.me = aUser({tier: 'pro', repliesLimit: 2000});
        return PRO;
      },
    },
  });
  await openTab('Settings');
  await press(/^Plan/);
};

test.each([
  ['Buy Pro', {buy: async () => PRO}],
  ['Restore purchases', {restore: async () => PRO}],
])('%s raises the limit', async (button, store) => {
  await openPlan(storeWith(store));
  await press(button);

  await screen.findByText("You're on Pro now.");
  expect(screen.getByText('0 of 2,000 replies used')).toBeVisible();
  expect(screen.queryByText('Buy Pro')).not.toBeOnTheScreen();
});

test.each([
  ['cancelled', async () => null, /Purchase cancelled/],
  [
    'failed by the store',
    () => Promise.reject(new Error('Down')),
    /The store couldn't finish/,
  ],
  [
    'refused by the server',
    async () => ({...PRO, receipt: 'forged'}),
    /couldn't confirm the purchase/,
  ],
])(
  'a purchase that is %s says so, and changes nothing',
  async (_, buy, message) => {
    await openPlan(storeWith({buy}));
    await press('Buy Pro');

    await screen.findByText(message);
    expect(screen.getByText('0 of 100 replies used')).toBeVisible();
  },
);

test('a renewal reaches the server at launch', async () => {
  await openPlan(storeWith({currentEntitlement: async () => PRO}));

  expect(await screen.findByText('0 of 2,000 replies used')).toBeVisible();
});

test('a build with no billing says so, and whom to write to', async () => {
  await openPlan(null);

  await screen.findByText("Buying isn't available yet");
  expect(await screen.findByText('help@example.com')).toBeVisible();
  expect(screen.queryByText('Restore purchases')).not.toBeOnTheScreen();
});
