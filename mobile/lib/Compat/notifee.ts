import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import type {PushMessage, PushTarget} from '@replywren/contract';
import {Platform} from 'react-native';
import {LOGO} from '../../styles/logo';
import type {PushPermission, PushService} from '../../types/services';

/** The phone's half of a `PushService`: all but the token and the transport. */
export interface DeviceNotifications extends Omit<PushService, 'getToken'> {
  show(message: PushMessage): Promise<void>;
}

const PERMISSIONS: Record<AuthorizationStatus, PushPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undecided',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

const permissionOf = (settings: NotificationSettings): PushPermission =>
  PERMISSIONS[settings.authorizationStatus];

/** Call it from an entry point: notifee wants its background handler early. */
export const createDeviceNotifications = (): DeviceNotifications => {
  const listeners = new Set<(message: PushMessage) => void>();

  const report = ({title = '', body = '', data}: Notification = {}): void => {
    if (data?.screen) {
      const target = data as PushTarget;
      listeners.forEach(listener => listener({title, body, target}));
    }
  };
  const reportPress = async ({type, detail}: Event): Promise<void> => {
    if (type === EventType.PRESS) {
      report(detail.notification);
    }
  };
  notifee.onBackgroundEvent(reportPress);

  return {
    getPermission: () => notifee.getNotificationSettings().then(permissionOf),
    requestPermission: () => notifee.requestPermission().then(permissionOf),
    show: async ({title, body, target}) => {
      const channelId = await notifee.createChannel({
        id: 'default',
        name: 'Replywren',
      });
      await notifee.displayNotification({
        title,
        body,
        data: target,
        android: {
          channelId,
          smallIcon: 'ic_notification',
          color: LOGO.tileFrom,
          pressAction: {id: 'default'},
        },
      });
    },
    onNotification: listener => {
      listeners.add(listener);
      const stop = notifee.onForegroundEvent(reportPress);
      // On iOS the tap that launched the app arrives as a foreground event.
      if (Platform.OS === 'android') {
        notifee
          .getInitialNotification()
          .then(launch => report(launch?.notification));
      }
      return () => {
        listeners.delete(listener);
        stop();
      };
    },
  };
};
