import type {DeviceNotifications} from '../lib/Compat/notifee';
import type {PushService} from '../types/services';

/** Push without a vendor: the dev server relays what it would have sent. */
export const createLocalPush = (
  playgroundUrl: string,
  token: string,
  {show, ...notifications}: DeviceNotifications,
): PushService => {
  let relay: Promise<unknown> | undefined;
  return {
    ...notifications,
    getToken: async () => token,
    onNotification(listener) {
      // Real push costs the app nothing at start-up, so this waits to be needed.
      relay ??= import('./controlSocket').then(({connectToControl}) =>
        connectToControl(playgroundUrl, token).on('push', show),
      );
      return notifications.onNotification(listener);
    },
  };
};
