import AsyncStorage from '@react-native-async-storage/async-storage';
import {addMonths} from 'date-fns/addMonths';
import type {BillingService, Product, Purchase} from '../types/services';

export const BILLING_OUTCOMES = ['succeed', 'fail', 'cancel'] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

const PURCHASE_KEY = 'dev.purchase';

const PRODUCTS: Product[] = [
  {tier: 'pro', price: '$9.99'},
  {tier: 'unlimited', price: '$24.99'},
];

const readPurchase = async (): Promise<Purchase | null> =>
  JSON.parse((await AsyncStorage.getItem(PURCHASE_KEY)) ?? 'null');

/** A store that answers at once and remembers the device's last purchase. */
export const createLocalBilling = (
  outcome: () => BillingOutcome,
): BillingService => {
  const reachStore = (): void => {
    if (outcome() === 'fail') {
      throw new Error('The local store is set to fail');
    }
  };

  return {
    getProducts: async () => PRODUCTS,
    currentEntitlement: readPurchase,

    async buy(tier) {
      reachStore();
      if (outcome() === 'cancel') {
        return null;
      }
      const purchase: Purchase = {
        tier,
        expiresAt: addMonths(new Date(), 1).toISOString(),
        source: 'sandbox',
        receipt: `sandbox:${tier}`,
      };
      await AsyncStorage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
      return purchase;
    },

    async restore() {
      reachStore();
      return readPurchase();
    },
  };
};
