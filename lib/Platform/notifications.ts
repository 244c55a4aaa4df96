import type notifeeModule from '@notifee/react-native';
import type * as Permissions from 'react-native-permissions';
import type {KeyValueStorage, Notifications} from '../../types/device';

const WAS_REFUSED_KEY = 'platform.wasNotificationPermissionRefused';
const CHANNEL = {id: 'vault', name: 'Saved posts and recovery'};

/** `limited` is iOS's provisional authorization. */
const isGranted = (status: Permissions.PermissionStatus): boolean =>
  status === 'granted' || status === 'limited';

interface NotificationModules {
  notifee: typeof notifeeModule;
  permissions: typeof Permissions;
  storage: KeyValueStorage;
}

export const createNotifications = ({
  notifee,
  permissions,
  storage,
}: NotificationModules): Notifications => {
  // A press only opens the app, but notifee requires a handler.
  notifee.onBackgroundEvent(async () => {});

  return {
    getPermission: async () => {
      const {status} = await permissions.checkNotifications();
      if (isGranted(status)) {
        return 'granted';
      }
      // `denied` means requestable; Android reports it both before and after a refusal.
      const isUndetermined =
        status === 'denied' &&
        (await storage.getItem(WAS_REFUSED_KEY)) === null;
      return isUndetermined ? 'undetermined' : 'denied';
    },
    requestPermission: async () => {
      const {status} = await permissions.requestNotifications(['alert']);
      if (!isGranted(status)) {
        await storage.setItem(WAS_REFUSED_KEY, 'true');
      }
      return isGranted(status);
    },
    showNotification: async (title, body) => {
      // Idempotent on Android, and without effect on iOS.
      await notifee.createChannel(CHANNEL);
      await notifee.displayNotification({
        title,
        body,
        android: {
          channelId: CHANNEL.id,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
        },
      });
    },
  };
};
