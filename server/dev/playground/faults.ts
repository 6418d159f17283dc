import type {Shop, ShopFault} from '@replywren/contract/dev/playground';
import {DAY} from '../../lib/Helpers/time';
import type {Account, MetaStandIn} from '../meta';

/** The stand-in's faults, as switches for each account. */
export interface Faults {
  of(account: Account): Shop['faults'];
  set: Record<ShopFault, (account: Account, on: boolean) => void>;
}

export const createFaults = (meta: MetaStandIn): Faults => {
  const dropping = new Map<Account, boolean>();
  return {
    of: account => ({
      throttled: account.throttledUntil > meta.world.clock.now(),
      refusesButtons: account.buttonRefusal !== null,
      dropsNextWebhook: dropping.get(account) ?? false,
    }),
    set: {
      throttled: (account, on) => meta.throttle(account, on ? DAY : 0),
      refusesButtons: (account, on) => {
        account.buttonRefusal = on ? 'keeps_reply' : null;
      },
      dropsNextWebhook: (account, on) => dropping.set(account, on),
    },
  };
};
