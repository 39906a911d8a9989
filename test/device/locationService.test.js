import * as Location from 'expo-location';

import { locationService } from '../../src/device/locationService';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 32.1, longitude: 34.8 } };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { ...DENIED, canAskAgain: false };

test.each([
  { permission: GRANTED, isEnabled: true, expected: 'granted' },
  { permission: UNDETERMINED, isEnabled: true, expected: 'undetermined' },
  { permission: DENIED, isEnabled: true, expected: 'denied' },
  { permission: BLOCKED, isEnabled: true, expected: 'blocked' },
  { permission: GRANTED, isEnabled: false, expected: 'disabled' },
  { permission: BLOCKED, isEnabled: false, expected: 'disabled' },
])(
  'getStatus is $expected for permission $permission.status, services enabled $isEnabled',
  async ({ permission, isEnabled, expected }) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);

    expect(await locationService.getStatus()).toBe(expected);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  },
);

test("requestPermission returns the status of the prompt's result", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(BLOCKED);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);

  expect(await locationService.requestPermission()).toBe('blocked');
});

test('getCurrentPoint uses a fix from the last minute without waiting for a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  expect(await locationService.getCurrentPoint()).toEqual({ lat: 32.1, lng: 34.8 });
  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({
    maxAge: 60_000,
    requiredAccuracy: 100,
  });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('getCurrentPoint otherwise requests a fix without a system dialog', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);

  expect(await locationService.getCurrentPoint()).toEqual({ lat: 32.1, lng: 34.8 });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
  });
});
