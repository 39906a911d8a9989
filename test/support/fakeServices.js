import { createElement } from 'react';
import { I18nManager, View } from 'react-native';

import { createFakeLocationService } from '../../dev/fakes/locationService';
import { createFakePushService } from '../../dev/fakes/pushService';
import { StaticMapView } from './StaticMapView';

export const API_URL = 'https://help.example.org';

export function createFakeSecureStore() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    deleteItem: async (key) => items.delete(key),
  };
}

export function createFakeDeviceServices() {
  return {
    apiUrl: API_URL,
    applyLayoutDirection: jest.fn(async (direction) => {
      I18nManager.isRTL = direction === 'rtl';
    }),
    DatePicker: (props) => createElement(View, { testID: 'date-picker', ...props }),
    locationService: createFakeLocationService(),
    MapView: StaticMapView,
    openAppSettings: jest.fn(async () => {}),
    openWebPage: jest.fn(async () => {}),
    pickSquarePhoto: jest.fn(async () => ({ status: 'canceled' })),
    pushService: createFakePushService({ initialStatus: 'unavailable' }),
    secureStore: createFakeSecureStore(),
    shareText: jest.fn(async () => {}),
    triggerHaptic: jest.fn(async () => {}),
  };
}
