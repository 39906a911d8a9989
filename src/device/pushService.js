import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/**
 * @typedef {object} PushService
 * @property {(options?: {shouldPrompt?: boolean}) => Promise<PushRegistration>} register
 * @property {(handler: (push: {path: string, wasTapped: boolean}) => void) => () => void} onReceive
 *
 * @typedef {{status: 'granted', token: string} | {status: 'undetermined' | 'denied' | 'unavailable'}} PushRegistration
 */

function getPath(notification) {
  return notification.request.content.data?.path;
}

/** @type {PushService} */
export const pushService = {
  async register({ shouldPrompt = true } = {}) {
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

    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(handleResponse),
      Notifications.addNotificationReceivedListener((notification) =>
        handler({ path: getPath(notification), wasTapped: false }),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
