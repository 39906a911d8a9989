import { I18nManager } from 'react-native';

const DIRECTION_KEY = 'browser:layoutDirection';
const currentDirection = localStorage.getItem(DIRECTION_KEY) ?? 'ltr';

// react-native-web's I18nManager always reports a left-to-right layout.
I18nManager.isRTL = currentDirection === 'rtl';
I18nManager.getConstants = () => ({ isRTL: I18nManager.isRTL });
document.documentElement.dir = currentDirection;

export async function applyLayoutDirection(direction) {
  if (direction !== currentDirection) {
    localStorage.setItem(DIRECTION_KEY, direction);
    window.location.reload();
    // Never resolves, so that nothing renders in the old direction while the page unloads.
    await new Promise(() => {});
  }
}
