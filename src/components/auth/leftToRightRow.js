import { I18nManager } from 'react-native';

/** Phone numbers and codes run left to right in both layouts. */
export function getLeftToRightRowStyle() {
  return { flexDirection: I18nManager.isRTL ? 'row-reverse' : 'row' };
}
