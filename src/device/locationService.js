import * as Location from 'expo-location';

/** @typedef {'granted' | 'undetermined' | 'denied' | 'blocked' | 'disabled'} LocationStatus */

/** @returns {Promise<LocationStatus>} 'blocked' can be changed only in the system settings. */
async function toLocationStatus(permission) {
  if (permission.granted) {
    return (await Location.hasServicesEnabledAsync()) ? 'granted' : 'disabled';
  }
  return permission.canAskAgain ? permission.status : 'blocked';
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
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
