import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Share } from 'react-native';
import { io } from 'socket.io-client';

import { subscribeToConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { triggerHaptic } from './haptics';
import { applyLayoutDirection } from './layoutDirection';
import { locationService } from './locationService';
import { MapView } from './MapView';
import { pickSquarePhoto } from './photoPicker';
import { secureStore } from './secureStore';

/**
 * Each entry point adds `apiUrl` and `pushService`. Push is not imported here because
 * expo-notifications is unavailable in Expo Go.
 */
export const deviceServices = {
  applyLayoutDirection,
  createSocket: io,
  DatePicker,
  locationService,
  MapView,
  openAppSettings: () => Linking.openSettings(),
  openWebPage: (url) => openBrowserAsync(url),
  pickSquarePhoto,
  secureStore,
  shareText: (message) => Share.share({ message }),
  subscribeToConnectivity,
  triggerHaptic,
};
