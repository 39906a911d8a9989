import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

/**
 * @typedef {object} PushService
 * @property {(options?: {shouldPrompt?: boolean}) => Promise<PushRegistration>} register
 * @property {(handler: (push: {path: string, wasTapped: boolean}) => void) => () => void} onReceive
 * @property {(count: number) => Promise<unknown>} setBadgeCount Sets the app icon's badge.
 * @property {() => Promise<void>} dismissNotifications Removes those that were delivered.
 *
 * @typedef {{status: 'granted', token: string} | {status: 'undetermined' | 'denied' | 'unavailable'}} PushRegistration
 */

// Must equal the `defaultChannel` of the expo-notifications plugin in the app config.
const ANDROID_CHANNEL_ID = 'default';

// The server sends no push for a message that was read, so one is worth showing in the foreground.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: true,
};

// `content.data` holds an FCM message's data. On iOS it holds only the APNs payload's `body` key;
// the whole payload is in `trigger.payload`.
function getPath({ request: { content, trigger } }) {
  return content.data?.path ?? trigger?.payload?.path;
}

/** @type {PushService} */
export const pushService = {
  async register({ shouldPrompt = true } = {}) {
    // Android 13 and later show the permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: t('pushChannelName'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const permission = shouldPrompt
      ? await Notifications.requestPermissionsAsync()
      : await Notifications.getPermissionsAsync();
    if (!permission.granted) {
      return { status: permission.canAskAgain ? 'undetermined' : 'denied' };
    }
    try {
      const deviceToken = await Notifications.getDevicePushTokenAsync();
      return { status: 'granted', token: `${Platform.OS}:${deviceToken.data}` };
    } catch {
      // The build has no push credentials, or the platform's push service is unreachable.
      return { status: 'unavailable' };
    }
  },

  onReceive(handler) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      handler({ path: getPath(response.notification), wasTapped: true });
    }

    // The tap that cold-started the app happened before any listener existed.
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }

    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(handleResponse),
      Notifications.addNotificationReceivedListener((notification) =>
        handler({ path: getPath(notification), wasTapped: false }),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  setBadgeCount: (count) => Notifications.setBadgeCountAsync(count),

  dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),
};
