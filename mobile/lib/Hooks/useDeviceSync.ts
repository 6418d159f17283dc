import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {errorCodeOf} from '../Helpers/errors';
import {useAutomations} from './useAutomations';
import {useRedeem} from './useBilling';
import {useLanguage} from './useLanguage';
import {useMe} from './useMe';
import {usePushPermission} from './usePushPermission';
import {useServices} from './useServices';
import {useBackend} from './useSession';

/** Runs unseen, once a launch, when it is first needed and the server is in reach. */
const useChore = (needed: boolean, chore: () => Promise<unknown>): void => {
  const {mutate, isIdle} = useMutation({
    mutationFn: chore,
    networkMode: 'online',
    retry: (_, error) => errorCodeOf(error) === 'unreachable',
  });
  useEffect(() => {
    if (needed && isIdle) {
      mutate();
    }
  }, [isIdle, mutate, needed]);
};

/** Tells the server what only this phone knows. */
export const useDeviceSync = (): void => {
  const {billing, push} = useServices();
  const backend = useBackend();
  const language = useLanguage();
  const redeem = useRedeem();
  const {permission, ask} = usePushPermission();
  const me = useMe().data;
  const wantsNotifications =
    useAutomations().data?.some(({notify}) => notify) ?? false;

  useChore(me !== undefined && me.language !== language, () =>
    backend.setLanguage(language),
  );

  // Asked when the seller first turns on "notify me", so the reason is plain.
  useChore(wantsNotifications, ask);

  useChore(
    permission === 'granted',
    async () => push && backend.setPushToken(await push.getToken()),
  );

  // The store renews a subscription without telling our server.
  useChore(
    billing !== null,
    async () => billing && redeem(await billing.currentEntitlement()),
  );
};
