import type {PushMessage} from '@replywren/contract';
import type {DeviceNotifications} from '../../../lib/Compat/notifee';
import {mount} from '../mount';
import {phoneState} from '../phoneState';

const SHOWN_MS = 10_000;

/** Shows each notification as a banner over the app, as a phone does. */
export const createBannerNotifications = (): DeviceNotifications => {
  const tray = mount('notifications');
  const tapListeners = new Set<(message: PushMessage) => void>();
  let hideTimer: number | undefined;

  const hide = (): void => tray.render(null);

  const tap = (message: PushMessage): void => {
    hide();
    tapListeners.forEach(listener => listener(message));
  };

  return {
    getPermission: async () => phoneState.permission.get(),

    async requestPermission() {
      if (phoneState.permission.get() === 'undecided') {
        phoneState.permission.set('granted');
      }
      return phoneState.permission.get();
    },

    async show(message) {
      if (phoneState.permission.get() !== 'granted') {
        return;
      }
      tray.render(
        <aside aria-label="Notification">
          <button onClick={() => tap(message)}>
            <small>Replywren · now</small>
            <strong>{message.title}</strong>
            {message.body}
          </button>
        </aside>,
      );
      window.clearTimeout(hideTimer);
      hideTimer = window.setTimeout(hide, SHOWN_MS);
    },

    onNotification(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
};
