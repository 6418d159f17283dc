import type {Entitlement} from '@replywren/contract';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Action} from '../../types/action';
import type {
  BillingService,
  PaidTier,
  Product,
  Purchase,
} from '../../types/services';
import {queryKeys} from './queryKeys';
import {useInvalidate} from './useInvalidate';
import {useBackend} from './useSession';

export const useProducts = (
  billing: BillingService,
): UseQueryResult<Product[]> =>
  useQuery({
    queryKey: queryKeys.products,
    queryFn: () => billing.getProducts(),
  });

/** Shows the store's receipt to the server, which alone decides the tier. */
export const useRedeem = (): ((
  purchase: Purchase | null,
) => Promise<Entitlement | null>) => {
  const backend = useBackend();
  const invalidate = useInvalidate();
  return async purchase => {
    if (!purchase) {
      return null;
    }
    const entitlement = await backend.redeemReceipt(purchase.receipt);
    await invalidate(queryKeys.me, queryKeys.waitingList);
    return entitlement;
  };
};

export type Order = PaidTier | 'restore';

/** Gives null when the seller cancels, or has nothing to restore. */
export const usePurchase = (
  billing: BillingService,
): Action<Order, Entitlement | null> => {
  const redeem = useRedeem();
  return useMutation({
    mutationFn: async order =>
      redeem(
        await (order === 'restore' ? billing.restore() : billing.buy(order)),
      ),
  });
};
