import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushService } from '../../src/device/pushService';
import { i18n } from '../../src/utils/i18n';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const PATH = '/conversations/1';
const FCM_NOTIFICATION = { request: { content: { data: { path: PATH } }, trigger: {} } };
const APNS_NOTIFICATION = {
  request: { content: { data: null }, trigger: { payload: { aps: {}, path: PATH } } },
};

describe('register', () => {
  test('returns the device token with its platform prefix', async () => {
    expect(await pushService.register()).toEqual({
      status: 'granted',
      token: `${Platform.OS}:device-token`,
    });
  });

  test('does not prompt when shouldPrompt is false', async () => {
    expect(await pushService.register({ shouldPrompt: false })).toEqual({ status: 'undetermined' });
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('reports denied when the system will not prompt again', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({
      granted: false,
      canAskAgain: false,
    });

    expect(await pushService.register()).toEqual({ status: 'denied' });
  });

  test('reports unavailable when the build has no push credentials', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('no FirebaseApp'));

    expect(await pushService.register()).toEqual({ status: 'unavailable' });
  });

  test('creates a channel with a translated name on Android only', async () => {
    const expectedCalls = {
      android: [
        ['default', { name: 'הודעות ובקשות', importance: Notifications.AndroidImportance.HIGH }],
      ],
      ios: [],
    };
    await i18n.changeLanguage('he');

    await pushService.register();

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      expectedCalls[Platform.OS],
    );
  });
});

describe('onReceive', () => {
  const handler = jest.fn();

  test.each([
    ['FCM', FCM_NOTIFICATION],
    ['APNs', APNS_NOTIFICATION],
  ])('reports the path of a tapped %s notification', (_name, notification) => {
    pushService.onReceive(handler);
    const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    listener({ notification });

    expect(handler).toHaveBeenCalledWith({ path: PATH, wasTapped: true });
  });

  test('reports a foreground notification as not tapped', () => {
    pushService.onReceive(handler);
    const [listener] = Notifications.addNotificationReceivedListener.mock.lastCall;

    listener(FCM_NOTIFICATION);

    expect(handler).toHaveBeenCalledWith({ path: PATH, wasTapped: false });
  });

  test('consumes the tap that started the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: FCM_NOTIFICATION,
    });

    pushService.onReceive(handler);

    expect(handler).toHaveBeenCalledWith({ path: PATH, wasTapped: true });
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('removes its listener on unsubscribe', () => {
    const unsubscribe = pushService.onReceive(handler);
    const [{ value: subscription }] =
      Notifications.addNotificationResponseReceivedListener.mock.results;

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalled();
  });
});

test('setBadgeCount sets the app icon badge', () => {
  pushService.setBadgeCount(3);

  expect(Notifications.setBadgeCountAsync).toHaveBeenCalledWith(3);
});

test('dismissNotifications empties the notification center', () => {
  pushService.dismissNotifications();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
