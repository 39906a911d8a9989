import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { getLayoutDirection } from '../utils/direction';

const RELOADED_DIRECTION_KEY = 'reloadedLayoutDirection';

/** Sets the layout to `direction` ('rtl' or 'ltr'). A change takes effect through a reload. */
export async function applyLayoutDirection(direction) {
  I18nManager.allowRTL(direction === 'rtl');
  I18nManager.forceRTL(direction === 'rtl');

  if (getLayoutDirection() === direction) {
    await AsyncStorage.removeItem(RELOADED_DIRECTION_KEY);
    return;
  }
  // Expo Go resets the direction at each launch, so an unconditional reload would loop.
  if ((await AsyncStorage.getItem(RELOADED_DIRECTION_KEY)) !== direction) {
    await AsyncStorage.setItem(RELOADED_DIRECTION_KEY, direction);
    await reloadAppAsync();
  }
}
