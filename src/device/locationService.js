import * as Location from 'expo-location';

/** @typedef {'granted' | 'undetermined' | 'denied' | 'blocked' | 'disabled'} LocationStatus */

const MAX_POSITION_AGE_MS = 60_000;
const REQUIRED_ACCURACY_METERS = 100;

/** @returns {Promise<LocationStatus>} 'blocked' can be changed only in the system settings. */
async function toLocationStatus(permission) {
  // Checked first: with location services off, iOS reports the permission as denied.
  if (!(await Location.hasServicesEnabledAsync())) {
    return 'disabled';
  }
  if (permission.granted) {
    return 'granted';
  }
  return permission.canAskAgain ? permission.status : 'blocked';
}

function requestPosition() {
  return Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    // Closing Android's accuracy dialog foregrounds the app, which would request a position again.
    mayShowUserSettingsDialog: false,
  });
}

export const locationService = {
  async getStatus() {
    return toLocationStatus(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission() {
    return toLocationStatus(await Location.requestForegroundPermissionsAsync());
  },

  /** Can stay pending for a long time indoors; callers apply their own timeout. */
  async getCurrentPoint() {
    const recentPosition = await Location.getLastKnownPositionAsync({
      maxAge: MAX_POSITION_AGE_MS,
      requiredAccuracy: REQUIRED_ACCURACY_METERS,
    });
    const { coords } = recentPosition ?? (await requestPosition());
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
