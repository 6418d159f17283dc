import {DAY, toIso} from '../lib/Helpers/time';
import type {Clock, ReceiptVerifier} from '../types/adapters';

const PAID_TIERS = ['pro', 'unlimited'] as const;
const TERM = 30 * DAY;

/** Takes a store's place: it accepts `sandbox:pro` and `sandbox:unlimited`. */
export const createSandboxReceipts = (
  clock: Pick<Clock, 'now'>,
): ReceiptVerifier => ({
  verify: async receipt => {
    const tier = PAID_TIERS.find(paid => receipt === `sandbox:${paid}`);
    return tier
      ? {tier, expiresAt: toIso(clock.now() + TERM), source: 'sandbox'}
      : null;
  },
});
