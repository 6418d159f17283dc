import type {Language} from '@replywren/contract';
import {SESSION_KEY} from '@replywren/contract/dev/playground';
import type {PushPermission, Unsubscribe} from '../../types/services';
import type {BillingOutcome} from '../localBilling';

export interface Stored<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(onChange: () => void): Unsubscribe;
}

const stored = <Value extends string>(
  key: string,
  initial: Value,
): Stored<Value> => ({
  get: () => (localStorage.getItem(key) as Value | null) ?? initial,
  set(value) {
    localStorage.setItem(key, value);
    // The browser tells every frame but the one that wrote.
    window.dispatchEvent(new StorageEvent('storage', {key}));
  },
  subscribe(onChange) {
    window.addEventListener('storage', onChange);
    return () => window.removeEventListener('storage', onChange);
  },
});

/** What a phone's system would hold. The app page and the playground share it. */
export const phoneState = {
  sessionToken: stored<string>(SESSION_KEY, ''),
  locale: stored<Language>('phone.locale', 'en'),
  billingOutcome: stored<BillingOutcome>('phone.billingOutcome', 'succeed'),
  permission: stored<PushPermission>('phone.permission', 'undecided'),
};
