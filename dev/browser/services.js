import { io } from 'socket.io-client';

import { createFakeLocationService } from '../fakes/locationService';
import { createFakePushService } from '../fakes/pushService';
import { getDevApiUrl } from '../panel/devServer';
import { DatePicker } from './DatePicker';
import { applyLayoutDirection } from './layoutDirection';
import { MapView } from './map/MapView';
import { pickSquarePhoto } from './photoPicker';

// End-to-end tests set `fakeDeviceOptions` before the page loads and read `fakeDevice` after.
const options = window.fakeDeviceOptions ?? {};

const fakeDevice = {
  pushService: createFakePushService(options.push),
  sharedMessages: [],
};
window.fakeDevice = fakeDevice;

function getDemoCenter() {
  if (!process.env.EXPO_PUBLIC_DEMO_CENTER) {
    return undefined;
  }
  const [lat, lng] = process.env.EXPO_PUBLIC_DEMO_CENTER.split(',').map(Number);
  return { lat, lng };
}

function subscribeToConnectivity(listener) {
  const controller = new AbortController();
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => listener(navigator.onLine), {
      signal: controller.signal,
    });
  }
  listener(navigator.onLine);
  return () => controller.abort();
}

async function shareText(message) {
  fakeDevice.sharedMessages.push(message);
  window.prompt('A phone opens its share sheet with this text:', message);
}

export const browserServices = {
  apiUrl: options.apiUrl ?? getDevApiUrl(window.location.hostname),
  applyLayoutDirection,
  createSocket: io,
  DatePicker,
  locationService: createFakeLocationService({ point: getDemoCenter(), ...options.location }),
  MapView,
  openAppSettings: async () => window.alert("A phone opens the app's system settings."),
  openWebPage: async (url) => window.open(url),
  pickSquarePhoto: options.isPhotoAccessDenied
    ? async () => ({ status: 'denied' })
    : pickSquarePhoto,
  pushService: fakeDevice.pushService,
  secureStore: {
    getItem: async (key) => localStorage.getItem(`secure:${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
    deleteItem: async (key) => localStorage.removeItem(`secure:${key}`),
  },
  shareText,
  subscribeToConnectivity,
  triggerHaptic: async () => {},
};
