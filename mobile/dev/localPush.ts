import type {DeviceNotifications} from '../lib/Compat/notifee';
import type {PushService} from '../types/services';
import {connectToControl} from './controlSocket';

/** Push without a vendor: the dev server relays what it would have sent. */
export const createLocalPush = (
  playgroundUrl: string,
  token: string,
  {show, ...notifications}: DeviceNotifications,
): PushService => {
  connectToControl(playgroundUrl, token).on('push', show);
  return {...notifications, getToken: async () => token};
};
