import { I18nManager } from 'react-native';

import { getTextDirection } from './text';

export function getLayoutDirection() {
  return I18nManager.isRTL ? 'rtl' : 'ltr';
}

/** Text without letters, such as a number or an emoji, follows the layout. */
export function getContentDirection(text) {
  return getTextDirection(text) ?? getLayoutDirection();
}

/** Unlike Text, TextInput does not swap left and right in a right-to-left layout. */
export function getInputDirectionStyle(direction) {
  return { textAlign: direction === 'rtl' ? 'right' : 'left', writingDirection: direction };
}

/** For a row that is never mirrored, such as a phone number or a code. */
export function getLeftToRightRowStyle() {
  return { flexDirection: I18nManager.isRTL ? 'row-reverse' : 'row' };
}
